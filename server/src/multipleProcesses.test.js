import {randomUUID} from 'node:crypto';
import {LIMITS} from 'cpd-rules';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {buildPdf} from '../test/fixtures/files.js';
import {countJobs} from '../test/jobQueue.js';
import {createTestBucket, S3_TEST_ENDPOINT} from '../test/s3Bucket.js';
import {POLL_OPTIONS, setUpServerProcesses} from '../test/serverProcess.js';
import {setUpTestContext} from '../test/testContext.js';
import {createTestCourse, getCourseTimes} from '../test/testCourse.js';
import {buildActivity, createTestActivity, createTestEvidence, uploadEvidence} from '../test/testLogbook.js';
import {createTestUser, generateEmail} from '../test/testUser.js';
import {RATE_LIMITS} from './auth/rateLimits.js';
import {SEND_LINK_TASK} from './links/linkDelivery.js';
import {signQrPayload} from './scans/qrSignature.js';

const context = setUpTestContext(S3_TEST_ENDPOINT ? {config: {storage: await createTestBucket()}} : {});
const {smtpServer, startSharedServer} = await setUpServerProcesses(context);
let servers;

beforeAll(async () => {
  servers = await Promise.all([startSharedServer(), startSharedServer()]);
});
afterAll(() => Promise.all(servers.map(server => server.sendSignal('SIGKILL'))));

/** Returns one client for each server, with the same tokens. */
function createClients(tokens) {
  return servers.map(server => server.createClient(tokens));
}

/** Sends `requestCount` requests at once, alternating between the servers. */
function sendToBoth(tokens, requestCount, sendRequest) {
  const clients = createClients(tokens);
  return Promise.all(Array.from({length: requestCount}, (_, index) => sendRequest(clients[index % 2], index)));
}

function countStatus(responses, status) {
  return responses.filter(response => response.status === status).length;
}

describe('two server processes on one database and one storage', () => {
  it('accept each other’s tokens', async () => {
    const {refreshToken} = await createTestUser(context);

    const {body: tokens} = await servers[0].createClient().post('/auth/refresh', {refreshToken});

    expect((await servers[1].createClient(tokens).get('/me')).status).toBe(200);
  });

  it('refuse a token that the other has revoked', async () => {
    const session = await createTestUser(context);
    const [firstClient, secondClient] = createClients(session);
    await secondClient.get('/me');

    await firstClient.post('/auth/logout', {refreshToken: session.refreshToken});

    expect((await secondClient.get('/me')).status).toBe(401);
  });

  it('count towards one rate limit', async () => {
    const {points} = RATE_LIMITS.passwordsPerEmail;
    const credentials = {email: generateEmail(), password: 'wrong password'};

    const responses = await sendToBoth({}, points + 4, client => client.post('/auth/login', credentials));

    expect(countStatus(responses, 429)).toBe(4);
  });

  it('send each email once', async () => {
    const emails = Array.from({length: 12}, generateEmail);

    await sendToBoth({}, emails.length, (client, index) => client.post('/auth/magic-link', {email: emails[index]}));

    await expect.poll(() => countJobs(context, SEND_LINK_TASK), POLL_OPTIONS).toBe(0);
    expect(smtpServer.listRecipients().sort()).toEqual(emails.sort());
  });

  it('store an activity once when both receive it', async () => {
    const session = await createTestUser(context);
    const activity = buildActivity({mutationId: randomUUID()});

    await sendToBoth(session, 10, client => client.post('/activities', activity));

    expect((await session.client.get('/sync')).body).toMatchObject({cursor: 1, activities: [{id: activity.id}]});
  });

  it('report one epoch', async () => {
    const [first, second] = await sendToBoth(await createTestUser(context), 2, client => client.get('/sync'));

    expect(first.body.epoch).toBe(second.body.epoch);
  });

  it('continue each other’s sync cursor, skipping and repeating no change', async () => {
    const session = await createTestUser(context);
    const clients = createClients(session);
    const pulledIds = [];
    let cursor = 0;

    const activityCount = 20;
    const writes = sendToBoth(session, activityCount, client => createTestActivity(client));
    for (let pullIndex = 0; cursor < activityCount; pullIndex += 1) {
      const {body: page} = await clients[pullIndex % 2].get(`/sync?cursor=${cursor}`);
      pulledIds.push(...page.activities.map(activity => activity.id));
      cursor = page.cursor;
    }

    expect(pulledIds.sort()).toEqual((await writes).map(activity => activity.id).sort());
  });

  it('book no more seats than the course has', async () => {
    const course = await createTestCourse(context, {capacity: 5});
    const sessions = await Promise.all(Array.from({length: 20}, () => createTestUser(context)));

    const responses = await Promise.all(
      sessions.map((session, index) => servers[index % 2].createClient(session).post(`/courses/${course.id}/bookings`)),
    );

    expect([countStatus(responses, 201), countStatus(responses, 409)]).toEqual([5, 15]);
  });

  it('log a scanned code once', async () => {
    const session = await createTestUser(context);
    const {id: courseId, hours, category} = await createTestCourse(context, getCourseTimes(context, -1, 6));
    const payload = signQrPayload({code: 'EVT-8F3K2', courseId, hours, category}, context.config.qrSigningSecret);

    const responses = await sendToBoth(session, 10, client => client.post('/scans', payload));

    expect(responses.map(({body}) => body.status).sort()).toEqual([...Array(9).fill('already_logged'), 'logged']);
  });

  it('serve each other’s files', async () => {
    const [firstClient, secondClient] = createClients(await createTestUser(context));
    const bytes = await buildPdf();

    const {id} = await createTestEvidence(firstClient, await createTestActivity(firstClient), {bytes});

    expect((await secondClient.get(`/evidence/${id}`)).body).toEqual(bytes);
  });

  it('share the limit of files per activity', async () => {
    const session = await createTestUser(context);
    const activity = await createTestActivity(session.client);

    await sendToBoth(session, LIMITS.evidenceFilesPerActivity + 4, client => uploadEvidence(client, activity));

    const {body} = await session.client.get(`/activities/${activity.id}`);
    expect(body.evidence).toHaveLength(LIMITS.evidenceFilesPerActivity);
  });
});
