import {getYear} from 'cpd-rules';
import {summaryStrings} from '../../strings/summary';
import {createPdf, printHtml} from '../pdf/createPdf';
import {renderFirstRowHtml, renderSummaryHtml} from './renderSummaryHtml';
import {SUMMARY_COLUMNS} from './summaryColumns';

/** The first page has room for a row with a one-paragraph outcome of this length, with every other field at its limit. */
export const SHORT_OUTCOME_LENGTH = 300;

function getSummaryFileName({cycle, practitioner}) {
  return `CPD-summary-${getYear(cycle.startDate)}-${getYear(cycle.endDate)}-${practitioner.registrationNo}.pdf`;
}

function isShortRow({title, providerName, learningOutcome}) {
  return learningOutcome.length <= SHORT_OUTCOME_LENGTH && !/[\n\r\t]/.test(title + providerName + learningOutcome);
}

/** Only the engine knows how tall text prints, so a long first row is measured by printing the report up to it. */
async function checkFirstRowOverflow(services, report, path) {
  if (report.rows.length === 0 || isShortRow(report.rows[0])) {
    return false;
  }
  const document = await printHtml(services, {html: renderFirstRowHtml(report), path});
  return document.getPageCount() > 1;
}

/** Writes the summary PDF of `report` into `outputDirectory`, and resolves to its `{path}`. */
export async function createSummaryPdf(services, report, outputDirectory) {
  const path = `${outputDirectory}/${getSummaryFileName(report)}`;
  const isTableOnNewPage = await checkFirstRowOverflow(services, report, path);
  await createPdf(services, {
    html: renderSummaryHtml(report, {isTableOnNewPage}),
    path,
    title: summaryStrings.documentTitle(report),
    author: report.practitioner.fullName,
    footerText: summaryStrings.footer(report),
    columns: SUMMARY_COLUMNS,
  });
  return {path};
}
