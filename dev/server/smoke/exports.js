import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import {startTestExport} from '../../../server/test/testExport.js';

const POLL_INTERVAL_MS = 100;

async function waitUntilFinished(client, path) {
  const {body} = await client.get(path);
  return ['queued', 'running'].includes(body.status)
    ? setTimeout(POLL_INTERVAL_MS).then(() => waitUntilFinished(client, path))
    : body;
}

/** @type {import('./smoke.test.js').SmokeScenario[]} */
export const exportsScenarios = [
  {
    name: 'assembles, downloads and deletes an export',
    async run({client}) {
      const path = `/evidence-exports/${(await startTestExport(client, [])).body.id}`;
      const {parts} = await waitUntilFinished(client, path);

      assert.equal((await client.get(`${path}/parts/1`)).body.length, parts[0].sizeBytes);
      assert.equal((await client.delete(path)).status, 204);
    },
  },
];
