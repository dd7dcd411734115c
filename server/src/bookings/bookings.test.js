import {describe, expect, test} from 'vitest';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestCourse, getCourseTimes, updateTestCourse} from '../../test/testCourse.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();

function bookCourse(client, course) {
  return client.post(`/courses/${course.id}/bookings`);
}

async function getBookedCount(course) {
  return (await context.repositories.courses.findCourse(course.id)).bookedCount;
}

async function createBookedCourse(courseOverrides) {
  const course = await createTestCourse(context, courseOverrides);
  const {client} = await createTestUser(context);
  const {body: booking} = await bookCourse(client, course);
  return {course, client, booking};
}

describe('POST /courses/:id/bookings', () => {
  test('takes a seat', async () => {
    const {booking, course} = await createBookedCourse();

    expect(booking).toMatchObject({status: 'booked', course: {id: course.id, bookedCount: 1}});
    expect(await getBookedCount(course)).toBe(1);
  });

  test('200 concurrent bookings of 10 seats give exactly 10', async () => {
    const course = await createTestCourse(context, {capacity: 10});
    const users = await Promise.all(Array.from({length: 200}, () => createTestUser(context)));

    const responses = await Promise.all(users.map(({client}) => bookCourse(client, course)));

    expect(responses.filter(response => response.status === 201)).toHaveLength(10);
    expect(responses.filter(response => response.status === 409 && response.body.error === 'full')).toHaveLength(190);
    expect(await getBookedCount(course)).toBe(10);
  });

  test('concurrent retries by the holder of the last seat all get the same booking', async () => {
    const course = await createTestCourse(context, {capacity: 1});
    const {client} = await createTestUser(context);

    const responses = await Promise.all(Array.from({length: 5}, () => bookCourse(client, course)));

    expect(responses.map(response => response.status)).toEqual(Array(5).fill(201));
    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  test('refuses a course that has started', async () => {
    const {booking} = await createBookedCourse(getCourseTimes(context, 0, 2));

    expect(booking.error).toBe('course_started');
  });

  test.each([{published: false}, {provider: {partnered: false}}])('refuses a course with %j', async fields => {
    const {booking} = await createBookedCourse(fields);

    expect(booking.error).toBe('not_found');
  });

  test('books again after a cancellation', async () => {
    const {course, client, booking} = await createBookedCourse({capacity: 1});
    await client.delete(`/bookings/${booking.id}`);

    expect((await bookCourse(client, course)).body.status).toBe('booked');
    expect(await getBookedCount(course)).toBe(1);
  });

  test('refuses to book again when another user took the freed seat', async () => {
    const {course, client, booking} = await createBookedCourse({capacity: 1});
    await client.delete(`/bookings/${booking.id}`);
    await bookCourse((await createTestUser(context)).client, course);

    expect((await bookCourse(client, course)).body.error).toBe('full');
  });
});

describe('GET /bookings', () => {
  test('lists only the bookings of the user, soonest course first', async () => {
    const {client} = await createBookedCourse({title: 'Later'});
    await bookCourse(client, await createTestCourse(context, {title: 'Sooner', ...getCourseTimes(context, 1, 2)}));
    await createBookedCourse({title: 'Booked by another user'});

    const {body} = await client.get('/bookings');

    expect(body.items.map(booking => booking.course.title)).toEqual(['Sooner', 'Later']);
  });

  test('is empty for a user without bookings', async () => {
    const {client} = await createTestUser(context);

    expect((await client.get('/bookings')).body).toEqual({items: []});
  });

  test('keeps the booking of a course that was unpublished', async () => {
    const {course, client} = await createBookedCourse();
    await updateTestCourse(context, course, {published: false});

    expect((await client.get('/bookings')).body.items).toMatchObject([{course: {published: false}}]);
  });
});

describe('DELETE /bookings/:id', () => {
  test('concurrent cancellations free the seat once', async () => {
    const {course, client, booking} = await createBookedCourse();
    await bookCourse((await createTestUser(context)).client, course);

    const responses = await Promise.all(Array.from({length: 5}, () => client.delete(`/bookings/${booking.id}`)));

    expect(responses.map(response => response.status)).toEqual(Array(5).fill(204));
    expect(await getBookedCount(course)).toBe(1);
  });

  test('is refused from the start of the course', async () => {
    const {course, client, booking} = await createBookedCourse();
    await updateTestCourse(context, course, getCourseTimes(context, 0, 2));

    expect((await client.delete(`/bookings/${booking.id}`)).body.error).toBe('course_started');
  });

  test('answers 404 for the booking of another user', async () => {
    const {booking} = await createBookedCourse();
    const {client: otherClient} = await createTestUser(context);

    expect((await otherClient.delete(`/bookings/${booking.id}`)).status).toBe(404);
  });
});

describe('PUT /bookings/:id/absence', () => {
  test('records the absence after the course has ended', async () => {
    const {course, client, booking} = await createBookedCourse();
    await updateTestCourse(context, course, getCourseTimes(context, -2, 0));

    await client.put(`/bookings/${booking.id}/absence`);

    expect((await client.get('/bookings')).body.items).toMatchObject([{reportedAbsent: true}]);
  });

  test('is refused before the course has ended', async () => {
    const {client, booking} = await createBookedCourse();

    expect((await client.put(`/bookings/${booking.id}/absence`)).body.error).toBe('course_not_ended');
  });
});

test('deleting an account frees its seat', async () => {
  const {course, client} = await createBookedCourse();

  await client.delete('/me');

  expect(await getBookedCount(course)).toBe(0);
});
