import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {beforeEach, describe, expect, it} from 'vitest';
import {createTestContext, setUpTestContext} from '../../test/testContext.js';
import {createTestActivity, createTestEvidence, getTimestamp, insertActivityCopies} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {pullChanges, SYNC_PAGE_SIZE} from './syncService.js';

const context = setUpTestContext();
let client;
let user;

beforeEach(async () => {
  ({client, user} = await createTestUser(context));
});

async function pullPage(cursor = 0) {
  return (await client.get(`/sync?cursor=${cursor}`)).body;
}

async function pullAllPages(cursor = 0) {
  const page = await pullPage(cursor);
  return page.hasMore ? [page, ...(await pullAllPages(page.cursor))] : [page];
}

function listActivityIds(pages) {
  return pages.flatMap(page => page.activities.map(activity => activity.id));
}

describe('GET /sync', () => {
  it("sends the user and only that user's activities on the first pull", async () => {
    const activity = await createTestActivity(client);
    await createTestActivity((await createTestUser(context)).client);

    expect(await pullPage()).toMatchObject({hasMore: false, user: {id: user.id}, activities: [activity]});
  });

  it('sends no records when nothing changed', async () => {
    await createTestActivity(client);
    await client.put('/cv-profile', {summary: 'General dentist'});
    const {cursor} = await pullPage();

    const expectedPage = {cursor, hasMore: false, activities: [], deletedActivityIds: [], cvProfile: null};
    expect(await pullPage(cursor)).toMatchObject(expectedPage);
  });

  it('sends only the activity that changed', async () => {
    const activity = await createTestActivity(client);
    await createTestActivity(client);
    const {cursor} = await pullPage();

    await client.put(`/activities/${activity.id}`, {...activity, hours: 3, updatedAt: getTimestamp(0)});

    expect((await pullPage(cursor)).activities).toMatchObject([{id: activity.id, hours: 3}]);
  });

  it('sends a deletion as an id', async () => {
    const activity = await createTestActivity(client);
    const {cursor} = await pullPage();

    await client.delete(`/activities/${activity.id}`);

    expect(await pullPage(cursor)).toMatchObject({activities: [], deletedActivityIds: [activity.id]});
  });

  it('sends new evidence with the unchanged updatedAt of its activity', async () => {
    const activity = await createTestActivity(client);
    const {cursor} = await pullPage();

    const evidence = await createTestEvidence(client, activity);

    expect((await pullPage(cursor)).activities).toEqual([{...activity, evidence: [evidence]}]);
  });

  it('sends an activity whose evidence was deleted', async () => {
    const activity = await createTestActivity(client);
    const evidence = await createTestEvidence(client, activity);
    const {cursor} = await pullPage();

    await client.delete(`/evidence/${evidence.id}`);

    expect((await pullPage(cursor)).activities).toEqual([activity]);
  });

  it('sends changed reminders without the unchanged CV profile', async () => {
    await client.put('/cv-profile', {summary: 'General dentist'});
    const {cursor} = await pullPage();
    const settings = {...DEFAULT_REMINDER_SETTINGS, cycleEndEnabled: false};

    await client.put('/reminders', {settings});

    expect(await pullPage(cursor)).toMatchObject({cvProfile: null, reminders: {settings, items: []}});
  });

  it('sends the CV profile when a selected activity starts to qualify', async () => {
    const activity = await createTestActivity(client);
    await client.put('/cv-profile', {includedActivityIds: [activity.id]});
    const {cursor} = await pullPage();

    await createTestEvidence(client, activity);

    expect((await pullPage(cursor)).cvProfile.includedActivityIds).toEqual([activity.id]);
  });

  it('sends each change of a long log in exactly one page', async () => {
    const activity = await createTestActivity(client);
    await insertActivityCopies(context, activity, SYNC_PAGE_SIZE + 50);
    await client.delete(`/activities/${activity.id}`);
    await insertActivityCopies(context, await createTestActivity(client), SYNC_PAGE_SIZE);

    const pages = await pullAllPages();

    expect(pages.map(page => [page.activities.length, page.deletedActivityIds.length])).toEqual([
      [SYNC_PAGE_SIZE, 0],
      [SYNC_PAGE_SIZE - 1, 1],
      [52, 0],
    ]);
    expect(new Set(listActivityIds(pages)).size).toBe(2 * SYNC_PAGE_SIZE + 51);
  });

  it('skips no write that is concurrent with a pull', async () => {
    let isWriting = true;
    const writes = Promise.all(Array.from({length: 30}, () => createTestActivity(client))).finally(() => {
      isWriting = false;
    });
    const pages = [await pullPage()];
    while (isWriting) {
      pages.push(await pullPage(pages.at(-1).cursor));
    }
    pages.push(await pullPage(pages.at(-1).cursor));

    expect(listActivityIds(pages).sort()).toEqual((await writes).map(activity => activity.id).sort());
  });

  it('defers a write that commits after authentication to the next pull', async () => {
    const earlierActivity = await createTestActivity(client);
    const authenticatedUser = await context.repositories.users.findUserByEmail(user.email);
    const laterActivity = await createTestActivity(client);

    const page = await pullChanges(context.dependencies, authenticatedUser, 0);

    expect(listActivityIds([page, await pullPage(page.cursor)])).toEqual([earlierActivity.id, laterActivity.id]);
  });

  it('has more to send when an unsent activity changes after authentication', async () => {
    const activity = await createTestActivity(client);
    const authenticatedUser = await context.repositories.users.findUserByEmail(user.email);
    await client.put(`/activities/${activity.id}`, {...activity, hours: 3, updatedAt: getTimestamp(0)});

    const page = await pullChanges(context.dependencies, authenticatedUser, 0);

    expect(page).toMatchObject({activities: [], hasMore: true});
  });

  it('sends everything, with the real cursor, to a client that is ahead of the server', async () => {
    const activity = await createTestActivity(client);

    expect(await pullPage(99)).toMatchObject({cursor: 1, activities: [activity]});
  });

  it.each(['-1', '1.5', 'abc', '1e30'])('refuses the cursor %s', async cursor => {
    expect((await client.get(`/sync?cursor=${cursor}`)).status).toBe(422);
  });
});

describe('the epoch', () => {
  it('stays the same across writes', async () => {
    const {epoch} = await pullPage();

    await createTestActivity(client);

    expect((await pullPage()).epoch).toBe(epoch);
  });

  it('differs in a copy of the database', async () => {
    const copy = await createTestContext();
    const copyEpoch = await copy.repositories.sync.getEpoch();
    await copy.close();

    expect((await pullPage()).epoch).not.toBe(copyEpoch);
  });
});
