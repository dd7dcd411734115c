/** A phone prints with its own Latin and Chinese fonts. A computer may have neither, so they come from packages. */
const fs = require('node:fs');

const FONT_ORIGIN = 'https://fonts.invalid';
// All join the Roboto family, which the reports name. Where two have a character, the later one draws it.
const PACKAGE_NAMES = ['@fontsource/noto-sans-sc', '@fontsource/roboto'];
const FONT_WEIGHTS = [400, 700];

function readFontFaces(packageName, weight) {
  return fs
    .readFileSync(require.resolve(`${packageName}/${weight}.css`), 'utf8')
    .replaceAll(/font-family: .*;/g, 'font-family: Roboto;')
    .replaceAll('url(./', `url(${FONT_ORIGIN}/${packageName}/`);
}

const fontFaces = PACKAGE_NAMES.flatMap(name => FONT_WEIGHTS.map(weight => readFontFaces(name, weight))).join('\n');

function serveFontFile(route) {
  const modulePath = route.request().url().replace(`${FONT_ORIGIN}/`, '');
  return route.fulfill({path: require.resolve(modulePath)});
}

/** Runs in the page. */
async function loadFontsAndShowBody(weights) {
  const characters = [...new Set(document.body.textContent)].join('');
  await Promise.all(weights.map(weight => document.fonts.load(`${weight} 1em Roboto`, characters)));
  document.body.hidden = false;
}

/** Shows `html` in `page`, which needs Playwright's `bypassCSP` to load the fonts. */
async function setContentWithFonts(page, html) {
  await page.route(`${FONT_ORIGIN}/**`, serveFontFile);
  // Chromium keeps the missing-glyph boxes of text that it laid out while a fallback font was loading.
  await page.setContent(html.replace(/<\/head>\s*<body>/, `<style>${fontFaces}</style></head><body hidden>`));
  await page.evaluate(loadFontsAndShowBody, FONT_WEIGHTS);
}

module.exports = {setContentWithFonts};
