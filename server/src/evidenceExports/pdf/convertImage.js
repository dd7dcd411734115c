import {PDFDocument} from '@cantoo/pdf-lib';
import {convertToJpeg} from '../../files/convertToJpeg.js';
import {addEvidencePage} from './pageLayout.js';

/** About 225 dpi along the long edge of the page. */
const JPEG_OPTIONS = {maxEdgePixels: 2400, quality: 75};

/** Returns a document whose one A4 page shows the image `bytes`, upright and without its metadata. */
export async function convertImage(bytes, mimeType) {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(await convertToJpeg(bytes, {mimeType, ...JPEG_OPTIONS}));
  const {page, box} = addEvidencePage(document, image);
  page.drawImage(image, box);
  return document;
}
