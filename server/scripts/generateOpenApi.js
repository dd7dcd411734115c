import {readFile, writeFile} from 'node:fs/promises';
import {createApp} from '../src/app.js';

const outputUrl = new URL('../openapi.json', import.meta.url);

// Describing the routes calls none of their dependencies.
const app = createApp({repositories: {}, config: {}});
const document = app.getOpenAPI31Document({openapi: '3.1.0', info: {title: 'Cuspid API', version: '1.0.0'}});
const text = `${JSON.stringify(document, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, text);
} else if (text !== (await readFile(outputUrl, 'utf8'))) {
  console.error('server/openapi.json does not match the routes. Run `npm run generate:api` in the project root.');
  process.exitCode = 1;
}
