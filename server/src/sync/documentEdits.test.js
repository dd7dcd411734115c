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

const buildSettings = shortfallLeadDays => ({...DEFAULT_REMINDER_SETTINGS, shortfallLeadDays});

describe.each([
  ['/me', 'fullName', 'Dr First', 'Dr Second'],
  ['/cv-profile', 'summary', 'First', 'Second'],
  ['/reminders', 'settings', buildSettings([90]), buildSettings([30])],
])('editTimes of %s', (path, name, firstValue, secondValue) => {
  const putValue = (value, editTime) => client.put(path, {[name]: value, editTimes: {[name]: editTime}});
  const getDocument = async () => (await client.get(path)).body;

  it('has only the fields that were edited', async () => {
    await putValue(firstValue);

    expect((await getDocument()).editTimes).toEqual({[name]: TEST_START_TIME});
  });

  it('increases with an edit when the clock has gone back', async () => {
    await putValue(firstValue);
    context.clock.setTime(getTimestamp(-1));

    const {body} = await putValue(secondValue);

    expect(Date.parse(body.editTimes[name])).toBe(Date.parse(TEST_START_TIME) + 1);
  });

  it('lets a resent later value replace the stored one', async () => {
    await putValue(firstValue);
    context.clock.setTime(getTimestamp(2));

    await putValue(secondValue, getTimestamp(1));

    expect(await getDocument()).toMatchObject({[name]: secondValue, editTimes: {[name]: getTimestamp(1)}});
  });

  it('makes the server ignore a resent earlier value', async () => {
    await putValue(firstValue);

    await putValue(secondValue, getTimestamp(-1));

    expect(await getDocument()).toMatchObject({[name]: firstValue, editTimes: {[name]: TEST_START_TIME}});
  });
});

it('a new list of reminders is not an edit of their settings', async () => {
  const item = {key: 'cycle_end:2028-11-30', kind: 'cycle_end', fireAt: TEST_START_TIME, sent: false};

  expect((await client.put('/reminders', {items: [item]})).body.editTimes).toEqual({});
});
