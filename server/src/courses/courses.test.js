import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestCourse, getCourseTimes} from '../../test/testCourse.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();
let client;

beforeEach(async () => {
  await context.db.deleteFrom('courses').execute();
  ({client} = await createTestUser(context));
});

async function listTitles(query = {}) {
  const {body} = await client.get(`/courses?${new URLSearchParams(query)}`);
  return body.items.map(course => course.title);
}

describe('GET /courses', () => {
  test('lists the soonest course first', async () => {
    await createTestCourse(context, {title: 'Later', ...getCourseTimes(context, 72, 73)});
    await createTestCourse(context, {title: 'Sooner', ...getCourseTimes(context, 1, 2)});

    expect(await listTitles()).toEqual(['Sooner', 'Later']);
  });

  test('omits started and unpublished courses and those of providers that are not partnered', async () => {
    await createTestCourse(context, getCourseTimes(context, 0, 2));
    await createTestCourse(context, {published: false});
    await createTestCourse(context, {provider: {partnered: false}});

    expect(await listTitles()).toEqual([]);
  });

  test('pages courses that start at the same time without a gap or a repeat', async () => {
    const courses = await Promise.all(Array.from({length: 4}, () => createTestCourse(context)));

    const firstPage = (await client.get('/courses?limit=2')).body;
    const secondPage = (await client.get(`/courses?limit=2&cursor=${firstPage.nextCursor}`)).body;

    const listedIds = [...firstPage.items, ...secondPage.items].map(course => course.id);
    expect(listedIds).toEqual(courses.map(course => course.id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  test.each([
    [{category: 'non_clinical'}, ['Complaints']],
    [{mode: 'online'}, ['Prescribing']],
    [{category: 'non_clinical', mode: 'online'}, []],
    [{category: '', mode: ''}, ['Complaints', 'Prescribing']],
  ])('filters by %j', async (query, expectedTitles) => {
    await createTestCourse(context, {title: 'Complaints', category: 'non_clinical', ...getCourseTimes(context, 1, 2)});
    await createTestCourse(context, {title: 'Prescribing', mode: 'online', venueText: null});

    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  test.each([
    ['creme', 1],
    ['CRÈME'.normalize('NFD'), 1],
    ['nguyen duc', 1],
    ["o'connor", 1],
    ['  fremantle   creme ', 1],
    ['100%', 1],
    ['cr%me', 0],
    ['cr_me', 0],
    ['creme sydney', 0],
  ])('the search %j finds %i of 1 courses', async (search, expectedCount) => {
    await createTestCourse(context, {
      title: 'Crème de la crème: 100% ceramics with Dr O’Connor',
      venueText: 'Fremantle, WA',
      provider: {name: 'Nguyễn Đức Academy'},
    });

    expect(await listTitles({search})).toHaveLength(expectedCount);
  });

  test.each(['cursor=first', 'limit=0', 'limit=101', 'category=surgical', `search=${'a'.repeat(121)}`])(
    'answers 422 for the query %s',
    async query => {
      expect((await client.get(`/courses?${query}`)).status).toBe(422);
    },
  );
});

describe('GET /courses/:id', () => {
  test('answers the provider and the times at the venue', async () => {
    const course = await createTestCourse(context, {
      startsAt: new Date('2027-02-26T23:00:00Z'),
      endsAt: new Date('2027-02-27T07:00:00Z'),
      timeZone: 'Australia/Brisbane',
    });

    expect((await client.get(`/courses/${course.id}`)).body).toMatchObject({
      provider: {name: 'Harbour Dental Institute', accreditationRef: 'CPD-1042'},
      startDate: '2027-02-27',
      startTime: '09:00',
      endTime: '17:00',
      zoneName: 'AEST',
    });
  });

  test.each([{published: false}, {provider: {partnered: false}}])('answers 404 for a course with %j', async fields => {
    const course = await createTestCourse(context, fields);

    expect((await client.get(`/courses/${course.id}`)).status).toBe(404);
  });
});

test.each(['AEST', '+10', 'Australia/Nowhere'])('the courses table rejects the time zone %s', async timeZone => {
  await expect(createTestCourse(context, {timeZone})).rejects.toThrow(/time.zone/);
});
