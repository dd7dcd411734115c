import {expect, test} from 'vitest';
import {getLocalSchedule, getZonedTime} from './zonedTime.js';

test.each([
  ['Australia/Sydney', {date: '2027-02-27', time: '00:30', zoneName: 'AEDT'}],
  ['Australia/Brisbane', {date: '2027-02-26', time: '23:30', zoneName: 'AEST'}],
  ['Australia/Adelaide', {date: '2027-02-27', time: '00:00', zoneName: 'ACDT'}],
  ['Australia/Perth', {date: '2027-02-26', time: '21:30', zoneName: 'AWST'}],
])('getZonedTime converts an instant to %s', (timeZone, expectedTime) => {
  expect(getZonedTime(new Date('2027-02-26T13:30:00Z'), timeZone)).toEqual(expectedTime);
});

test('a course that ends at midnight on the last day of a cycle stays in that cycle', () => {
  const schedule = getLocalSchedule({
    startsAt: new Date('2028-11-30T22:00:00+11:00'),
    endsAt: new Date('2028-12-01T00:00:00+11:00'),
    timeZone: 'Australia/Sydney',
  });
  expect(schedule).toMatchObject({endDate: '2028-11-30', endTime: '00:00'});
});
