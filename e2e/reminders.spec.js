const {addDays, getCycleForDate} = require('cpd-rules');
const {expect, expectAccessible, getDate, test} = require('./fixtures');
const {pressButton} = require('./support/activityScreens');

const cycle = getCycleForDate(getDate());
const REMINDER_KEY = `shortfall:${cycle.endDate}:90`;
const permissions = {notifications: 'granted'};

function setReminderDayTime(phone, time) {
  return phone.setTime(`${addDays(cycle.endDate, -90)}T${time}+10:00`);
}

async function listScheduledIds(phone) {
  return (await phone.getState()).scheduledNotifications.map(({id}) => id);
}

test.beforeEach(({phone}) => phone.setTimeZone('Australia/Sydney'));

test('90 days before the cycle ends with 10 of 60 hours, a notification states 50 hours', async ({phone, api}) => {
  const user = await api.createUser({activities: [{hours: 10}]});
  await setReminderDayTime(phone, '08:00');
  await phone.openApp({user, permissions});
  await expect.poll(() => listScheduledIds(phone)).toContain(REMINDER_KEY);

  await setReminderDayTime(phone, '09:00');

  expect(await phone.waitForNotification()).toMatchObject({
    title: '50 hours outstanding',
    body: expect.stringContaining('ends in 90 days'),
  });
  await phone.resumeApp();
  await expect
    .poll(async () => (await api.request('GET', '/reminders', {user})).items)
    .toContainEqual(expect.objectContaining({key: REMINDER_KEY, sent: true}));
});

test('40 clinical and 20 non-clinical hours are reminded at once of 8 clinical hours', async ({phone, api}) => {
  const activities = [{hours: 20}, {hours: 20}, {hours: 20, category: 'non_clinical'}];
  await setReminderDayTime(phone, '15:00');

  await phone.openApp({user: await api.createUser({activities}), permissions});

  expect((await phone.waitForNotification()).title).toBe('8 clinical hours outstanding');
});

test('tapping a course reminder opens the course from a cold start', async ({page, phone, api}) => {
  const user = await api.createUser();
  const course = await api.request('POST', '/dev/courses', {data: {offsetHours: [48, 56], title: 'Suturing workshop'}});
  await api.request('POST', `/courses/${course.id}/bookings`, {user});
  await phone.openApp({user, permissions});
  await expect.poll(() => listScheduledIds(phone)).toContainEqual(expect.stringContaining(course.id));

  await phone.setTime(Date.parse(course.startsAt) - 24 * 3_600_000);
  await phone.restartApp({notification: await phone.waitForNotification(/Suturing workshop/)});

  await expect(page.getByRole('heading', {name: 'Suturing workshop'})).toBeVisible();
  await expect(page.getByText('About this course')).toBeVisible();
});

test('with notifications blocked, the reminder is a banner that Settings can turn off', async ({page, phone, api}) => {
  await setReminderDayTime(phone, '15:00');
  await phone.openApp({
    user: await api.createUser({activities: [{hours: 10}]}),
    permissions: {notifications: 'blocked'},
  });
  await expect(page.getByText('50 hours outstanding')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Settings');
  await expectAccessible(page);
  await page.getByRole('switch', {name: /Hours outstanding/}).click();
  await pressButton(page, 'Back');

  await expect(page.getByText('50 hours outstanding')).toBeHidden();
});
