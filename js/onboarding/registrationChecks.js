import {
  DEFAULT_PROFESSION,
  getRegistrationYearForDate,
  getYear,
  normalizeRegistrationNo,
  PROFESSION_STANDARDS,
  REGISTRATION_NO_PATTERN,
} from 'cpd-rules';
import {profileStrings} from '../strings/onboarding';

const {registrationPrefix} = PROFESSION_STANDARDS[DEFAULT_PROFESSION];
const PREFIX_LENGTH = 3;
const DIGIT_COUNT = 10;
const strings = profileStrings.registrationNo;

/** Returns the message that names why `text` is not a registration number, or null when it is one. */
export function getRegistrationNoError(text) {
  const registrationNo = normalizeRegistrationNo(text);
  const digits = registrationNo.slice(PREFIX_LENGTH);
  if (REGISTRATION_NO_PATTERN.test(registrationNo)) {
    return null;
  }
  if (registrationNo === '') {
    return strings.required;
  }
  if (!/^[A-Z]{3}/.test(registrationNo)) {
    return strings.prefix(registrationPrefix);
  }
  return /\D/.test(digits) ? strings.digitsOnly : strings.digitCount(digits.length);
}

/** Returns the `{hint, hintTone}` for `text` while the user is still typing it. */
export function getRegistrationNoHint(text) {
  const registrationNo = normalizeRegistrationNo(text);
  const remainingDigitCount = PREFIX_LENGTH + DIGIT_COUNT - registrationNo.length;
  if (/^[A-Z]{0,3}$/.test(registrationNo)) {
    return {hint: strings.format};
  }
  if (/^[A-Z]{3}\d+$/.test(registrationNo) && remainingDigitCount > 0) {
    return {hint: strings.remainingDigits(remainingDigitCount)};
  }
  const error = getRegistrationNoError(text);
  if (error) {
    return {hint: error, hintTone: 'warning'};
  }
  return registrationNo.startsWith(registrationPrefix)
    ? {hint: strings.format}
    : {hint: strings.unusualPrefix(registrationPrefix), hintTone: 'warning'};
}

/** Renewal opens in spring, so from then on the 30 November of the following year is a usual expiry as well. */
function listUsualExpiryDates(today) {
  const nextExpiry = getRegistrationYearForDate(today).endDate;
  const year = getYear(nextExpiry);
  return today >= `${year}-09-01` ? [nextExpiry, `${year + 1}${nextExpiry.slice(4)}`] : [nextExpiry];
}

/** Returns a hint for a past or unusual `expiry`, or null. Neither blocks the form. */
export function getExpiryHint(expiry, today) {
  if (expiry < today) {
    return profileStrings.expiry.past;
  }
  return listUsualExpiryDates(today).includes(expiry) ? null : profileStrings.expiry.unusual;
}
