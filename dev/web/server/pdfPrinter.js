const {chromium} = require('@playwright/test');
const {getChromiumLaunchOptions} = require('./chromium');
const {setContentWithFonts} = require('./printFonts');

/** Prints HTML to PDF. Chromium starts with the first `printPdf` call and stays open until `close`. */
function createPdfPrinter() {
  let browserPromise = null;

  function getBrowser() {
    // The owning process handles signals and calls `close`.
    browserPromise ??= chromium.launch({...getChromiumLaunchOptions(), handleSIGINT: false, handleSIGTERM: false});
    return browserPromise;
  }

  /** Resolves to the PDF's bytes. The HTML's `@page` rule sets the margins and overrides the A4 default. */
  async function printPdf(html) {
    const browser = await getBrowser();
    const page = await browser.newPage({javaScriptEnabled: false, offline: true, bypassCSP: true});
    try {
      await setContentWithFonts(page, html);
      return await page.pdf({format: 'A4', preferCSSPageSize: true, printBackground: true});
    } finally {
      await page.close();
    }
  }

  async function close() {
    const browser = await browserPromise;
    browserPromise = null;
    await browser?.close();
  }

  return {printPdf, close};
}

module.exports = {createPdfPrinter};
