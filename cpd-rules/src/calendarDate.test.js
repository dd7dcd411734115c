import {addDays, countDaysBetween, getLatestLocalDate, getLocalDate, isCalendarDate} from './calendarDate.js';

test.each(['2025-12-01', '2028-02-29'])('isCalendarDate accepts %s', date => {
  expect(isCalendarDate(date)).toBe(true);
});

test.each(['2025-02-30', '2027-02-29', '2025-13-01', '0000-01-01', '1/12/2025', '', null, 20251201])(
  'isCalendarDate rejects %p',
  value => {
    expect(isCalendarDate(value)).toBe(false);
  },
);

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween ignores a daylight saving change', () => {
  expect(countDaysBetween('2026-10-03', '2026-10-05')).toBe(2);
});

test('getLocalDate returns the local date one minute after midnight', () => {
  expect(getLocalDate(new Date(2025, 11, 1, 0, 1))).toBe('2025-12-01');
});

test.each([
  ['2025-11-30T09:59:59Z', '2025-11-30'],
  ['2025-11-30T10:00:00Z', '2025-12-01'],
])('getLatestLocalDate at %s is %s', (instant, expectedDate) => {
  expect(getLatestLocalDate(new Date(instant))).toBe(expectedDate);
});
