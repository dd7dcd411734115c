import {randomUUID} from 'node:crypto';
import {LIMITS} from 'cpd-rules';
import {beforeEach, describe, expect, it} from 'vitest';
import {setUpTestContext} from '../../test/testContext.js';
import {buildActivity, createTestActivity, insertActivityCopies} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();
let client;

beforeEach(async () => {
  ({client} = await createTestUser(context));
});

async function listActivities() {
  return (await client.get('/activities')).body.items;
}

describe('POST /activities', () => {
  it('stores a manual, unverified activity', async () => {
    const input = buildActivity({title: 'Nguyễn’s 歯科 "course" <b>', notes: "'; drop table users; --", hours: 1.25});

    await client.post('/activities', input);

    expect(await listActivities()).toMatchObject([{...input, source: 'manual', verified: false, evidence: []}]);
  });

  it('ignores the fields that only the server sets', async () => {
    const serverFields = {source: 'qr', verified: true, scanCodeId: 'EVT-1', providerId: randomUUID()};

    const activity = await createTestActivity(client, serverFields);

    expect(activity).toMatchObject({source: 'manual', verified: false, scanCodeId: null, providerId: null});
  });

  it('stores one activity when the same request arrives several times at once', async () => {
    const input = buildActivity();

    const responses = await Promise.all([1, 2, 3, 4].map(() => client.post('/activities', input)));

    expect(responses.map(response => response.status)).toEqual([201, 201, 201, 201]);
    expect(await listActivities()).toHaveLength(1);
  });

  it("leaves another user's activity with the same id unchanged", async () => {
    const activity = await createTestActivity(client);
    const otherUser = await createTestUser(context);

    await createTestActivity(otherUser.client, {id: activity.id, title: 'Other', updatedAt: context.clock.now()});

    expect(await listActivities()).toEqual([activity]);
  });

  it('accepts a date that is already today at UTC+14', async () => {
    context.clock.setTime('2027-01-10T10:00:00Z');

    const response = await client.post('/activities', buildActivity({startDate: '2027-01-11', endDate: '2027-01-11'}));

    expect(response.status).toBe(201);
  });

  it.each([
    ['title', {title: '   '}],
    ['title', {title: 'x'.repeat(LIMITS.titleLength + 1)}],
    ['providerName', {providerName: 'x'.repeat(LIMITS.providerNameLength + 1)}],
    ['notes', {notes: 'x'.repeat(LIMITS.longTextLength + 1)}],
    ['notes', {notes: 'a\0b'}],
    ['category', {category: undefined}],
    ['startDate', {startDate: '2026-02-30'}],
    ['startDate', {startDate: '2016-11-30'}],
    ['endDate', {endDate: '2026-11-17'}],
    ['endDate', {endDate: '2027-01-12'}],
    ['hours', {hours: 0}],
    ['hours', {hours: 1.3}],
    ['hours', {hours: 24.25}],
    ['hours', {hours: '2'}],
    ['updatedAt', {updatedAt: 'yesterday'}],
    ['id', {id: '1'}],
  ])('names only %s in the refusal of invalid input %#', async (expectedField, overrides) => {
    const {status, body} = await client.post('/activities', buildActivity(overrides));

    expect([status, Object.keys(body.fields)]).toEqual([422, [expectedField]]);
  });

  it('admits exactly one of several concurrent activities at the limit', async () => {
    await insertActivityCopies(context, await createTestActivity(client), LIMITS.activitiesPerUser - 2);

    const responses = await Promise.all([1, 2, 3].map(() => client.post('/activities', buildActivity())));

    const errors = responses.map(response => response.body.error).filter(Boolean);
    expect(errors).toEqual(['activity_limit_reached', 'activity_limit_reached']);
  });
});

describe('GET /activities', () => {
  it('lists the newest first', async () => {
    for (const date of ['2026-03-01', '2026-12-01', '2024-06-01']) {
      await createTestActivity(client, {startDate: date, endDate: date});
    }

    const activities = await listActivities();

    expect(activities.map(activity => activity.endDate)).toEqual(['2026-12-01', '2026-03-01', '2024-06-01']);
  });

  it('pages through activities that share a date without a gap or a repeat', async () => {
    await insertActivityCopies(context, await createTestActivity(client), 3);

    const firstPage = (await client.get('/activities?limit=2')).body;
    const lastPage = (await client.get(`/activities?limit=2&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...lastPage.items]).toEqual(await listActivities());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['cursor=2026-02-30_x', 'limit=0', 'limit=501'])('refuses %s', async query => {
    expect((await client.get(`/activities?${query}`)).status).toBe(422);
  });

  it("omits other users' activities", async () => {
    await createTestActivity((await createTestUser(context)).client);

    expect(await listActivities()).toEqual([]);
  });
});

describe('DELETE /activities/{id}', () => {
  it('removes the activity', async () => {
    const activity = await createTestActivity(client);

    await client.delete(`/activities/${activity.id}`);

    expect(await listActivities()).toEqual([]);
  });

  it('succeeds when repeated', async () => {
    const activity = await createTestActivity(client);
    await client.delete(`/activities/${activity.id}`);

    expect((await client.delete(`/activities/${activity.id}`)).status).toBe(204);
  });

  it.each([
    ['POST', () => '/activities'],
    ['PUT', id => `/activities/${id}`],
  ])('is final against a later %s', async (method, getPath) => {
    const {id} = await createTestActivity(client);
    await client.delete(`/activities/${id}`);

    const response = await client.request(method, getPath(id), buildActivity({id, updatedAt: context.clock.now()}));

    expect(response).toMatchObject({status: 410, body: {error: 'activity_deleted'}});
  });
});
