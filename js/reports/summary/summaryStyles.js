import {FONT_SIZES, PRINT_COLORS} from '../pdf/pageLayout';
import {SUMMARY_COLUMNS} from './summaryColumns';

const COLUMN_STYLES = SUMMARY_COLUMNS.map(
  ({key, widthPct, gapPct}) => `.${key} { width: ${widthPct}%; margin-right: ${gapPct}%; }`,
).join('\n');
const OUTCOME_LEFT_PCT = SUMMARY_COLUMNS.find(column => column.key === 'activity').leftPct;

export const SUMMARY_STYLES = `
header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 9pt; border-bottom: 2pt solid ${PRINT_COLORS.primary}; }
h1 { font-size: 20pt; line-height: 1.2; }
h2 { margin-bottom: 3pt; font-size: 11.5pt; }
section { margin-top: 15pt; }
.brand { display: flex; align-items: center; font-size: 13.5pt; font-weight: bold; white-space: nowrap; }
.brand svg { width: 22pt; height: 22pt; margin-right: 4pt; }

dl { display: flex; justify-content: space-between; margin-top: 11pt; }
dl > div { white-space: nowrap; }
dl > div + div { margin-left: 14pt; }
dl > .wrapping { min-width: 20%; white-space: normal; }
dt { font-size: 8pt; }
dd { font-size: 10.5pt; font-weight: bold; }

.status { margin-top: 11pt; padding: 8pt 10pt; border-radius: 6pt; font-size: 9.5pt; }
.status p + p { margin-top: 3pt; font-size: ${FONT_SIZES.table}pt; }
.in_progress { background: ${PRINT_COLORS.warningContainer}; }
.hours_met { background: ${PRINT_COLORS.successContainer}; }
.ended_short { background: ${PRINT_COLORS.errorContainer}; }
.not_registered { background: ${PRINT_COLORS.neutralContainer}; }

.figures { display: flex; align-items: flex-start; justify-content: space-between; }
table { border-collapse: collapse; font-size: ${FONT_SIZES.table}pt; white-space: nowrap; }
th, td { padding: 4pt 0 4pt 6pt; border-bottom: 0.75pt solid ${PRINT_COLORS.divider}; text-align: right; }
th { border-bottom-color: ${PRINT_COLORS.text}; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
.categories { width: 63%; }
.years { width: 32%; }
.bar-cell { width: 22%; padding-left: 10pt; }
.bar { height: 5pt; border-radius: 2.5pt; background: ${PRINT_COLORS.divider}; }
.bar > div { height: 100%; border-radius: inherit; }
.total { font-weight: bold; }
.note { margin-top: 5pt; color: ${PRINT_COLORS.textSecondary}; font-size: 8pt; }

.row { padding: 4.5pt 0; border-bottom: 0.75pt solid ${PRINT_COLORS.divider}; font-size: ${FONT_SIZES.table}pt; }
.headings { white-space: nowrap; border-bottom-color: ${PRINT_COLORS.text}; font-weight: bold; }
.cells { display: flex; }
.cells > div { flex: none; }
${COLUMN_STYLES}
.number, .type, .category, .hours, .verified { white-space: nowrap; }
.hours { display: flex; justify-content: flex-end; }
.outcome { margin: 1.5pt 0 0 ${OUTCOME_LEFT_PCT}%; }
.empty { margin-top: 5pt; padding: 22pt; border: 0.75pt solid ${PRINT_COLORS.divider}; border-radius: 6pt; font-size: 10.5pt; text-align: center; }

.signatures { display: flex; justify-content: space-between; margin-top: 30pt; font-size: 8pt; }
.signatures p { width: 31%; padding-top: 2pt; border-top: 0.75pt solid ${PRINT_COLORS.text}; }
.signatures p:first-child { width: 63%; }
`;
