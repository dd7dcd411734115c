import {createRequire} from 'node:module';
import path from 'node:path';
import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';

const PDFJS_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

async function renderPage(pdf, page, scale) {
  const viewport = page.getViewport({scale});
  const {canvas, context} = pdf.canvasFactory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({canvasContext: context, viewport}).promise;
  const {data} = context.getImageData(0, 0, canvas.width, canvas.height);
  /** Returns `[red, green, blue]` at a position in points from the bottom left corner. */
  return function getPixel(x, y) {
    const offset = (Math.floor(viewport.height - y * scale) * canvas.width + Math.floor(x * scale)) * 4;
    return [...data.subarray(offset, offset + 3)];
  };
}

async function readPage(pdf, pageNumber, renderScale) {
  const page = await pdf.getPage(pageNumber);
  const {items} = await page.getTextContent();
  const {width, height} = page.getViewport({scale: 1});
  return {
    width,
    height,
    text: items
      .map(item => (item.hasEOL ? `${item.str}\n` : item.str))
      .join('')
      .replace(/ +/g, ' '),
    items: items.map(({str, transform: [a, b, , , x, y], width: itemWidth}) => ({
      text: str,
      x,
      y,
      width: itemWidth,
      angle: Math.round((Math.atan2(b, a) * 180) / Math.PI) || 0,
    })),
    annotations: await page.getAnnotations(),
    getPixel: renderScale && (await renderPage(pdf, page, renderScale)),
  };
}

/** Reads a PDF with pdf.js, a reader that shares no code with the writer. With `renderScale`, pages have `getPixel`. */
export async function readPdfPages(bytes, {renderScale} = {}) {
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(pdf, pageNumber, renderScale));
  }
  await pdf.destroy();
  return pages;
}
