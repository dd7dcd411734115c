const {randomUUID} = require('node:crypto');
const {createBookedCourse, createCourse, openCourse} = require('../support/courses');
const {expect, getDate, test} = require('./fixtures');

const ACTIVITIES = [
  {title: 'Restorative dentistry conference', hours: 27.5, startDate: getDate(-4), endDate: getDate(-1)},
];
const failWith503 = route => route.fulfill({status: 503, json: {error: 'service_unavailable'}});

test('course list', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser()});
  await page.getByRole('tab', {name: 'Courses'}).click();
  await expect(page.getByText('Antibiotic prescribing')).toBeVisible();
  await capture('list');
  await capture('list-end', {scrollTo: page.getByText('$2,400')});

  await phone.goOffline();
  await capture('list-offline', {scrollTo: page.getByText('You’re offline. Last updated')});

  await phone.goOnline();
  await page.getByRole('checkbox', {name: 'Online'}).click();
  await page.getByRole('searchbox').fill('implants');
  await expect(page.getByText('No matching courses')).toBeVisible();
  await capture('list-no-results');
});

test('course list without results', async ({page, phone, api, capture}) => {
  const requestedRoute = new Promise(resolve => page.route('**/api/courses', resolve, {times: 1}));
  await phone.openApp({user: await api.createUser()});
  await page.getByRole('tab', {name: 'Courses'}).click();
  await capture('list-loading');

  await failWith503(await requestedRoute);
  await expect(page.getByText('Couldn’t load courses')).toBeVisible();
  await capture('list-error');

  await page.route('**/api/courses', route => route.fulfill({json: {items: [], nextCursor: null}}));
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('No upcoming courses')).toBeVisible();
  await capture('list-empty');
});

test('course detail', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser({activities: ACTIVITIES}), permissions: {notifications: 'granted'}});
  await openCourse(page, 'Surgical extractions');
  await capture('detail');

  await page.getByRole('button', {name: 'Book', exact: true}).click();
  await expect(page.getByText('You’re booked.')).toBeVisible();
  await capture('detail-booked');

  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await capture('detail-cancel');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByText('Booking cancelled.')).toBeVisible();
});

for (const [name, title] of [
  ['detail-full', 'Handling patient complaints'],
  ['detail-online', 'Antibiotic prescribing'],
  ['detail-multi-day', 'Implant planning'],
]) {
  test(name, async ({page, phone, api, capture}) => {
    await phone.openApp({user: await api.createUser()});
    await openCourse(page, title);
    await capture(name);
  });
}

test('withdrawn course', async ({page, phone, api, capture}) => {
  const {id, title} = await createCourse(api, {title: 'Laser dentistry', offsetHours: [2400, 2408]});
  await phone.openApp({user: await api.createUser()});
  await page.route(`**/api/courses/${id}`, route => route.fulfill({status: 404, json: {error: 'not_found'}}));
  await openCourse(page, title);
  await expect(page.getByText('No longer offered')).toBeVisible();
  await capture('detail-withdrawn');
  await createCourse(api, {id, published: false});
});

test('a course that is not on the phone', async ({page, phone, api, capture}) => {
  const courseId = randomUUID();
  const requestedRoute = new Promise(resolve => page.route(`**/api/courses/${courseId}`, resolve, {times: 1}));
  await phone.openApp({user: await api.createUser()});
  await phone.restartApp({notification: {data: {kind: 'course_start', courseId}}});
  const route = await requestedRoute;
  await capture('detail-loading');

  await page.route(`**/api/courses/${courseId}`, failWith503);
  await failWith503(route);
  await expect(page.getByText('Couldn’t load this course')).toBeVisible();
  await capture('detail-error');
});

test('bookings', async ({page, phone, api, capture}) => {
  const user = await api.createUser({activities: ACTIVITIES});
  const {items: courses} = await api.request('GET', '/courses?search=posterior', {user});
  await api.request('POST', `/courses/${courses[0].id}/bookings`, {user});
  await createBookedCourse(api, user, {title: 'Clear aligner planning', offsetHours: [-1, 1], hours: 2});
  await createBookedCourse(api, user, {title: 'Sleep apnoea appliances', offsetHours: [-72, -71], hours: 1});
  await createBookedCourse(api, user, {title: 'Laser dentistry', offsetHours: [960, 961], published: false});
  await phone.openApp({user, permissions: {notifications: 'granted'}});
  await capture('ended-booking-prompt', {scrollTo: page.getByRole('button', {name: 'Log hours'})});

  await page.getByRole('tab', {name: 'Courses'}).click();
  await page.getByRole('button', {name: 'My bookings'}).click();
  await capture('bookings');
  await capture('bookings-past', {scrollTo: page.getByRole('button', {name: 'Log hours'})});

  await phone.goOffline();
  await capture('bookings-offline', {scrollTo: page.getByText('You’re offline. Last updated').last()});
});

test('bookings without results', async ({page, phone, api, capture}) => {
  const heldRoutes = [];
  await page.route('**/api/bookings', route => heldRoutes.push(route));
  await phone.openApp({user: await api.createUser()});
  await page.getByRole('tab', {name: 'Courses'}).click();
  await page.getByRole('button', {name: 'My bookings'}).click();
  await capture('bookings-loading');

  await page.route('**/api/bookings', failWith503);
  await Promise.allSettled(heldRoutes.map(failWith503));
  await expect(page.getByText('Couldn’t load your bookings')).toBeVisible();
  await capture('bookings-error');

  await page.unroute('**/api/bookings');
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('No bookings yet')).toBeVisible();
  await capture('bookings-empty');
});
