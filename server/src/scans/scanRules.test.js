import {expect, test} from 'vitest';
import {addLocalSchedule} from '../courses/courseService.js';
import {evaluateScan} from './scanRules.js';

function buildCourse(overrides) {
  return addLocalSchedule({
    id: 'course-1',
    provider: {name: 'Coastal Dental Learning', partnered: true},
    title: 'Restorative dentistry conference',
    startsAt: new Date('2026-08-20T09:00:00+10:00'),
    endsAt: new Date('2026-08-21T17:00:00+10:00'),
    timeZone: 'Australia/Brisbane',
    hours: 12,
    published: true,
    ...overrides,
  });
}

function evaluate({time = '2026-08-21T17:00:00+10:00', hours = 6, scans = [], course}) {
  const payload = {code: 'DAY-2', hours, category: 'clinical'};
  return evaluateScan({payload, course: buildCourse(course), scans, now: new Date(time)});
}

test.each([
  ['2026-08-20T06:59:59.999+10:00', 'not_recognised'],
  ['2026-08-20T07:00:00+10:00', 'valid'],
  ['2026-08-22T17:00:00+10:00', 'valid'],
  ['2026-08-22T17:00:00.001+10:00', 'not_recognised'],
])('a scan at %s is %s', (time, expectedStatus) => {
  expect(evaluate({time}).status).toBe(expectedStatus);
});

test.each([{published: false}, {provider: {partnered: false}}])('a course with %j is not recognised', course => {
  expect(evaluate({course}).status).toBe('not_recognised');
});

test('a logged code is already logged after it expires and its course is unpublished', () => {
  const scans = [{code: 'DAY-2', activityId: 'activity-1', signedHours: 6}];

  expect(evaluate({time: '2027-01-01T00:00:00Z', course: {published: false}, scans})).toEqual({
    status: 'already_logged',
    activityId: 'activity-1',
  });
});

test.each([
  [6, 'valid'],
  [6.25, 'already_logged'],
])('after 6 of 12 hours, another code of %d hours is %s', (hours, expectedStatus) => {
  expect(evaluate({hours, scans: [{code: 'DAY-1', signedHours: 6}]}).status).toBe(expectedStatus);
});

test.each([0, -1, 12.25])('a code of %d hours for a course of 12 is not recognised', hours => {
  expect(evaluate({hours}).status).toBe('not_recognised');
});

test('a code of more than 24 hours is not recognised on the first day', () => {
  expect(evaluate({time: '2026-08-20T12:00:00+10:00', hours: 25, course: {hours: 25}}).status).toBe('not_recognised');
});

test.each([
  ['2026-08-20T08:00:00+10:00', '2026-08-20'],
  ['2026-08-21T08:00:00+10:00', '2026-08-21'],
  ['2026-08-22T08:00:00+10:00', '2026-08-21'],
])('a scan at %s gives an activity that ends on %s', (time, expectedEndDate) => {
  expect(evaluate({time}).signedFields).toMatchObject({startDate: '2026-08-20', endDate: expectedEndDate});
});

test('a scan on the evening before the start takes the date of the scan', () => {
  const course = {startsAt: new Date('2026-08-20T01:00:00+10:00')};

  expect(evaluate({time: '2026-08-19T23:30:00+10:00', course}).signedFields).toMatchObject({
    startDate: '2026-08-19',
    endDate: '2026-08-19',
  });
});
