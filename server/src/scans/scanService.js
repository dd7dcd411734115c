import {isActivityForCourse} from 'cpd-rules';
import {saveVerifiedActivity} from '../activities/activityService.js';
import {markBookingAttended} from '../bookings/bookingService.js';
import {addLocalSchedule} from '../courses/courseService.js';
import {ApiError} from '../http/ApiError.js';
import {runUserTransaction} from '../users/userTransaction.js';
import {verifyQrSignature} from './qrSignature.js';
import {evaluateScan} from './scanRules.js';
import {recognisedPayloadSchema} from './scanSchemas.js';

function createNotRecognisedError() {
  return new ApiError(422, 'not_recognised');
}

/** Takes no lock on the course, so a whole audience can scan its code at once. */
async function getSignedCourse({repositories, config}, payload) {
  const isSigned =
    recognisedPayloadSchema.safeParse(payload).success && verifyQrSignature(payload, config.qrSigningSecret);
  const course = isSigned && (await repositories.courses.findCourse(payload.courseId));
  if (!course) {
    throw createNotRecognisedError();
  }
  return addLocalSchedule(course);
}

async function evaluateUserScan({repositories, clock}, userId, payload, course) {
  const scans = await repositories.scans.listScans(userId, course.id);
  const result = evaluateScan({payload, course, scans, now: clock.now()});
  if (result.status === 'not_recognised') {
    throw createNotRecognisedError();
  }
  return result;
}

async function listManualActivities({repositories}, userId, course) {
  const {id: courseId, startDate, endDate} = course;
  const activities = await repositories.activities.listActivitiesForCourse(userId, {courseId, startDate, endDate});
  return activities.filter(activity => activity.source === 'manual' && isActivityForCourse(activity, course));
}

export async function previewScan(dependencies, userId, payload) {
  const course = await getSignedCourse(dependencies, payload);
  const result = await evaluateUserScan(dependencies, userId, payload, course);
  if (result.status === 'already_logged') {
    return result;
  }
  const [manualActivity = null] = await listManualActivities(dependencies, userId, course);
  return {status: 'valid', ...result.signedFields, manualActivity};
}

/** When `replaceActivityId` is no longer a manual entry for the course, the scan is saved as a new activity. */
export async function saveScan(dependencies, userId, {lat, lng, replaceActivityId, ...payload}) {
  const course = await getSignedCourse(dependencies, payload);
  return runUserTransaction(dependencies, userId, async (transaction, user) => {
    const result = await evaluateUserScan(transaction, userId, payload, course);
    if (result.status === 'already_logged') {
      return result;
    }
    const manualActivities = replaceActivityId ? await listManualActivities(transaction, userId, course) : [];
    const replacedActivity = manualActivities.find(activity => activity.id === replaceActivityId);
    const position = typeof lat === 'number' && typeof lng === 'number' && {scanLat: lat, scanLng: lng};
    const activity = await saveVerifiedActivity(
      transaction,
      user,
      {...result.signedFields, ...position},
      replacedActivity,
    );

    const scan = {userId, activityId: activity.id, courseId: course.id, code: payload.code, signedHours: payload.hours};
    await transaction.repositories.scans.insertScan(scan);
    await markBookingAttended(transaction.repositories, userId, course.id);
    return {status: 'logged', ...activity};
  });
}
