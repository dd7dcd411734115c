import {LIMITS} from 'cpd-rules';
import {beforeEach, describe, expect, it} from 'vitest';
import {setUpTestContext} from '../../test/testContext.js';
import {
  createTestActivity,
  createTestEvidence,
  createVerifiedTestActivity,
  getTimestamp,
} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();
let client;
let user;

beforeEach(async () => {
  ({client, user} = await createTestUser(context));
});

function selectActivities(activities) {
  return client.put('/cv-profile', {includedActivityIds: activities.map(activity => activity.id)});
}

async function getIncludedActivityIds() {
  return (await client.get('/cv-profile')).body.includedActivityIds;
}

describe('/cv-profile', () => {
  it('is empty for a new user', async () => {
    expect((await client.get('/cv-profile')).body).toEqual({
      summary: '',
      qualifications: [],
      includedActivityIds: [],
      editTimes: {},
    });
  });

  it('changes only the fields that are sent', async () => {
    const qualifications = ['BDSc, "Hons" {2009}', 'NULL'];
    await client.put('/cv-profile', {summary: 'First', qualifications});

    await client.put('/cv-profile', {summary: 'Second'});

    expect((await client.get('/cv-profile')).body).toMatchObject({summary: 'Second', qualifications});
  });

  it('includes only activities that are verified or have evidence', async () => {
    const verifiedActivity = await createVerifiedTestActivity(context, user);
    const evidencedActivity = await createTestActivity(client);
    await createTestEvidence(client, evidencedActivity);

    const {body} = await selectActivities([evidencedActivity, await createTestActivity(client), verifiedActivity]);

    expect(body.includedActivityIds).toEqual([evidencedActivity.id, verifiedActivity.id]);
  });

  it('drops a deleted activity', async () => {
    const activity = await createVerifiedTestActivity(context, user);
    await selectActivities([activity]);

    await client.delete(`/activities/${activity.id}`);

    expect(await getIncludedActivityIds()).toEqual([]);
  });

  it('drops an activity that is no longer verified', async () => {
    const activity = await createVerifiedTestActivity(context, user);
    await selectActivities([activity]);

    await client.put(`/activities/${activity.id}`, {...activity, hours: 1, updatedAt: getTimestamp(1)});

    expect(await getIncludedActivityIds()).toEqual([]);
  });

  it("drops another user's activity", async () => {
    const otherUser = await createTestUser(context);

    await selectActivities([await createVerifiedTestActivity(context, otherUser.user)]);

    expect(await getIncludedActivityIds()).toEqual([]);
  });

  it('refuses a summary over the limit', async () => {
    const {body} = await client.put('/cv-profile', {summary: 'x'.repeat(LIMITS.longTextLength + 1)});

    expect(body.fields).toHaveProperty('summary');
  });
});
