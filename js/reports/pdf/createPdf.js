import {ParseSpeeds, PDFDocument} from 'pdf-lib';
import {reportStrings} from '../../strings/reports';
import {PAGE_MARGINS} from './pageLayout';
import {stampColumnHeadings, stampFooters} from './stampPages';

/** Prints `html` to `path` with the platform's engine, and returns the result as a pdf-lib document. */
export async function printHtml({files, pdfGenerator}, {html, path}) {
  await pdfGenerator.generatePdf({html, path, margins: PAGE_MARGINS});
  return PDFDocument.load(await files.readBase64(path), {parseSpeed: ParseSpeeds.Fast, updateMetadata: false});
}

/**
 * Prints `html` to `path`, then adds what the phones' engines cannot: metadata, a footer with the page number and,
 * when `columns` is given, column headings on every page after the first.
 * `footerText` must not contain user-typed text; see `stampFooters`.
 */
export async function createPdf(services, {html, path, title, author, footerText, columns}) {
  const document = await printHtml(services, {html, path});
  document.setTitle(title, {showInWindowTitleBar: true});
  document.setAuthor(author);
  document.setCreator('Cuspid');
  document.setLanguage('en-AU');
  if (columns) {
    stampColumnHeadings(document, columns);
  }
  stampFooters(document, {footerText, formatPageNumber: reportStrings.preview.pageNumber});
  // Object streams would deflate every dictionary again, in JavaScript.
  const base64 = await document.saveAsBase64({useObjectStreams: false, objectsPerTick: ParseSpeeds.Fast});
  await services.files.writeBase64(path, base64);
}
