import {PageSizes, PDFDocument} from 'pdf-lib';

/** Writes a valid PDF of blank A4 pages, and records what it was asked to print. */
export function createFakePdfGenerator(files) {
  const calls = [];
  let pageCount = 1;
  let error = null;

  return {
    async generatePdf(options) {
      calls.push(options);
      if (error) {
        throw error;
      }
      const document = await PDFDocument.create();
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        document.addPage(PageSizes.A4).drawText('');
      }
      await files.writeBase64(options.path, await document.saveAsBase64());
    },

    setPageCount(value) {
      pageCount = value;
    },
    setError(value) {
      error = value;
    },
    getCalls: () => [...calls],
  };
}
