import {PageSizes, rgb} from '@cantoo/pdf-lib';

function parseColor(hexColor) {
  return rgb(...[1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255));
}

/** The colours of the summary that the phone prints. */
export const COLORS = {
  paper: parseColor('#FFFFFF'),
  text: parseColor('#10282B'),
  textSecondary: parseColor('#4E5A65'),
  divider: parseColor('#D3DFE0'),
  primary: parseColor('#0A7373'),
  error: parseColor('#B3261E'),
  warningContainer: parseColor('#FFF5D9'),
};

/** In points. The top margin holds the label and the bottom margin the footer, so neither covers the evidence. */
export const EVIDENCE_MARGINS = {top: 46, side: 22, bottom: 36};

/**
 * Adds an A4 page in the orientation of the content.
 * @returns {{page: import('@cantoo/pdf-lib').PDFPage, box: import('./geometry.js').Box}} `box` is the largest area
 *   within the margins that has the content's aspect ratio.
 */
export function addEvidencePage(document, content) {
  const [pageWidth, pageHeight] = content.width > content.height ? PageSizes.A4.toReversed() : PageSizes.A4;
  const {top, side, bottom} = EVIDENCE_MARGINS;
  const scale = Math.min((pageWidth - 2 * side) / content.width, (pageHeight - top - bottom) / content.height);
  const [width, height] = [content.width * scale, content.height * scale];
  const box = {x: (pageWidth - width) / 2, y: pageHeight - top - height, width, height};
  return {page: document.addPage([pageWidth, pageHeight]), box};
}
