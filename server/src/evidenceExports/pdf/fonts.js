import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import fontkit from '@cantoo/fontkit';
import {strings} from './strings.js';

/** In order of preference. Each family is split into one file per Unicode range, so only the files in use are read. */
const FAMILIES = ['noto-sans', 'noto-sans-sc', 'noto-sans-kr'];
/** These have no font here, because pdf-lib neither positions marks nor lays out right-to-left text. */
const UNPRINTABLE_SCRIPTS =
  'Arabic Bengali Ethiopic Gujarati Gurmukhi Hebrew Kannada Khmer Lao Malayalam Myanmar Sinhala Tamil Telugu Thai'
    .split(' ')
    .map(name => ({name, pattern: new RegExp(`\\p{Script_Extensions=${name}}`, 'u')}));

const require = createRequire(import.meta.url);
const graphemeSegmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});
const facesByName = new Map();

/** Converts a CSS `unicode-range`, such as `U+0000-00FF,U+0131`, to a pattern that matches one of its characters. */
function parseUnicodeRange(unicodeRange) {
  const characterClass = unicodeRange.replace(/(?:U\+)?([\da-f]+),?/gi, '\\u{$1}');
  return new RegExp(`^[${characterClass}]`, 'u');
}

// Reversed, because in CSS the last of two overlapping ranges takes precedence.
const SUBSETS = FAMILIES.flatMap(family =>
  Object.entries(require(`@fontsource/${family}/unicode.json`))
    .map(([key, range]) => ({family, key: key.replace(/[[\]]/g, ''), pattern: parseUnicodeRange(range)}))
    .reverse(),
);

function loadFace({family, key}, weight) {
  const name = `${family}-${key}-${weight}-normal`;
  if (!facesByName.has(name)) {
    const bytes = readFileSync(require.resolve(`@fontsource/${family}/files/${name}.woff`));
    facesByName.set(name, {name, bytes, font: fontkit.create(bytes)});
  }
  return facesByName.get(name);
}

function findFace(character, weight) {
  const subset = SUBSETS.find(
    candidate =>
      candidate.pattern.test(character) &&
      loadFace(candidate, weight).font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
  return subset && loadFace(subset, weight);
}

export function splitGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({segment}) => segment);
}

function getPlaceholder(character) {
  return strings.unprintableText(UNPRINTABLE_SCRIPTS.find(({pattern}) => pattern.test(character))?.name);
}

/** Returns `text` on one line, with each phrase that no font can print replaced by one placeholder, such as "[Thai text]". */
export function toPrintableText(text, weight = 400) {
  const line = text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Control}]/gu, ' ');
  let printableText = '';
  for (const character of line) {
    if (findFace(character, weight)) {
      printableText += character;
    } else {
      const placeholder = getPlaceholder(character);
      const previousText = printableText.trimEnd();
      printableText = previousText.endsWith(placeholder) ? previousText : printableText + placeholder;
    }
  }
  return printableText;
}

/**
 * Splits the printable form of `text` into runs that one font file can print.
 * @returns {{text: string, face: {name: string, bytes: Buffer, font: object}}[]}
 */
export function splitFontRuns(text, weight) {
  const runs = [];
  for (const character of toPrintableText(text, weight)) {
    const face = findFace(character, weight);
    if (runs.at(-1)?.face === face) {
      runs.at(-1).text += character;
    } else {
      runs.push({text: character, face});
    }
  }
  return runs;
}
