import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {beforeEach, describe, expect, it} from 'vitest';
import {setUpTestContext, TEST_START_TIME} from '../../test/testContext.js';
import {getTimestamp} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();
let client;

beforeEach(async () => {
  ({client} = await createTestUser(context));
});

const buildSettings = shortfallLeadDays => ({settings: {...DEFAULT_REMINDER_SETTINGS, shortfallLeadDays}});

describe.each([
  ['/me', {fullName: 'Dr First'}, {fullName: 'Dr Second'}],
  ['/cv-profile', {summary: 'First'}, {summary: 'Second'}],
  ['/reminders', buildSettings([90]), buildSettings([30])],
])('editedAt of %s', (path, firstFields, secondFields) => {
  const putDocument = async changes => (await client.put(path, changes)).body;
  const getDocument = async () => (await client.get(path)).body;

  it('is null before the first edit', async () => {
    expect((await getDocument()).editedAt).toBeNull();
  });

  it('is the time of the last edit', async () => {
    await putDocument(firstFields);

    expect((await getDocument()).editedAt).toBe(TEST_START_TIME);
  });

  it('increases with an edit when the clock has gone back', async () => {
    await putDocument(firstFields);
    context.clock.setTime(getTimestamp(-1));

    const {editedAt} = await putDocument(secondFields);

    expect(Date.parse(editedAt)).toBe(Date.parse(TEST_START_TIME) + 1);
  });

  it('is kept by a request that changes nothing', async () => {
    await putDocument(firstFields);
    context.clock.setTime(getTimestamp(1));

    expect((await putDocument(firstFields)).editedAt).toBe(TEST_START_TIME);
  });

  it('lets a resent later version replace the stored one', async () => {
    await putDocument(firstFields);
    context.clock.setTime(getTimestamp(2));

    await putDocument({...secondFields, editedAt: getTimestamp(1)});

    expect(await getDocument()).toMatchObject({...secondFields, editedAt: getTimestamp(1)});
  });

  it('keeps the stored version from a resent earlier one', async () => {
    await putDocument(firstFields);

    await putDocument({...secondFields, editedAt: getTimestamp(-1)});

    expect(await getDocument()).toMatchObject({...firstFields, editedAt: TEST_START_TIME});
  });
});

it('a new list of reminders is not an edit of their settings', async () => {
  const item = {key: 'cycle_end:2028-11-30', kind: 'cycle_end', fireAt: TEST_START_TIME, sent: false};

  expect((await client.put('/reminders', {items: [item]})).body.editedAt).toBeNull();
});
