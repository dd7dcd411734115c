import {INDEX_MARGINS} from './createIndex.js';
import {COLORS, EVIDENCE_MARGINS} from './pageLayout.js';
import {strings} from './strings.js';
import {drawText, measureText, truncateText} from './text.js';

const LABEL_STYLE = {size: 10, weight: 700, color: COLORS.paper};
const TITLE_STYLE = {size: 9, weight: 700, color: COLORS.text};
const DETAIL_STYLE = {size: 8, color: COLORS.textSecondary};
const LABEL_HEIGHT = 20;
const GAP = 8;

async function stampFooter(page, {details, position, side, y}) {
  await drawText(page, strings.footer(details), {...DETAIL_STYLE, x: side, y});
  await drawText(page, strings.pageNumber(position), {...DETAIL_STYLE, x: page.getWidth() - side, y, align: 'right'});
}

/** `position` is `{partNumber, partCount, pageNumber}`. */
export function stampIndexPage(page, {details, position}) {
  return stampFooter(page, {details, position, side: INDEX_MARGINS.side, y: 30});
}

/** Labels page `pageIndex` of `file` in the margins that `addEvidencePage` left free. */
export async function stampEvidencePage(page, {details, position, file, pageIndex}) {
  const {top, side} = EVIDENCE_MARGINS;
  const label = strings.activityLabel(file.activityNumber);
  const labelWidth = measureText(label, LABEL_STYLE) + 2 * GAP;
  const labelBottom = page.getHeight() - top + GAP;
  const y = labelBottom + 6.5;
  page.drawRectangle({x: side, y: labelBottom, width: labelWidth, height: LABEL_HEIGHT, color: COLORS.primary});
  await drawText(page, label, {...LABEL_STYLE, x: side + GAP, y});

  const filePosition = strings.filePosition(file, pageIndex);
  const titleLeft = side + labelWidth + GAP;
  const right = page.getWidth() - side;
  const titleWidth = right - measureText(filePosition, DETAIL_STYLE) - GAP - titleLeft;
  await drawText(page, truncateText(file.activityTitle, TITLE_STYLE, titleWidth), {...TITLE_STYLE, x: titleLeft, y});
  await drawText(page, filePosition, {...DETAIL_STYLE, x: right, y, align: 'right'});
  await stampFooter(page, {details, position, side, y: 19});
}
