const {expect, expectAccessible, test} = require('./fixtures');
const {createBookedCourse, createCourse, openCourse, searchCourses} = require('./support/courses');

test('a course of capacity 1 with one booking says Fully booked and has no Book button', async ({page, phone, api}) => {
  const {title} = await createBookedCourse(api, await api.createUser(), {title: 'Microscope mentoring', capacity: 1});
  await phone.openApp({user: await api.createUser()});

  await openCourse(page, title);

  await expect(page.getByRole('heading', {name: title})).toBeVisible();
  await expect(page.getByText('Fully booked').last()).toBeVisible();
  await expect(page.getByRole('button', {name: 'Book', exact: true})).toHaveCount(0);
  await expectAccessible(page);
});

test('booking takes a seat and cancelling frees it', async ({page, phone, api}) => {
  const {title} = await createCourse(api, {title: 'Suturing refresher', offsetHours: [48, 56], capacity: 3});
  await phone.openApp({user: await api.createUser(), permissions: {notifications: 'granted'}});
  await openCourse(page, title);

  await page.getByRole('button', {name: 'Book', exact: true}).click();
  await expect(page.getByText('2 seats left').last()).toBeVisible();
  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await page.getByRole('alertdialog').getByRole('button', {name: 'Cancel booking'}).click();

  await expect(page.getByText('2 seats left')).toHaveCount(0);
  await expect(page.getByRole('button', {name: 'Book', exact: true})).toBeVisible();
});

test('the dashboard’s prompt logs an ended booking from a prefilled entry', async ({page, phone, api}) => {
  const user = await api.createUser();
  const {id: courseId, title} = await createBookedCourse(api, user, {offsetHours: [-56, -48]});
  await phone.openApp({user});

  await page.getByRole('button', {name: 'Log hours'}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect.poll(() => api.listActivities(user)).toMatchObject([{courseId, title, hours: 6.5, verified: false}]);
  await expect(page.getByText('Did you attend')).toHaveCount(0);
});

test('a booked course is marked in the list and appears in My bookings', async ({page, phone, api}) => {
  const user = await api.createUser();
  const {title} = await createBookedCourse(api, user, {title: 'Rubber dam techniques'});
  await phone.openApp({user});

  await searchCourses(page, title);
  await expect(page.getByRole('button', {name: title})).toContainText('Booked');
  await expectAccessible(page);
  await page.getByRole('button', {name: 'My bookings'}).click();

  await expect(page.getByRole('button', {name: 'Cancel booking'})).toBeVisible();
  await expectAccessible(page);
});
