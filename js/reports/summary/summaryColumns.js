import {summaryStrings} from '../../strings/summary';

/** Percentages of the printable width, which add up to 100. `gapPct` is the space after the column. */
const COLUMN_WIDTHS = [
  {key: 'number', widthPct: 4.5, gapPct: 0.5},
  {key: 'dates', widthPct: 13.5, gapPct: 1},
  {key: 'activity', widthPct: 33, gapPct: 1.5},
  {key: 'type', widthPct: 9.5, gapPct: 1},
  {key: 'category', widthPct: 10, gapPct: 0.5},
  {key: 'hours', widthPct: 5.5, gapPct: 3, align: 'right'},
  {key: 'verified', widthPct: 7, gapPct: 1.5},
  {key: 'evidence', widthPct: 8, gapPct: 0},
];

/** The columns of the activity table, shared by its HTML and its stamped headings. */
export const SUMMARY_COLUMNS = COLUMN_WIDTHS.map((column, index) => ({
  ...column,
  heading: summaryStrings.columns[column.key],
  leftPct: COLUMN_WIDTHS.slice(0, index).reduce((total, {widthPct, gapPct}) => total + widthPct + gapPct, 0),
}));
