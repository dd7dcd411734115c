const {createFakeFiles} = require('../../test/fakes/files');

/**
 * Runs the app's own PDF code in Node, with `printer` (see `createPdfPrinter`) as the platform's engine.
 * Resolves to the bytes of the file that `createFile(services, outputDirectory)` writes.
 */
async function printAppPdf(printer, createFile) {
  const files = createFakeFiles();
  const pdfGenerator = {generatePdf: async ({html, path}) => files.writeBytes(path, await printer.printPdf(html))};
  const {path} = await createFile({files, pdfGenerator}, 'cache/exports');
  return files.readBytes(path);
}

module.exports = {printAppPdf};
