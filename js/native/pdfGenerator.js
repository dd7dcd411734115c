import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';

import {importFile} from './fileSystem';

export const CONVERSION_TIMEOUT_MS = 60000;
const A4_POINTS = {width: 595, height: 842};
const CSS_PIXELS_PER_POINT = 96 / 72;

/**
 * Makes WebKit print as Chromium does. The padding options already inset the page, so `@page` margins would apply
 * twice. WebKit lays out 1.25 CSS pixels per point unless the content is wider, and then shrinks the content to fit.
 */
function addWebKitPrintStyle(html, margins) {
  const contentWidthPx = Math.ceil((A4_POINTS.width - margins.left - margins.right) * CSS_PIXELS_PER_POINT);
  return `${html}<style>@page{margin:0}html{min-width:${contentWidthPx}px}</style>`;
}

/** The iOS module never settles when its web view fails to load. */
async function rejectAfterTimeout(conversion) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`PDF conversion timed out after ${CONVERSION_TIMEOUT_MS} ms`)),
      CONVERSION_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([conversion, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

async function convertHtml({html, path, margins}) {
  const {filePath} = await rejectAfterTimeout(
    generatePDF({
      ...A4_POINTS,
      html: Platform.OS === 'ios' ? addWebKitPrintStyle(html, margins) : html,
      // The remaining options apply on iOS only.
      paddingTop: margins.top,
      paddingRight: margins.right,
      paddingBottom: margins.bottom,
      paddingLeft: margins.left,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  await importFile(filePath, path);
}

/** Conversions run in sequence: during one, Android rejects another and iOS drops the first one's promise. */
export function createPdfGenerator() {
  let queueTail = Promise.resolve();
  return {
    generatePdf(options) {
      const conversion = queueTail.then(() => convertHtml(options));
      queueTail = Promise.allSettled([conversion]);
      return conversion;
    },
  };
}
