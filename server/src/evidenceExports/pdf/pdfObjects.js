import {PDFArray, PDFName, PDFNumber} from '@cantoo/pdf-lib';
import {getBoundingBox} from './geometry.js';

/** Returns the entry `key` of `dictionary` when both exist and the entry is one of `types`. Real files break the rules. */
export function getEntry(dictionary, key, ...types) {
  const value = dictionary?.lookup(PDFName.of(key));
  return types.some(type => value instanceof type) ? value : undefined;
}

export function getName(dictionary, key) {
  return getEntry(dictionary, key, PDFName)?.decodeText();
}

/** Returns the elements of a PDF array, with references resolved, and none when `array` is something else. */
export function listElements(array) {
  return array instanceof PDFArray ? array.asArray().map((_, index) => array.lookup(index)) : [];
}

export function listNumbers(array) {
  return listElements(array)
    .filter(element => element instanceof PDFNumber)
    .map(element => element.asNumber());
}

/** Returns a box without area when `array` is not a rectangle. */
export function readBox(array) {
  return getBoundingBox(listNumbers(array));
}
