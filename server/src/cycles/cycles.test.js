import {describe, expect, it} from 'vitest';
import {setUpTestContext, TEST_START_TIME} from '../../test/testContext.js';
import {createTestActivity, getTimestamp} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();

async function createClient(userOverrides) {
  return (await createTestUser(context, {createdAt: TEST_START_TIME, ...userOverrides})).client;
}

async function listCycles(client) {
  return (await client.get('/cycles')).body.items;
}

describe('GET /cycles', () => {
  it('lists the current cycle with the full requirement for a new user', async () => {
    expect(await listCycles(await createClient())).toMatchObject([
      {startDate: '2025-12-01', endDate: '2028-11-30', requiredHours: 60, minClinicalPct: 80, status: 'active'},
    ]);
  });

  it('recalculates every cycle when the first registration date changes', async () => {
    const client = await createClient();
    await createTestActivity(client, {startDate: '2024-08-01', endDate: '2024-08-01'});

    await client.put('/me', {firstRegistrationDate: '2024-06-15'});

    expect((await listCycles(client)).map(cycle => cycle.requiredHours)).toEqual([60, 30]);
  });

  it('closes past cycles, including one that the user skipped', async () => {
    context.clock.setTime('2031-12-01T00:00:00Z');

    expect(await listCycles(await createClient())).toMatchObject([
      {startDate: '2031-12-01', status: 'active'},
      {startDate: '2028-12-01', status: 'closed'},
      {startDate: '2025-12-01', status: 'closed'},
    ]);
  });
});

describe("an activity's cycle", () => {
  it('is the one that holds its end date', async () => {
    const client = await createClient();

    const activity = await createTestActivity(client, {startDate: '2025-11-30', endDate: '2025-12-01'});

    expect(await listCycles(client)).toMatchObject([{id: activity.cycleId, startDate: '2025-12-01'}]);
  });

  it('becomes an earlier, closed cycle when an edit moves the end date there', async () => {
    const client = await createClient();
    const activity = await createTestActivity(client);
    const changes = {startDate: '2025-11-30', endDate: '2025-11-30', updatedAt: getTimestamp(0)};

    const {body} = await client.put(`/activities/${activity.id}`, {...activity, ...changes});

    expect((await listCycles(client))[1]).toMatchObject({id: body.cycleId, startDate: '2022-12-01', status: 'closed'});
  });
});
