import fc from 'fast-check';
import {addDays, countDaysBetween} from './calendarDate.js';
import {getCycleForDate, getRegistrationYearForDate, listCycles, listRegistrationYears} from './cycle.js';

const DAY_COUNT = countDaysBetween('2016-01-01', '2060-12-31') + 1;

test.each([
  ['2016-12-01', '2016-12-01', '2019-11-30'],
  ['2025-11-30', '2022-12-01', '2025-11-30'],
  ['2025-12-01', '2025-12-01', '2028-11-30'],
  ['2027-01-11', '2025-12-01', '2028-11-30'],
  ['2028-12-01', '2028-12-01', '2031-11-30'],
])('%s is in the cycle from %s to %s', (date, startDate, endDate) => {
  expect(getCycleForDate(date)).toEqual({startDate, endDate});
});

test('every date from 2016 to 2060 falls in exactly one cycle', () => {
  const dates = Array.from({length: DAY_COUNT}, (_, index) => addDays('2016-01-01', index));
  const cycles = [...new Set(dates.map(date => JSON.stringify(getCycleForDate(date))))].map(json => JSON.parse(json));

  const countCycles = date => cycles.filter(cycle => cycle.startDate <= date && date <= cycle.endDate).length;

  expect(dates.filter(date => countCycles(date) !== 1)).toEqual([]);
});

test('the cycle returned for a date contains that date', () => {
  fc.assert(
    fc.property(fc.nat(DAY_COUNT - 1), dayIndex => {
      const date = addDays('2016-01-01', dayIndex);
      const cycle = getCycleForDate(date);
      expect(cycle.startDate <= date && date <= cycle.endDate).toBe(true);
    }),
    {seed: 2016, numRuns: 1000},
  );
});

test('listCycles runs from the current cycle back to the first', () => {
  const startDates = listCycles('2027-01-11').map(cycle => cycle.startDate);
  expect(startDates).toEqual(['2025-12-01', '2022-12-01', '2019-12-01', '2016-12-01']);
});

test('listRegistrationYears splits a cycle at each 1 December', () => {
  expect(listRegistrationYears(getCycleForDate('2027-01-11'))).toEqual([
    {startDate: '2025-12-01', endDate: '2026-11-30'},
    {startDate: '2026-12-01', endDate: '2027-11-30'},
    {startDate: '2027-12-01', endDate: '2028-11-30'},
  ]);
});

test.each([
  ['2026-11-30', '2026-11-30'],
  ['2026-12-01', '2027-11-30'],
])('the registration year that contains %s ends on %s', (date, expectedEndDate) => {
  expect(getRegistrationYearForDate(date).endDate).toBe(expectedEndDate);
});
