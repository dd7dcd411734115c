/** Page margins in points. The top margin holds the stamped column headings, and the bottom margin the footer. */
export const PAGE_MARGINS = {top: 52, right: 42, bottom: 54, left: 42};

export const FONT_SIZES = {table: 8.5, footer: 8};

/** Paper is always white, so these do not follow the app's light or dark theme. */
export const PRINT_COLORS = {
  paper: '#FFFFFF',
  text: '#10282B',
  textSecondary: '#4E5A65',
  divider: '#D3DFE0',
  primary: '#0A7373',
  total: '#073B3E',
  clinical: '#129C9C',
  nonClinical: '#DE720A',
  successContainer: '#E3F5EA',
  warningContainer: '#FFF5D9',
  errorContainer: '#FCECEA',
  neutralContainer: '#EDF3F3',
};
