import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import fontkit from '@cantoo/fontkit';

/** In order of preference. Each family is split into one file per Unicode range, so only the files in use are read. */
const FAMILIES = ['noto-sans', 'noto-sans-sc', 'noto-sans-kr'];
const REPLACEMENT_CHARACTER = '□';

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

/**
 * Splits `text` into runs that one font file can print. A character that no font has becomes a box.
 * @returns {{text: string, face: {name: string, bytes: Buffer, font: object}}[]}
 */
export function splitFontRuns(text, weight) {
  const printableText = text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Control}]/gu, ' ');
  const runs = [];
  for (const character of printableText) {
    const face = findFace(character, weight);
    const run = face ? {text: character, face} : splitFontRuns(REPLACEMENT_CHARACTER, weight)[0];
    if (runs.at(-1)?.face === run.face) {
      runs.at(-1).text += run.text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}
