import {formatActivityCount, formatCycleYears, formatDateRange, formatHours} from './format';

test.each([
  ['2026-12-04', '2026-12-04', '4 Dec 2026'],
  ['2026-08-20', '2026-08-21', '20–21 Aug 2026'],
  ['2026-08-30', '2026-09-02', '30 Aug – 2 Sep 2026'],
  ['2025-12-01', '2028-11-30', '1 Dec 2025 – 30 Nov 2028'],
])('formatDateRange formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange({startDate, endDate})).toBe(expectedText);
});

test.each([
  [2, '2 h'],
  [0.1 + 0.2, '0.3 h'],
  [1250.25, '1,250.25 h'],
])('formatHours formats %d as "%s"', (hours, expectedText) => {
  expect(formatHours(hours)).toBe(expectedText);
});

test.each([
  [1, '1 activity'],
  [2000, '2,000 activities'],
])('formatActivityCount formats %d as "%s"', (count, expectedText) => {
  expect(formatActivityCount(count)).toBe(expectedText);
});

test('formatCycleYears joins the start and end years', () => {
  expect(formatCycleYears({startDate: '2025-12-01', endDate: '2028-11-30'})).toBe('2025–2028');
});
