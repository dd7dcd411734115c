import {DEFAULT_REMINDER_SETTINGS, SHORTFALL_LEAD_DAY_OPTIONS} from 'cpd-rules';
import {buildActivity, buildUser} from '../../test/builders';
import {buildBooking, buildCourse} from '../../test/courseBuilders';
import {planReminders} from './reminderPlan';

const SHORTFALL_KEY = 'shortfall:2028-11-30:90';
const COURSE_TIMES = {startsAt: '2027-02-26T23:00:00.000Z', startDate: '2027-02-27', endDate: '2027-02-27'};

function createPlan({now = '2027-01-11T10:00+11:00', hours = [10, 0], user, bookings = [], settings} = {}) {
  return planReminders({
    now: Date.parse(now),
    user: buildUser({registrationExpiry: '2027-11-30', createdAt: '2026-02-01T00:00:00Z', ...user}),
    activities: [
      buildActivity({endDate: '2026-06-01', category: 'clinical', hours: hours[0]}),
      buildActivity({endDate: '2026-06-01', category: 'non_clinical', hours: hours[1]}),
    ],
    bookings,
    settings: {...DEFAULT_REMINDER_SETTINGS, ...settings},
  });
}

const listKeys = options => createPlan(options).map(({key}) => key);
const findReminder = (key, options) => createPlan(options).find(reminder => reminder.key.startsWith(key));

test.each([
  ['registration_renewal:2027-11-30', '2027-10-31T09:00+11:00'],
  ['shortfall:2028-11-30:180', '2028-06-03T09:00+10:00'],
  ['shortfall:2028-11-30:90', '2028-09-01T09:00+10:00'],
  ['shortfall:2028-11-30:30', '2028-10-31T09:00+11:00'],
  ['cycle_end:2028-11-30', '2028-12-01T09:00+11:00'],
  ['shortfall:2031-11-30:180', '2031-06-03T09:00+10:00'],
  ['cycle_end:2031-11-30', '2031-12-01T09:00+11:00'],
])('%s fires at %s', (key, expectedTime) => {
  expect(findReminder(key).fireAt).toBe(Date.parse(expectedTime));
});

test.each([
  ['shortfallEnabled', 'shortfall'],
  ['cycleEndEnabled', 'cycle_end'],
  ['registrationRenewalEnabled', 'registration_renewal'],
  ['courseStartEnabled', 'course_start'],
])('%s set to false removes only %s reminders', (name, kind) => {
  const bookings = [buildBooking({course: buildCourse(COURSE_TIMES)})];
  const expectedKeys = listKeys({bookings}).filter(key => !key.startsWith(kind));
  expect(listKeys({bookings, settings: {[name]: false}})).toEqual(expectedKeys);
});

describe('shortfall', () => {
  test.each([
    [
      [10, 0],
      '50 hours outstanding',
      'At least 38 must be clinical. Your CPD cycle ends in 90 days, on 30 November 2028.',
    ],
    [[40, 20], '8 clinical hours outstanding', 'Your CPD cycle ends in 90 days, on 30 November 2028.'],
    [[59, 0], '1 hour outstanding', 'Your CPD cycle ends in 90 days, on 30 November 2028.'],
  ])('clinical and non-clinical hours %j read "%s"', (hours, title, body) => {
    expect(findReminder(SHORTFALL_KEY, {hours})).toMatchObject({title, body});
  });

  test('is not planned once the hours are met', () => {
    expect(findReminder('shortfall:2028', {hours: [48, 12]})).toBeUndefined();
  });

  test('for the next cycle states that cycle’s hours', () => {
    expect(findReminder('shortfall:2031', {hours: [48, 12]}).title).toBe('60 hours outstanding');
  });

  test('uses the chosen lead times', () => {
    const keys = listKeys({settings: {shortfallLeadDays: [7]}});
    expect(keys.filter(key => key.startsWith('shortfall:2028'))).toEqual(['shortfall:2028-11-30:7']);
  });

  test('that is due counts its days from today', () => {
    expect(findReminder(SHORTFALL_KEY, {now: '2028-09-11T10:00+10:00'}).body).toContain('ends in 80 days');
  });

  test('expires when the next one is due', () => {
    expect(listKeys({now: '2028-09-01T09:00+10:00'})).not.toContain('shortfall:2028-11-30:180');
  });
});

describe('cycle end', () => {
  const now = '2028-12-01T12:00+11:00';

  test('is still planned on the day after the cycle, for that cycle’s summary', () => {
    expect(findReminder('cycle_end:2028', {now}).params).toEqual({cycleStartDate: '2025-12-01'});
  });

  test('is not planned for a cycle that closed before sign-up', () => {
    expect(findReminder('cycle_end:2028', {now, user: {createdAt: '2028-12-01T00:00:00Z'}})).toBeUndefined();
  });
});

test('the renewal reminder expires with the registration', () => {
  expect(findReminder('registration_renewal', {now: '2027-12-01T00:00+11:00'})).toBeUndefined();
});

describe('course start', () => {
  test('fires 24 hours before, with the venue’s date and time', () => {
    expect(findReminder('course_start', {bookings: [buildBooking({course: buildCourse(COURSE_TIMES)})]})).toMatchObject(
      {
        fireAt: Date.parse('2027-02-25T23:00Z'),
        title: 'Coming up: Surgical extractions',
        body: 'Saturday 27 February 2027, 9:00 am – 5:00 pm AEST · Southport, QLD',
      },
    );
  });

  test.each([
    ['an attended booking', {status: 'attended'}, {}],
    ['a withdrawn course', {}, {published: false}],
    ['a started course', {}, {startsAt: '2027-01-10T00:00:00.000Z'}],
  ])('is not planned for %s', (_, booking, course) => {
    const bookings = [buildBooking({...booking, course: buildCourse({...COURSE_TIMES, ...course})})];
    expect(findReminder('course_start', {bookings})).toBeUndefined();
  });
});

test('200 bookings leave the plan within Android’s 50 triggers, with every deadline in it', () => {
  const settings = {shortfallLeadDays: SHORTFALL_LEAD_DAY_OPTIONS};
  const bookings = Array.from({length: 200}, () => buildBooking({course: buildCourse(COURSE_TIMES)}));
  const keys = listKeys({settings, bookings});
  expect(keys.length).toBeLessThan(50);
  expect(keys).toEqual(expect.arrayContaining(listKeys({settings})));
});
