const {PDFDocument} = require('pdf-lib');

/**
 * Resolves to the PDF's text, per page and joined, with each run of whitespace reduced to one space. `pageItems` has
 * each page's text runs with their positions, in points from the bottom left corner.
 */
async function readPdf(buffer) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await pdfjs.getDocument({data: new Uint8Array(buffer), verbosity: pdfjs.VerbosityLevel.ERRORS}).promise;
  const pageTexts = [];
  const pageItems = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const {items} = await (await pdf.getPage(pageNumber)).getTextContent();
    const pageText = items.map(item => (item.hasEOL ? `${item.str} ` : item.str)).join('');
    pageTexts.push(pageText.replace(/\s+/g, ' ').trim());
    pageItems.push(items.map(({str, transform, width}) => ({text: str, x: transform[4], y: transform[5], width})));
  }
  await pdf.destroy();
  return {pageItems, pageTexts, text: pageTexts.join(' ')};
}

/** Builds a one-page PDF as `{name, mimeType, buffer}`, for a picker or an upload. `text` must be ASCII. */
async function buildPdfFile({name = 'certificate.pdf', text = 'Certificate of attendance'} = {}) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text, {x: 72, y: 720});
  return {name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save())};
}

module.exports = {buildPdfFile, readPdf};
