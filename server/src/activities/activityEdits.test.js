import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {setUpTestContext, TEST_START_TIME} from '../../test/testContext.js';
import {
  buildActivity,
  createTestActivity,
  createTestEvidence,
  createVerifiedTestActivity,
  getTimestamp,
} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {MINUTE_MS} from '../clock.js';

const context = setUpTestContext();
let client;
let user;

beforeEach(async () => {
  ({client, user} = await createTestUser(context));
});

function putActivity(activity, changes) {
  return client.put(`/activities/${activity.id}`, {...activity, updatedAt: getTimestamp(1), ...changes});
}

describe('conflicting edits', () => {
  it.each([
    ['a later edit wins', -59, 'Edited'],
    ['a tie keeps the stored version', -60, 'Stored'],
    ['an earlier edit loses', -61, 'Stored'],
  ])('%s', async (_name, minuteCount, expectedTitle) => {
    const activity = await createTestActivity(client, {title: 'Stored', updatedAt: getTimestamp(-60)});

    const {body} = await putActivity(activity, {title: 'Edited', updatedAt: getTimestamp(minuteCount)});

    expect(body.title).toBe(expectedTitle);
  });

  it('keeps the latest of several concurrent edits', async () => {
    const activity = await createTestActivity(client);

    await Promise.all([3, 5, 1, 4].map(hours => putActivity(activity, {hours, updatedAt: getTimestamp(hours - 10)})));

    expect((await client.get(`/activities/${activity.id}`)).body.hours).toBe(5);
  });

  it('applies a POST of an existing id as an edit', async () => {
    const {id} = await createTestActivity(client);

    const {body} = await client.post('/activities', buildActivity({id, hours: 3, updatedAt: getTimestamp(-1)}));

    expect(body.hours).toBe(3);
  });

  it('keeps an optional field that the edit omits', async () => {
    const activity = await createTestActivity(client, {notes: 'Bring loupes'});

    expect((await putActivity(activity, {notes: undefined})).body.notes).toBe('Bring loupes');
  });
});

describe('a phone whose clock is ahead', () => {
  it("has its updatedAt clamped to the server's clock", async () => {
    const activity = await createTestActivity(client, {updatedAt: '2099-01-01T00:00:00Z'});

    expect(activity.updatedAt).toBe(TEST_START_TIME);
  });

  it('can edit twice within one millisecond', async () => {
    const activity = await createTestActivity(client, {updatedAt: getTimestamp(5)});

    const {body} = await putActivity(activity, {hours: 3, updatedAt: getTimestamp(6)});

    expect(body).toMatchObject({hours: 3, updatedAt: '2027-01-11T01:00:00.001Z'});
  });

  it.each(['POST', 'PUT'])("does not overwrite another phone's later edit by replaying its %s", async method => {
    const input = buildActivity({title: 'Replayed', updatedAt: getTimestamp(600), mutationId: randomUUID()});
    if (method === 'PUT') {
      await createTestActivity(client, {id: input.id});
    }
    const sendInput = () => client.request(method, method === 'PUT' ? `/activities/${input.id}` : '/activities', input);
    await sendInput();
    context.clock.advanceTime(2 * MINUTE_MS);
    await putActivity(input, {title: 'Other phone', mutationId: randomUUID()});

    expect((await sendInput()).body.title).toBe('Other phone');
  });
});

describe('a verified activity', () => {
  let activity;

  beforeEach(async () => {
    activity = await createVerifiedTestActivity(context, user);
  });

  it('stays verified when its notes change', async () => {
    const {body} = await putActivity(activity, {notes: 'Glide path first'});

    expect(body).toMatchObject({verified: true, notes: 'Glide path first'});
  });

  it.each([{hours: 7}, {category: 'non_clinical'}])('is no longer verified after the change %o', async changes => {
    expect((await putActivity(activity, changes)).body).toMatchObject({...changes, verified: false, source: 'qr'});
  });

  it('is not verified again when the signed hours are restored', async () => {
    await putActivity(activity, {hours: 7});

    expect((await putActivity(activity, {hours: 6.5})).body).toMatchObject({hours: 6.5, verified: false});
  });

  it.each([{title: 'Implants'}, {providerName: 'Other'}, {startDate: '2026-12-03'}, {endDate: '2026-12-05'}])(
    'refuses the change %o',
    async changes => {
      const {status, body} = await putActivity(activity, changes);

      expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(changes)]);
    },
  );

  it('refuses a repeat of a refused edit too', async () => {
    const changes = {title: 'Implants', mutationId: randomUUID()};
    await putActivity(activity, changes);

    expect((await putActivity(activity, changes)).status).toBe(422);
  });

  it('accepts a new title in the edit that clears verified', async () => {
    expect((await putActivity(activity, {title: 'Implants', hours: 1})).body.title).toBe('Implants');
  });

  it('stays linked to its course', async () => {
    expect((await putActivity(activity, {courseId: null})).body.courseId).toBe(activity.courseId);
  });
});

describe('saveVerifiedActivity', () => {
  it('keeps the notes and evidence of the manual activity that it replaces', async () => {
    const {id} = await createTestActivity(client, {notes: 'Bring loupes'});
    const evidence = await createTestEvidence(client, {id});
    const manualActivity = await context.repositories.activities.findActivity(user.id, id);

    await createVerifiedTestActivity(context, user, manualActivity);

    expect((await client.get('/activities')).body.items).toMatchObject([
      {id, verified: true, hours: 6.5, notes: 'Bring loupes', evidence: [evidence]},
    ]);
  });
});
