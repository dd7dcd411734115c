import fontkit from '@cantoo/fontkit';
import {degrees, drawText as createTextOperators} from '@cantoo/pdf-lib';
import {splitFontRuns, splitGraphemes, toPrintableText} from './fonts.js';

/** @typedef {{size: number, weight?: 400 | 700, color?: import('@cantoo/pdf-lib').Color}} TextStyle */

const ALIGNMENT_FACTORS = {left: 0, center: 0.5, right: 1};
/** `ccmp` would split a Vietnamese letter into marks, which pdf-lib does not position. */
const FONT_FEATURES = Object.freeze({ccmp: false, liga: false});
const NO_ROTATION = {rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0)};

const embeddedFontsByDocument = new WeakMap();

async function embedFace(document, {name, bytes}) {
  if (!embeddedFontsByDocument.has(document)) {
    document.registerFontkit(fontkit);
    embeddedFontsByDocument.set(document, new Map());
  }
  const fontsByName = embeddedFontsByDocument.get(document);
  if (!fontsByName.has(name)) {
    fontsByName.set(name, await document.embedFont(bytes, {subset: true, features: FONT_FEATURES}));
  }
  return fontsByName.get(name);
}

/** pdf-lib applies no kerning, so a run is as wide as the sum of its glyphs. */
function measureRun({text, face: {font}}, size) {
  return (
    (font.layout(text, FONT_FEATURES).glyphs.reduce((total, glyph) => total + glyph.advanceWidth, 0) * size) /
    font.unitsPerEm
  );
}

/** @param {TextStyle} style */
export function measureText(text, {size, weight = 400}) {
  return splitFontRuns(text, weight).reduce((total, run) => total + measureRun(run, size), 0);
}

/** Breaks `text` into lines of at most `maxWidth`: after spaces, and anywhere in a word that is wider than a line. */
export function wrapText(text, style, maxWidth) {
  const isTooWide = line => measureText(line.trimEnd(), style) > maxWidth;
  if (!isTooWide(text)) {
    return [text];
  }
  const tokens = toPrintableText(text, style.weight)
    .split(/(?<=\s)/)
    .flatMap(word => (isTooWide(word) ? splitGraphemes(word) : [word]));
  const lines = [''];
  for (const token of tokens) {
    if (lines.at(-1) !== '' && isTooWide(lines.at(-1) + token)) {
      lines.push(token);
    } else {
      lines[lines.length - 1] += token;
    }
  }
  return lines.map(line => line.trimEnd());
}

export function truncateText(text, style, maxWidth) {
  const [firstLine, ...otherLines] = wrapText(text, style, maxWidth - measureText('…', style));
  return otherLines.length > 0 ? `${firstLine}…` : firstLine;
}

/** Draws one line, with its baseline at `y`. `align` says which point of the line is at `x`. */
export async function drawText(page, text, {x, y, size, weight = 400, color, align = 'left'}) {
  let runX = x - measureText(text, {size, weight}) * ALIGNMENT_FACTORS[align];
  for (const run of splitFontRuns(text, weight)) {
    const font = await embedFace(page.doc, run.face);
    // A copied page can already hold another subset of the same font, so the key must be new.
    const fontKey = page.node.newFontDictionary('Text', font.ref);
    const options = {...NO_ROTATION, font: fontKey, size, color, x: runX, y};
    page.pushOperators(...createTextOperators(font.encodeText(run.text), options));
    runX += measureRun(run, size);
  }
}
