import {getCycleForDate} from 'cpd-rules';
import Papa from 'papaparse';
import {formatCycleYears} from '../strings/format';
import {ACTIVITY_TYPE_LABELS, CATEGORY_LABELS} from '../strings/labels';
import {spreadsheetStrings as strings} from '../strings/spreadsheet';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse prefixes a matching cell with an apostrophe, so that a spreadsheet does not evaluate it. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Dates stay YYYY-MM-DD, the one format that Excel reads the same way in every locale. */
function toCells(activity, profession) {
  return {
    cycle: formatCycleYears(getCycleForDate(activity.endDate, profession)),
    startDate: activity.startDate,
    endDate: activity.endDate,
    title: activity.title,
    provider: activity.providerName,
    type: ACTIVITY_TYPE_LABELS[activity.type],
    category: CATEGORY_LABELS[activity.category],
    hours: activity.hours,
    verified: activity.verified ? strings.yes : strings.no,
    evidence: activity.evidence.map(({fileName}) => fileName).join('; '),
    learningOutcome: activity.learningOutcome,
    notes: activity.notes,
  };
}

/** Returns the CSV text of `activities`, in their order, after a row of headings. */
export function renderActivityCsv(activities, {profession}) {
  const rows = [strings.headings, ...activities.map(activity => toCells(activity, profession))];
  return BYTE_ORDER_MARK + Papa.unparse(rows, {header: false, escapeFormulae: FORMULA_PATTERN});
}
