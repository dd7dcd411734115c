import {
  cmyk,
  concatTransformationMatrix,
  grayscale,
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  popGraphicsState,
  pushGraphicsState,
  rgb,
} from '@cantoo/pdf-lib';
import {getMappingMatrix, getRotationMatrix, transformBox} from './geometry.js';
import {getEntry, getName, listElements} from './pdfObjects.js';
import {drawText, measureText, wrapText} from './text.js';

const FIELD_FLAGS = {multiline: 1 << 12, password: 1 << 13};
const ALIGNMENTS = ['left', 'center', 'right'];
const COLOR_OPERATORS = {g: grayscale, rg: rgb, k: cmyk};
const TEXT_TYPES = [PDFString, PDFHexString];
const MAX_INHERITANCE_DEPTH = 32;
const DEFAULT_FONT_SIZE = 12;
const MIN_FONT_SIZE = 4;
const LINE_HEIGHT = 1.2;
const CAP_HEIGHT = 0.7;
const PADDING = 2;

/** Returns the widget, its ancestors and the form, which is the order in which a field's entries are inherited. */
function listAncestry(widget, form) {
  const ancestry = [];
  for (let node = widget; node && ancestry.length < MAX_INHERITANCE_DEPTH; node = getEntry(node, 'Parent', PDFDict)) {
    ancestry.push(node);
  }
  return [...ancestry, form];
}

/** An option of a choice field is its text, or a pair of its stored value and its text. */
function getOptionText(value, options) {
  const pair = options.map(listElements).find(([storedValue]) => storedValue?.decodeText() === value);
  return pair?.[1]?.decodeText() ?? value;
}

/** Reads the field of the annotation `widget`. `text` is empty when the field shows nothing. */
export function readField(widget, form) {
  const ancestry = listAncestry(widget, form);
  const inherit = (key, ...types) => ancestry.map(node => getEntry(node, key, ...types)).find(Boolean);
  const flags = inherit('Ff', PDFNumber)?.asNumber() ?? 0;
  const isButton = inherit('FT', PDFName)?.decodeText() === 'Btn';
  const isChecked = (getName(widget, 'AS') ?? getName(widget, 'V') ?? 'Off') !== 'Off';
  const value = inherit('V', PDFArray, ...TEXT_TYPES);
  const valueText = (value instanceof PDFArray ? listElements(value) : [value].filter(Boolean))
    .map(element => getOptionText(element.decodeText(), listElements(inherit('Opt', PDFArray))))
    .join(', ');
  const visibleText = flags & FIELD_FLAGS.password ? '' : valueText;
  return {
    isButton,
    text: isButton && isChecked ? 'X' : visibleText,
    isMultiline: Boolean(flags & FIELD_FLAGS.multiline),
    align: isButton ? 'center' : (ALIGNMENTS[inherit('Q', PDFNumber)?.asNumber()] ?? 'left'),
    defaultAppearance: inherit('DA', ...TEXT_TYPES)?.decodeText() ?? '',
    rotation: getEntry(getEntry(widget, 'MK', PDFDict), 'R', PDFNumber)?.asNumber() ?? 0,
  };
}

function parseColor(defaultAppearance) {
  const [, operands = '0', operator = 'g'] = /((?:[\d.]+\s+)+)(g|rg|k)\b/.exec(defaultAppearance) ?? [];
  return COLOR_OPERATORS[operator](...operands.trim().split(/\s+/).map(Number));
}

/** Reduces the field's font size until its whole value fits. */
function fitText({text, isMultiline, defaultAppearance}, {width, height}) {
  const maxWidth = width - 2 * PADDING;
  // A size of 0 means automatic.
  for (let size = Number(/([\d.]+)\s+Tf/.exec(defaultAppearance)?.[1]) || DEFAULT_FONT_SIZE; ; size *= 0.9) {
    const lines = isMultiline ? text.split(/\r\n?|\n/).flatMap(line => wrapText(line, {size}, maxWidth)) : [text];
    const isFitting = lines.length * size * LINE_HEIGHT <= height && measureText(lines[0], {size}) <= maxWidth;
    if (isFitting || size <= MIN_FONT_SIZE) {
      return {lines, size};
    }
  }
}

/** Draws the value of a field for which the file holds no current appearance, as a PDF reader would. */
export async function drawFieldValue(page, field, box) {
  const rotationMatrix = getRotationMatrix(-field.rotation);
  const {width, height} = transformBox(box, rotationMatrix);
  const {lines, size} = fitText(field, {width, height});
  const x = {left: PADDING, center: width / 2, right: width - PADDING}[field.align];
  const firstBaseline = field.isMultiline ? height - size : (height - size * CAP_HEIGHT) / 2;
  const style = {size, color: parseColor(field.defaultAppearance), align: field.align};

  const matrix = getMappingMatrix({x: 0, y: 0, width, height}, box, rotationMatrix);
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  for (const [lineIndex, line] of lines.entries()) {
    await drawText(page, line, {...style, x, y: firstBaseline - lineIndex * size * LINE_HEIGHT});
  }
  page.pushOperators(popGraphicsState());
}
