import assert from 'node:assert/strict';
import {createCourse} from '../courses/createCourse.js';
import {listQrCodes} from '../courses/seedCourses.js';

/** @type {import('./smoke.test.js').SmokeScenario[]} */
export const coursesScenarios = [
  {
    name: 'finds a seeded course by search',
    async run({client}) {
      const {body} = await client.get('/courses?search=renee&mode=in_person');
      const {body: course} = await client.get(`/courses/${body.items[0].id}`);
      assert.equal(course.title, 'Implant planning with Dr Renée Nguyễn');
    },
  },
  {
    name: 'books and cancels a course',
    async run({client, dependencies}) {
      const course = await createCourse(dependencies, {offsetHours: [48, 56]});
      const {body: booking} = await client.post(`/courses/${course.id}/bookings`);
      await client.delete(`/bookings/${booking.id}`);
      assert.equal((await client.get('/bookings')).body.items[0].status, 'cancelled');
    },
  },
  {
    name: 'reports an absence from an ended course',
    async run({client, dependencies}) {
      const {id} = await createCourse(dependencies, {offsetHours: [48, 56]});
      const {body: booking} = await client.post(`/courses/${id}/bookings`);
      await createCourse(dependencies, {id, offsetHours: [-9, -1]});
      await client.put(`/bookings/${booking.id}/absence`);
      assert.equal((await client.get('/bookings')).body.items[0].reportedAbsent, true);
    },
  },
  {
    name: 'logs a code once, and again after its activity is deleted',
    async run({client, dependencies}) {
      const payload = JSON.parse((await createCourse(dependencies)).qrText);
      const {body: activity} = await client.post('/scans', payload);
      assert.equal((await client.post('/scans/preview', payload)).body.status, 'already_logged');
      await client.delete(`/activities/${activity.id}`);
      assert.equal((await client.post('/scans', payload)).body.status, 'logged');
    },
  },
  {
    name: 'the dev page has three valid codes and an expired one',
    async run({client, dependencies}) {
      const statuses = [];
      for (const {text} of await listQrCodes(dependencies)) {
        statuses.push((await client.post('/scans', JSON.parse(text))).status);
      }
      assert.deepEqual(statuses, [200, 200, 200, 422]);
    },
  },
];
