import {PRINT_COLORS} from '../../reports/pdf/pageLayout';

/** Everything below the header hangs from one left gutter, which holds a section's title or a year. */
export const CV_STYLES = `
body { font-size: 10pt; line-height: 1.4; }
header { padding: 20pt 22pt 18pt; border-top: 6pt solid ${PRINT_COLORS.primary}; background: ${PRINT_COLORS.neutralContainer}; }
h1 { color: ${PRINT_COLORS.total}; font-size: 26pt; line-height: 1.2; }
.division { margin-top: 3pt; color: ${PRINT_COLORS.primary}; font-size: 13pt; }
dl { display: flex; flex-wrap: wrap; margin-top: 8pt; }
dl > div { max-width: 100%; margin: 8pt 26pt 0 0; }
dl > div:last-child { margin-right: 0; }
dt { color: ${PRINT_COLORS.textSecondary}; font-size: 8pt; }

section { margin-top: 22pt; }
h2 { color: ${PRINT_COLORS.primary}; font-size: 11.5pt; line-height: 14pt; }
.gutter { float: left; width: 100pt; }
.content { margin-left: 108pt; }
.qualification + .qualification { margin-top: 5pt; }

.cpd-heading { display: flex; align-items: baseline; justify-content: space-between; padding-bottom: 6pt; border-bottom: 1.5pt solid ${PRINT_COLORS.primary}; }
.year-start { padding-top: 8pt; }
.year-start h3 { padding-top: 4pt; font-size: 13pt; line-height: 14pt; }
.year + .year .year-start { margin-top: 6pt; border-top: 0.75pt solid ${PRINT_COLORS.divider}; }
.activity { display: flex; padding: 4pt 0; }
.activity > div { flex: 1; min-width: 0; }
.hours { flex: none; margin-left: 14pt; white-space: nowrap; }
.detail { font-size: 8.5pt; }
.detail span { white-space: nowrap; }
.verified { color: ${PRINT_COLORS.primary}; }
`;
