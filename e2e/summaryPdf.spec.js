const fs = require('node:fs/promises');
const {test: baseTest, expect} = require('@playwright/test');
const {calculateProgress, LIMITS} = require('cpd-rules');
const {PDFDocument} = require('pdf-lib');
const {createPdfPrinter} = require('../dev/web/server/pdfPrinter');
const {PAGE_MARGINS} = require('../js/reports/pdf/pageLayout');
const {SHORT_OUTCOME_LENGTH} = require('../js/reports/summary/createSummaryPdf');
const {SUMMARY_COLUMNS} = require('../js/reports/summary/summaryColumns');
const {printSummary} = require('./summary/printSummary');
const {CYCLE, TODAY, USER, buildSampleActivity} = require('./summary/sampleLogbook');
const {readPdf} = require('./support/pdf');

const HEADINGS = /No\. ?Date ?Activity and provider ?Type ?Category ?Hours ?Verified ?Evidence/g;
const ROW_MARKER = /#(\d+)#/g;

const test = baseTest.extend({
  printer: [
    async ({browserName}, runTests) => {
      expect(browserName).toBe('chromium');
      const printer = createPdfPrinter();
      await runTests(printer);
      await printer.close();
    },
    {scope: 'worker'},
  ],
  /** Prints a summary, keeps it in the test's output directory for inspection, and reads it. */
  exportSummary: ({printer}, runTest, testInfo) =>
    runTest(async logbook => {
      const buffer = await printSummary(printer, logbook);
      await fs.writeFile(testInfo.outputPath('summary.pdf'), buffer);
      return {buffer, ...(await readPdf(buffer))};
    }),
});

/** Titles start with "#index#", so that each row can be found in the text. */
function buildLog(activityCount) {
  return Array.from({length: activityCount}, (_, index) => {
    const activity = buildSampleActivity(index);
    return {...activity, title: `#${index}# ${activity.title}`};
  });
}

/** Puts an activity with `overrides` at `position` among three, by its date. */
function buildLogAround(position, overrides) {
  return buildLog(3).map((activity, index) => (index === position ? {...activity, ...overrides} : activity));
}

const countHeadings = pageText => pageText.match(HEADINGS)?.length ?? 0;
const removeSpaces = text => text.replace(/\s/g, '');
const buildWords = wordCount => Array.from({length: wordCount}, (_, index) => `w${1000 + index}`);

for (const activityCount of [3, 240, 2000]) {
  test(`a summary of ${activityCount} activities has every row once, the totals and each page’s headings`, async ({
    exportSummary,
  }) => {
    const activities = buildLog(activityCount);
    const progress = calculateProgress({activities, cycle: CYCLE, user: USER, today: TODAY});

    const {text, pageTexts} = await exportSummary({activities});

    const printedIndexes = [...text.matchAll(ROW_MARKER)].map(match => Number(match[1]));
    expect(printedIndexes.sort((first, second) => first - second)).toEqual([...activities.keys()]);
    expect(text).toContain(`at least 48 ${progress.clinicalHours} ${progress.clinicalShortfallHours}`);
    expect(text).toContain(`up to 12 ${progress.nonClinicalHours}`);
    expect(text).toContain(`Total 60 ${progress.totalHours} ${progress.effectiveOutstandingHours}`);
    expect(pageTexts.at(-1)).toContain(`Total ${progress.totalHours.toFixed(2)}`);
    pageTexts.forEach((pageText, pageIndex) => {
      expect(pageText).toMatch(ROW_MARKER);
      expect(countHeadings(pageText)).toBe(1);
      expect(pageText).toContain(`DEN0001234567 · CPD summary 2025–2028 Page ${pageIndex + 1} of ${pageTexts.length}`);
    });
  });
}

test('an empty cycle is one page without column headings', async ({exportSummary}) => {
  const {text, pageTexts} = await exportSummary({activities: []});

  expect(pageTexts).toHaveLength(1);
  expect(text).toContain('No activities recorded');
  expect(text).toContain('Total 60 0 60');
  expect(countHeadings(text)).toBe(0);
});

test('the document is A4 and has a title', async ({exportSummary}) => {
  const {buffer} = await exportSummary({activities: buildLog(3), user: {fullName: 'Nguyễn Thị Hồng'}});

  const document = await PDFDocument.load(buffer);
  expect(document.getTitle()).toBe('CPD summary 2025–2028, Nguyễn Thị Hồng');
  expect(Math.abs(document.getPage(0).getWidth() - 595)).toBeLessThan(1.5);
  expect(Math.abs(document.getPage(0).getHeight() - 842)).toBeLessThan(1.5);
});

