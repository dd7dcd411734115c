import {LIMITS} from 'cpd-rules';
import Joi from 'joi';
import {createLineSchema, createTextSchema} from '../components/form/textSchemas';
import {cvStrings} from '../strings/cv';

const strings = cvStrings.qualifications;

export const summarySchema = Joi.object({summary: createTextSchema(LIMITS.longTextLength).allow('')});

export function createQualificationSchema(otherQualifications) {
  function validateAgainstList(value, helpers) {
    if (otherQualifications.includes(value)) {
      return helpers.message(strings.duplicate);
    }
    const isFull = otherQualifications.length >= LIMITS.qualificationCount;
    return isFull ? helpers.message(strings.limitReached(LIMITS.qualificationCount)) : value;
  }
  return Joi.object({
    qualification: createLineSchema(LIMITS.qualificationLength)
      .custom(validateAgainstList)
      .messages({'string.empty': strings.required}),
  });
}
