const {createSummaryPdf} = require('../../js/reports/summary/createSummaryPdf');
const {buildSummaryReport} = require('../../js/reports/summary/summaryReport');
const {createFakeFiles} = require('../../test/fakes/files');
const {CYCLE, TODAY, USER} = require('./sampleLogbook');

/** Runs the app's own PDF code in Node, with `printer` (see `createPdfPrinter`) as the platform's engine. */
async function printSummary(printer, {activities, user, today = TODAY}) {
  const files = createFakeFiles();
  const pdfGenerator = {generatePdf: async ({html, path}) => files.writeBytes(path, await printer.printPdf(html))};
  const report = buildSummaryReport({activities, cycle: CYCLE, user: {...USER, ...user}, today});
  const {path} = await createSummaryPdf({files, pdfGenerator}, report, 'cache/exports');
  return files.readBytes(path);
}

module.exports = {printSummary};