for (const scale of [0.9, 1, 1.07]) {
  test(`stamped headings line up with the columns when the engine prints at scale ${scale}`, async ({printer}) => {
    const scaledPrinter = {printPdf: html => printer.printPdf(`${html}<style>body { zoom: ${scale}; }</style>`)};

    const {pageItems} = await readPdf(await printSummary(scaledPrinter, {activities: buildLog(20)}));

    const headingsY = pageItems[0].find(item => item.text === 'No.').y;
    for (const {heading, align} of SUMMARY_COLUMNS) {
      const getAlignedEdge = item => item.x + (align === 'right' ? item.width : 0);
      const printedHeading = pageItems[0].find(item => item.text === heading && item.y === headingsY);
      const stampedHeading = pageItems[1].findLast(item => item.text === heading);
      expect(Math.abs(getAlignedEdge(stampedHeading) - getAlignedEdge(printedHeading)), heading).toBeLessThan(1);
    }
  });
}

test('the declaration never gets a page without an activity', async ({exportSummary}) => {
  for (const activityCount of [8, 9, 10, 11, 12]) {
    const {pageTexts} = await exportSummary({activities: buildLog(activityCount)});

    expect(pageTexts.at(-1)).toMatch(/#\d+#.*Total.*Declaration/);
  }
});

test('a row that fits on a page is not split', async ({exportSummary}) => {
  const activities = buildLog(40).map((activity, index) => ({
    ...activity,
    learningOutcome: `${buildWords(index * 5).join(' ')} end${index}.`,
  }));

  const {pageTexts} = await exportSummary({activities});

  activities.forEach((_, index) => {
    expect(pageTexts.find(pageText => pageText.includes(`#${index}#`))).toContain(`end${index}.`);
  });
});

test('hard texts print as typed, inside the margins', async ({exportSummary}) => {
  const outcomeWords = buildWords(666);
  const titles = [
    '<b>R&D</b>',
    'W'.repeat(LIMITS.titleLength),
    '根管治疗进修课程',
    'Điều trị nội nha',
    'Office fluoride',
  ];
  const activities = titles.map((title, index) => buildSampleActivity(index, {title}));
  activities[1].providerName = '"Smith & Sons" <script>';
  activities[2].learningOutcome = outcomeWords.join(' ').padEnd(LIMITS.longTextLength, '.');

  const {text, pageItems} = await exportSummary({activities, user: {fullName: 'Nguyễn Thị Hồng 陈美玲'}});

  for (const typedText of [
    ...titles,
    activities[1].providerName,
    activities[2].learningOutcome,
    'Nguyễn Thị Hồng 陈美玲',
  ]) {
    expect(removeSpaces(text)).toContain(removeSpaces(typedText));
  }
  const rightEdge = Math.max(
    ...pageItems
      .flat()
      .filter(item => item.text.trim())
      .map(item => item.x + item.width),
  );
  expect(rightEdge).toBeLessThan(597 - PAGE_MARGINS.right);
});

for (const [position, name] of ['first', 'middle', 'last'].entries()) {
  test(`a ${name} row taller than a page is split, with headings on its pages only`, async ({exportSummary}) => {
    const lines = buildWords(150);

    const {text, pageTexts} = await exportSummary({
      activities: buildLogAround(position, {learningOutcome: lines.join('\n')}),
    });

    expect(text.match(/w\d{4}/g)).toEqual(lines);
    for (const pageText of pageTexts) {
      expect(countHeadings(pageText)).toBe(/#\d#|w\d{4}|Total \d+\.\d\d /.test(pageText) ? 1 : 0);
    }
  });
}

test('a first row that does not fit on the first page starts the table on the second', async ({exportSummary}) => {
  const {pageTexts} = await exportSummary({
    activities: buildLogAround(0, {learningOutcome: buildWords(50).join('\n')}),
  });

  expect(pageTexts[0]).toContain('The activities are listed from the next page.');
  expect(countHeadings(pageTexts[0])).toBe(0);
  expect(pageTexts[1]).toMatch(/#0#.*w1049/);
  expect(countHeadings(pageTexts[1])).toBe(1);
});

test('a first row with a short outcome fits on the first page with every field at its limit', async ({
  exportSummary,
}) => {
  const widestText = length => '齿'.repeat(length);
  const activities = buildLogAround(0, {
    title: widestText(LIMITS.titleLength),
    providerName: widestText(LIMITS.providerNameLength),
    learningOutcome: `${widestText(SHORT_OUTCOME_LENGTH - 3)}END`,
    category: 'non_clinical',
    hours: 20,
  });
  const user = {
    fullName: widestText(LIMITS.fullNameLength),
    division: 'oral_and_maxillofacial_pathology',
    firstRegistrationDate: '2026-12-15',
  };

  const {pageTexts} = await exportSummary({activities, user});

  expect(removeSpaces(pageTexts[0])).toContain('END');
});
