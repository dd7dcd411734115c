import {formatDateRange} from '../../strings/format';
import {ACTIVITY_TYPE_LABELS, CATEGORY_LABELS} from '../../strings/labels';
import {summaryStrings as strings} from '../../strings/summary';
import {escapeHtml, renderHtmlPage} from '../pdf/htmlPage';
import {renderOverview} from './renderOverview';
import {SUMMARY_COLUMNS} from './summaryColumns';
import {SUMMARY_STYLES} from './summaryStyles';

// The activity table is made of blocks, since WebKit splits a <tr> across pages and repeats no <thead>.
function renderCells(cells) {
  const cellElements = SUMMARY_COLUMNS.map(({key}) => `<div class="${key}">${cells[key] ?? ''}</div>`);
  return `<div class="cells">${cellElements.join('')}</div>`;
}

function renderHeadings() {
  return `<div class="row headings">${renderCells(strings.columns)}</div>`;
}

function renderRow(row) {
  const title = `<p class="as-typed"><b>${escapeHtml(row.title)}</b></p>`;
  const provider = `<p class="as-typed secondary">${escapeHtml(row.providerName || strings.noProvider)}</p>`;
  const cells = renderCells({
    number: row.number,
    dates: formatDateRange(row),
    activity: title + provider,
    type: ACTIVITY_TYPE_LABELS[row.type],
    category: CATEGORY_LABELS[row.category],
    hours: row.hours.toFixed(2),
    verified: row.verified ? strings.verified : strings.notVerified,
    evidence: strings.evidenceCount(row.evidenceCount),
  });
  const outcome = row.learningOutcome
    ? `<p class="outcome as-typed secondary">${strings.outcomeLabel} ${escapeHtml(row.learningOutcome)}</p>`
    : '';
  return `<div class="row unbreakable">${cells}${outcome}</div>`;
}

function renderDeclaration() {
  return `<section>
<h2>${strings.declarationHeading}</h2>
<p>${strings.declaration}</p>
<div class="signatures secondary"><p>${strings.signature}</p><p>${strings.signatureDate}</p></div>
</section>`;
}

/** The totals row and the declaration stay together, so the last page always holds a row of the table. */
function renderClosing({progress, verifiedCount, evidenceCount}) {
  const totals = renderCells({
    number: strings.total,
    hours: progress.totalHours.toFixed(2),
    verified: verifiedCount,
    evidence: strings.evidenceCount(evidenceCount),
  });
  return `<div class="unbreakable">
<div class="row total">${totals}</div><p class="note">${strings.legend}</p>${renderDeclaration()}
</div>`;
}

/** The last activity accompanies the closing block, unless it is also the first, which must follow the headings. */
function renderTableBody(report) {
  const rows = report.rows.map(renderRow);
  const lastRow = rows.length > 1 ? rows.pop() : '';
  return `${rows.join('\n')}<div class="unbreakable">${lastRow}${renderClosing(report)}</div>`;
}

function renderActivities(report, isTableOnNewPage) {
  if (report.rows.length === 0) {
    return `<p class="empty">${strings.noActivities}</p>${renderDeclaration()}`;
  }
  if (isTableOnNewPage) {
    return `<p class="secondary">${strings.tableOnNextPage}</p><div class="new-page">${renderTableBody(report)}</div>`;
  }
  return renderHeadings() + renderTableBody(report);
}

function renderDocument(report, activitiesHtml) {
  return renderHtmlPage({
    title: strings.documentTitle(report),
    styles: SUMMARY_STYLES,
    body: `${renderOverview(report)}<section><h2>${strings.activitiesHeading(report.rows.length)}</h2>${activitiesHtml}</section>`,
  });
}

/**
 * Renders the summary so that every page after the first holds table rows and no headings of its own: `createPdf`
 * stamps those. Pass `isTableOnNewPage` when the first row does not fit on the first page.
 */
export function renderSummaryHtml(report, {isTableOnNewPage = false} = {}) {
  return renderDocument(report, renderActivities(report, isTableOnNewPage));
}

/** Renders the summary up to the end of its first row. It prints as one page exactly when that row fits there. */
export function renderFirstRowHtml(report) {
  return renderDocument(report, renderHeadings() + renderRow(report.rows[0]));
}
