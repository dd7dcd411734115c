import {
  DEFAULT_PROFESSION,
  GENERAL_DIVISION,
  getRegistrationYearForDate,
  LIMITS,
  normalizeRegistrationNo,
} from 'cpd-rules';
import Joi from 'joi';
import {createLineSchema} from '../components/form/textSchemas';
import {profileStrings} from '../strings/onboarding';
import {getRegistrationNoError} from './registrationChecks';

const fullNameSchema = createLineSchema(LIMITS.fullNameLength).messages({
  'string.empty': profileStrings.fullNameRequired,
});

function validateRegistrationNo(text, helpers) {
  const error = getRegistrationNoError(text);
  return error ? helpers.message(error) : text;
}

function validateNotInFuture(date, helpers) {
  return date > helpers.prefs.context.today ? helpers.message(profileStrings.firstRegistration.dateInFuture) : date;
}

/** The form behind onboarding and Edit profile. The resolver's context is `{today}`. */
export const profileSchema = Joi.object({
  fullName: fullNameSchema,
  isSpecialist: Joi.boolean(),
  specialty: Joi.any()
    .when('isSpecialist', {is: true, then: Joi.invalid(null)})
    .messages({'any.invalid': profileStrings.specialtyRequired}),
  registrationNo: Joi.any().custom(validateRegistrationNo),
  registrationExpiry: Joi.string(),
  hasFirstRegistrationDate: Joi.boolean(),
  firstRegistrationDate: Joi.any()
    .when('hasFirstRegistrationDate', {is: true, then: Joi.string().custom(validateNotInFuture)})
    .messages({'string.base': profileStrings.firstRegistration.dateRequired}),
});

export function hasProfile({fullName, profession, division, registrationNo, registrationExpiry}) {
  return [fullName, profession, division, registrationNo, registrationExpiry].every(Boolean);
}

/** Returns the form's values for `user`, whose profile fields are null before onboarding. */
export function toProfileFormValues(user, today) {
  const isSpecialist = Boolean(user.division) && user.division !== GENERAL_DIVISION;
  return {
    fullName: user.fullName ?? '',
    isSpecialist,
    specialty: isSpecialist ? user.division : null,
    registrationNo: user.registrationNo ?? '',
    registrationExpiry: user.registrationExpiry ?? getRegistrationYearForDate(today).endDate,
    hasFirstRegistrationDate: Boolean(user.firstRegistrationDate),
    firstRegistrationDate: user.firstRegistrationDate,
  };
}

/** Returns the body of `PUT /me` for the form's `values`. */
export function toProfile(values) {
  return {
    fullName: fullNameSchema.validate(values.fullName).value,
    profession: DEFAULT_PROFESSION,
    division: values.isSpecialist ? values.specialty : GENERAL_DIVISION,
    registrationNo: normalizeRegistrationNo(values.registrationNo),
    registrationExpiry: values.registrationExpiry,
    firstRegistrationDate: values.hasFirstRegistrationDate ? values.firstRegistrationDate : null,
  };
}
