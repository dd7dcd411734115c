import {CODE_VALIDITY, getCourseActivityFields, isCourseOffered, validateActivity} from 'cpd-rules';
import {HOUR_MS} from '../clock.js';
import {getZonedTime} from '../courses/zonedTime.js';

function isWithinValidityWindow(course, now) {
  const validFrom = course.startsAt.getTime() - CODE_VALIDITY.hoursBeforeStart * HOUR_MS;
  const validUntil = course.endsAt.getTime() + CODE_VALIDITY.hoursAfterEnd * HOUR_MS;
  return now >= validFrom && now <= validUntil;
}

function getSignedFields(payload, course, scanDate) {
  const limitToScanDate = date => (date < scanDate ? date : scanDate);
  return {
    ...getCourseActivityFields(course),
    providerId: course.providerId,
    scanCodeId: payload.code,
    hours: payload.hours,
    category: payload.category,
    startDate: limitToScanDate(course.startDate),
    endDate: limitToScanDate(course.endDate),
  };
}

/**
 * Decides what a correctly signed `payload` means for a user whose earlier scans of `course` are `scans`.
 * @returns {{status: 'valid', signedFields: object} | {status: 'already_logged', activityId: string} |
 *   {status: 'not_recognised'}}
 */
export function evaluateScan({payload, course, scans, now}) {
  const repeatedScan = scans.find(scan => scan.code === payload.code);
  if (repeatedScan) {
    return {status: 'already_logged', activityId: repeatedScan.activityId};
  }
  if (!isCourseOffered(course) || !isWithinValidityWindow(course, now) || payload.hours > course.hours) {
    return {status: 'not_recognised'};
  }
  const scannedHours = scans.reduce((total, scan) => total + scan.signedHours, 0);
  if (scannedHours + payload.hours > course.hours) {
    return {status: 'already_logged', activityId: scans.at(-1).activityId};
  }
  const scanDate = getZonedTime(now, course.timeZone).date;
  const signedFields = getSignedFields(payload, course, scanDate);
  const isValidActivity = validateActivity(signedFields, scanDate).length === 0;
  return isValidActivity ? {status: 'valid', signedFields} : {status: 'not_recognised'};
}
