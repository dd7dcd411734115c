import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {beforeEach, describe, expect, it} from 'vitest';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser} from '../../test/testUser.js';

const SHORTFALL = {key: 'shortfall:2028-11-30:90', kind: 'shortfall', fireAt: '2028-08-31T23:00:00.000Z', sent: false};
const CYCLE_END = {key: 'cycle_end:2028-11-30', kind: 'cycle_end', fireAt: '2028-11-30T22:00:00.000Z', sent: false};

const context = setUpTestContext();
let client;

beforeEach(async () => {
  ({client} = await createTestUser(context));
});

async function putItems(items) {
  return (await client.put('/reminders', {items})).body.items;
}

async function getReminders() {
  return (await client.get('/reminders')).body;
}

describe('/reminders', () => {
  it('has the default settings and no items for a new user', async () => {
    expect(await getReminders()).toEqual({settings: DEFAULT_REMINDER_SETTINGS, editTimes: {}, items: []});
  });

  it('keeps the items when only the settings change', async () => {
    const settings = {...DEFAULT_REMINDER_SETTINGS, shortfallLeadDays: [30, 7]};
    await putItems([CYCLE_END, SHORTFALL]);

    await client.put('/reminders', {settings});

    expect(await getReminders()).toMatchObject({settings, items: [SHORTFALL, CYCLE_END]});
  });

  it('removes an item that the new list omits', async () => {
    await putItems([SHORTFALL, CYCLE_END]);

    await putItems([CYCLE_END]);

    expect((await getReminders()).items).toMatchObject([CYCLE_END]);
  });

  it('keeps the id of a rescheduled item', async () => {
    const [{id}] = await putItems([SHORTFALL]);

    expect(await putItems([{...SHORTFALL, fireAt: CYCLE_END.fireAt}])).toMatchObject([{id, fireAt: CYCLE_END.fireAt}]);
  });

  it('keeps an item sent, even after a list that omitted it', async () => {
    await putItems([{...SHORTFALL, sent: true}]);
    await putItems([]);

    expect(await putItems([SHORTFALL])).toMatchObject([{sent: true}]);
  });

  it('gives other phones nothing to pull when the list is unchanged', async () => {
    await putItems([SHORTFALL, CYCLE_END]);
    const {cursor} = (await client.get('/sync')).body;

    await putItems([CYCLE_END, SHORTFALL]);

    expect((await client.get(`/sync?cursor=${cursor}`)).body).toMatchObject({cursor, reminders: null});
  });

  it.each([
    ['a repeated key', {items: [SHORTFALL, SHORTFALL]}],
    ['201 items', {items: Array.from({length: 201}, (_, index) => ({...SHORTFALL, key: String(index)}))}],
    ['an unknown lead time', {settings: {...DEFAULT_REMINDER_SETTINGS, shortfallLeadDays: [45]}}],
  ])('refuses %s', async (_name, body) => {
    expect((await client.put('/reminders', body)).status).toBe(422);
  });
});
