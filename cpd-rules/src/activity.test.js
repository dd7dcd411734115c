import {isVerifiedAfterEdit, validateActivity} from './activity.js';

const TODAY = '2027-01-11';
const validActivity = {startDate: '2027-01-10', endDate: '2027-01-11', hours: 48};

test('validateActivity accepts 24 hours for each day, ending today', () => {
  expect(validateActivity(validActivity, TODAY)).toEqual([]);
});

test.each([
  [{endDate: '2027-01-09'}, 'endDate', 'end_before_start'],
  [{endDate: '2027-01-12'}, 'endDate', 'date_in_future'],
  [{startDate: '2016-11-30'}, 'startDate', 'date_too_early'],
  [{startDate: '2026-02-30'}, 'startDate', 'date_invalid'],
  [{hours: 0}, 'hours', 'hours_not_positive'],
  [{hours: 1.3}, 'hours', 'hours_off_step'],
  [{hours: 48.25}, 'hours', 'hours_exceed_span'],
])('validateActivity reports %j on %s as %s', (changes, field, code) => {
  expect(validateActivity({...validActivity, ...changes}, TODAY)).toMatchObject([{field, code}]);
});

test('an issue message names the field and the received value', () => {
  const [issue] = validateActivity({...validActivity, hours: 1.3}, TODAY);
  expect(issue.message).toBe('hours must be a multiple of 0.25, received 1.3');
});

test.each([
  [{notes: 'Edited'}, true],
  [{hours: 7}, false],
  [{category: 'non_clinical'}, false],
])('isVerifiedAfterEdit with changes %j is %s', (changes, expected) => {
  const storedActivity = {verified: true, hours: 6.5, category: 'clinical'};
  expect(isVerifiedAfterEdit(storedActivity, {...storedActivity, ...changes})).toBe(expected);
});
