import Joi from 'joi';
import {commonStrings} from '../../strings/common';

/** Trimmed text of at most `maxLength` characters. Text pasted from a PDF can hold NULs, which the server refuses. */
export function createTextSchema(maxLength) {
  return Joi.string()
    .replace('\0', '')
    .trim()
    .max(maxLength)
    .messages({'string.max': commonStrings.tooLong(maxLength)});
}

/** Like `createTextSchema`, with each run of whitespace replaced by one space. */
export function createLineSchema(maxLength) {
  return createTextSchema(maxLength).replace(/\s+/g, ' ');
}
