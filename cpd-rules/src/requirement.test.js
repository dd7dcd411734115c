import fc from 'fast-check';
import {addDays} from './calendarDate.js';
import {getCycleForDate} from './cycle.js';
import {calculateRequiredHours} from './requirement.js';

const cycle = {startDate: '2025-12-01', endDate: '2028-11-30'};

test.each([
  [null, 36, 60, 48, 12],
  ['2005-03-01', 36, 60, 48, 12],
  ['2025-12-31', 36, 60, 48, 12],
  ['2026-01-01', 35, 59, 47.2, 11.8],
  ['2026-12-15', 24, 40, 32, 8],
  ['2027-01-04', 23, 39, 31.2, 7.8],
  ['2028-11-30', 1, 2, 1.6, 0.4],
  ['2028-12-01', 0, 0, 0, 0],
])(
  'firstRegistrationDate %s leaves %d months and requires %d hours',
  (firstRegistrationDate, monthsRemaining, requiredHours, clinicalMinimumHours, nonClinicalCapHours) => {
    expect(calculateRequiredHours(cycle, {firstRegistrationDate})).toMatchObject({
      monthsRemaining,
      requiredHours,
      clinicalMinimumHours,
      nonClinicalCapHours,
    });
  },
);

test('a first registration in June 2024 requires 30 hours for 2022-2025', () => {
  const earlierCycle = getCycleForDate('2024-06-10');
  expect(calculateRequiredHours(earlierCycle, {firstRegistrationDate: '2024-06-10'}).requiredHours).toBe(30);
});

test.each([
  ['2025-12-31', false],
  ['2026-01-01', true],
  ['2028-12-01', false],
])('firstRegistrationDate %s gives isProRated %s', (firstRegistrationDate, expected) => {
  expect(calculateRequiredHours(cycle, {firstRegistrationDate}).isProRated).toBe(expected);
});

test('required hours never rise as firstRegistrationDate moves later', () => {
  const getRequiredHours = dayIndex =>
    calculateRequiredHours(cycle, {firstRegistrationDate: addDays('2025-01-01', dayIndex)}).requiredHours;
  fc.assert(
    fc.property(fc.nat(1600), fc.nat(400), (dayIndex, dayOffset) => {
      expect(getRequiredHours(dayIndex + dayOffset)).toBeLessThanOrEqual(getRequiredHours(dayIndex));
    }),
    {seed: 36, numRuns: 1000},
  );
});
