import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {signQrPayload} from '../src/scans/qrSignature.js';
import {enqueueEmailChangeNotice} from '../src/users/emailChangeNotice.js';
import {buildJpeg} from './fixtures/files.js';
import {createTestCourse, getCourseTimes} from './testCourse.js';
import {startTestExport} from './testExport.js';
import {buildActivity, createTestActivity, createTestEvidence, getTimestamp} from './testLogbook.js';
import {createTestUser, generateEmail} from './testUser.js';

/**
 * Creates a user who has a row in every table of user data. The deletion and route contract tests fail when a new
 * table or resource is missing here.
 * @returns `createTestUser`'s result, and `resourceIds`: a record's id for each first segment of a route's path.
 */
export async function createPopulatedUser(context, overrides) {
  const session = await createTestUser(context, overrides);
  const {client} = session;

  const activity = await createTestActivity(client);
  await client.put(`/activities/${activity.id}`, buildActivity({mutationId: activity.id, updatedAt: getTimestamp(0)}));
  const evidence = await createTestEvidence(client, activity, {bytes: await buildJpeg(), partName: 'Certificate.jpg'});
  await client.delete(`/activities/${(await createTestActivity(client)).id}`);
  const {body: evidenceExport} = await startTestExport(client, [{...activity, evidence: [evidence]}]);

  const bookedCourse = await createTestCourse(context);
  const {body: booking} = await client.post(`/courses/${bookedCourse.id}/bookings`);
  const {id: courseId, hours, category} = await createTestCourse(context, getCourseTimes(context, -1, 6));
  await client.post(
    '/scans',
    signQrPayload({code: 'EVT-8F3K2', courseId, hours, category}, context.config.qrSigningSecret),
  );

  await enqueueEmailChangeNotice(context.dependencies, session.user);
  await client.put('/cv-profile', {summary: 'General dentist'});
  await client.put('/reminders', {
    settings: DEFAULT_REMINDER_SETTINGS,
    items: [{key: 'cycle_end', kind: 'cycle_end', fireAt: getTimestamp(60), sent: false}],
  });
  await client.put('/me/email', {email: generateEmail()});
  await client.post('/auth/magic-link', {email: session.user.email});

  return {
    ...session,
    resourceIds: {
      activities: activity.id,
      evidence: evidence.id,
      courses: bookedCourse.id,
      bookings: booking.id,
      'evidence-exports': evidenceExport.id,
    },
  };
}
