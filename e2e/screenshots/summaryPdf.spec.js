const fs = require('node:fs/promises');
const path = require('node:path');
const {test, expect} = require('@playwright/test');
const {createPdfPrinter} = require('../../dev/web/server/pdfPrinter');
const {printSummary} = require('../summary/printSummary');
const {buildSampleActivity} = require('../summary/sampleLogbook');
const {readPdf} = require('../support/pdf');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots/summaryPdf');

const buildLog = length => Array.from({length}, (_, index) => buildSampleActivity(index));
const buildHours = (clinicalHours, nonClinicalHours) => [
  buildSampleActivity(3, {hours: clinicalHours}),
  buildSampleActivity(4, {hours: nonClinicalHours}),
];

const SAMPLES = [
  {name: 'sample-summary', status: 'In progress.', activities: buildLog(7)},
  {name: 'hours-met', status: 'Hours met.', activities: buildLog(21)},
  {name: 'ended-short', status: 'Cycle ended short.', activities: buildHours(40, 20), today: '2028-12-04'},
  {
    name: 'pro-rated',
    status: 'The requirement is an estimate',
    activities: buildLog(7),
    user: {firstRegistrationDate: '2026-01-01', division: 'oral_and_maxillofacial_surgery'},
  },
];

test('the summary PDF in each status', async () => {
  const printer = createPdfPrinter();
  await fs.mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const {name, status, ...logbook} of SAMPLES) {
    const buffer = await printSummary(printer, logbook);
    expect((await readPdf(buffer)).text).toContain(status);
    await fs.writeFile(path.join(OUTPUT_DIRECTORY, `${name}.pdf`), buffer);
  }
  await printer.close();
});
