const {createSummaryPdf} = require('../../js/reports/summary/createSummaryPdf');
const {buildSummaryReport} = require('../../js/reports/summary/summaryReport');
const {printAppPdf} = require('../support/printAppPdf');
const {CYCLE, TODAY, USER} = require('./sampleLogbook');

function printSummary(printer, {activities, user, today = TODAY}) {
  const report = buildSummaryReport({activities, cycle: CYCLE, user: {...USER, ...user}, today});
  return printAppPdf(printer, (services, outputDirectory) => createSummaryPdf(services, report, outputDirectory));
}

module.exports = {printSummary};
