/**
 * Publishes a course through the development server, and resolves to it with `qrText`, its signed code.
 * It is running now unless `fields.offsetHours`, its start and end in hours from now, says otherwise.
 */
function createCourse(api, fields = {}) {
  return api.request('POST', '/dev/courses', {data: fields});
}

/** Books an upcoming course for `user`, then moves it to `offsetHours`, since a started course cannot be booked. */
async function createBookedCourse(api, user, {offsetHours = [48, 56], ...fields} = {}) {
  const {id} = await createCourse(api, {offsetHours: [48, 56]});
  await api.request('POST', `/courses/${id}/bookings`, {user});
  return createCourse(api, {...fields, id, offsetHours});
}

async function searchCourses(page, searchText) {
  await page.getByRole('tab', {name: 'Courses'}).click();
  await page.getByRole('searchbox').fill(searchText);
}

async function openCourse(page, title) {
  await searchCourses(page, title);
  await page.getByRole('button', {name: title}).click();
}

module.exports = {createBookedCourse, createCourse, openCourse, searchCourses};
