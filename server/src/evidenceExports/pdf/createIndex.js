import {PageSizes, PDFDocument} from '@cantoo/pdf-lib';
import {COLORS} from './pageLayout.js';
import {strings} from './strings.js';
import {drawText, truncateText, wrapText} from './text.js';

/** Those of the summary, in points. */
export const INDEX_MARGINS = {top: 52, side: 42, bottom: 54};

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const LEFT = INDEX_MARGINS.side;
const RIGHT = PAGE_WIDTH - INDEX_MARGINS.side;
const NAME_LEFT = LEFT + 30;
const NAME_WIDTH = 320;
const LINE_HEIGHT = 14;
const ROW_PADDING = 6;
const BODY = {size: 9, color: COLORS.text};
const BOLD = {...BODY, weight: 700};
const SECONDARY = {...BODY, color: COLORS.textSecondary};

function drawRule(page, y, thickness, color) {
  page.drawLine({start: {x: LEFT, y}, end: {x: RIGHT, y}, thickness, color});
}

/** Wraps `name` into lines, each an array of cells, and adds `cells` to the first. */
function createLines(name, style, cells = []) {
  const [firstLine, ...otherLines] = wrapText(name, style, NAME_WIDTH).map(text => [{text, x: NAME_LEFT, ...style}]);
  return [[...firstLine, ...cells].sort((first, second) => first.x - second.x), ...otherLines];
}

/** The file's number matches the label on its pages, and identifies it when its name is unprintable or repeated. */
function createFileLines(file, partCount) {
  const {omissionReason, location} = file;
  const label = strings.index.fileLabel(file);
  const locationCell = {x: RIGHT, align: 'right'};
  if (omissionReason) {
    return [
      ...createLines(label, BODY, [{...locationCell, ...BOLD, color: COLORS.error, text: strings.index.notIncluded}]),
      ...createLines(strings.index.omissionReasons[omissionReason], {...BODY, color: COLORS.error}),
    ];
  }
  return createLines(label, BODY, [{...locationCell, ...BODY, text: strings.index.location(location, partCount)}]);
}

/** Returns the lines of each activity. */
function createRows(files, partCount) {
  const rows = [];
  for (const file of files) {
    if (file.fileNumber === 1) {
      rows.push(createLines(file.activityTitle, BOLD, [{...BOLD, x: LEFT, text: String(file.activityNumber)}]));
    }
    rows.at(-1).push(...createFileLines(file, partCount));
  }
  return rows;
}

function getRowHeight(lines) {
  return lines.length * LINE_HEIGHT + 2 * ROW_PADDING;
}

// Each of the following functions draws downwards from `top`, and returns the y coordinate at which it ended.

async function drawRow(page, top, lines, ruleColor) {
  for (const [lineIndex, cells] of lines.entries()) {
    const y = top - ROW_PADDING - (lineIndex + 0.75) * LINE_HEIGHT;
    for (const {text, ...style} of cells) {
      await drawText(page, text, {...style, y});
    }
  }
  const bottom = top - getRowHeight(lines);
  drawRule(page, bottom, 0.75, ruleColor);
  return bottom;
}

function drawHeadings(page, top) {
  const {number, name, location} = strings.index.headings;
  const cells = [
    {...BOLD, x: LEFT, text: number},
    {...BOLD, x: RIGHT, align: 'right', text: location},
  ];
  return drawRow(page, top, createLines(name, BOLD, cells), COLORS.text);
}

async function drawIntroduction(page, top, {details, files, activityCount}) {
  const subtitle = truncateText(strings.index.subtitle(details), SECONDARY, RIGHT - LEFT);
  await drawText(page, strings.index.title, {...BOLD, size: 19, x: LEFT, y: top - 18});
  await drawText(page, subtitle, {...SECONDARY, x: LEFT, y: top - 35});
  drawRule(page, top - 49, 2, COLORS.primary);
  await drawText(page, strings.index.introduction(files.length, activityCount), {...BODY, x: LEFT, y: top - 71});

  const omittedFileCount = files.filter(file => file.omissionReason).length;
  if (omittedFileCount === 0) {
    return top - 84;
  }
  page.drawRectangle({x: LEFT, y: top - 111, width: RIGHT - LEFT, height: 28, color: COLORS.warningContainer});
  await drawText(page, strings.index.omissions(omittedFileCount), {...BOLD, x: LEFT + 10, y: top - 100});
  return top - 120;
}

/**
 * Returns the index as a document. A location always takes one line, so the page count does not depend on locations.
 * @param {object[]} options.files In order, each with its `location` or its `omissionReason`.
 */
export async function createIndex({details, files, partCount}) {
  const document = await PDFDocument.create();
  const rows = createRows(files, partCount);
  const pageTop = PAGE_HEIGHT - INDEX_MARGINS.top;
  let page = document.addPage(PageSizes.A4);
  let top = await drawHeadings(
    page,
    await drawIntroduction(page, pageTop, {details, files, activityCount: rows.length}),
  );
  for (const row of rows) {
    // A row that is taller than a page continues on the next.
    let lines = row;
    while (lines.length > 0) {
      if (top - getRowHeight(lines) < INDEX_MARGINS.bottom) {
        page = document.addPage(PageSizes.A4);
        top = await drawHeadings(page, pageTop);
      }
      const lineCapacity = Math.floor((top - INDEX_MARGINS.bottom - 2 * ROW_PADDING) / LINE_HEIGHT);
      top = await drawRow(page, top, lines.slice(0, lineCapacity), COLORS.divider);
      lines = lines.slice(lineCapacity);
    }
  }
  return document;
}
