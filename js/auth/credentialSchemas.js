import {LIMITS} from 'cpd-rules';
import Joi from 'joi';
import {authStrings} from '../strings/auth';
import {commonStrings} from '../strings/common';

export const emailSchema = Joi.string()
  .trim()
  .lowercase()
  // iOS can turn the apostrophe of o'brien@ into a typographic one.
  .replace(/’/g, "'")
  .email({tlds: false, allowUnicode: false})
  .messages({'string.empty': authStrings.email.required, 'string.email': authStrings.email.invalid});

/** A password to compare with the stored one. Passwords are never trimmed. */
export const passwordSchema = Joi.string()
  .max(LIMITS.maxPasswordLength)
  .messages({
    'string.empty': authStrings.password.required,
    'string.max': commonStrings.tooLong(LIMITS.maxPasswordLength),
  });

export const newPasswordSchema = passwordSchema
  .min(LIMITS.minPasswordLength)
  .messages({'string.empty': authStrings.password.tooShort, 'string.min': authStrings.password.tooShort});
