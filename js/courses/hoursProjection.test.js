import {buildActivity, buildUser} from '../../test/builders';
import {describeHoursProjection} from './hoursProjection';

function describeCourse({clinicalHours = 0, nonClinicalHours = 0, ...course}) {
  return describeHoursProjection({
    course: {endDate: '2027-02-27', category: 'clinical', hours: 7, ...course},
    activities: [
      buildActivity({endDate: '2026-06-01', category: 'clinical', hours: clinicalHours}),
      buildActivity({endDate: '2026-06-01', category: 'non_clinical', hours: nonClinicalHours}),
    ],
    user: buildUser(),
    today: '2027-01-11',
  });
}

test.each([
  [{clinicalHours: 23.5, nonClinicalHours: 4}, 'This would take you to 34.5 of 60 hours.'],
  [{clinicalHours: 10, nonClinicalHours: 20}, 'This would take the hours that count to 29 of 60.'],
  [{clinicalHours: 55}, 'This would complete your 60 hours.'],
  [{clinicalHours: 60}, 'You’ve already met this cycle’s hours, and extra hours don’t carry over.'],
  [
    {nonClinicalHours: 10, category: 'non_clinical'},
    'Only 2 h of this would count: your limit for non-clinical hours is 12 h.',
  ],
  [
    {nonClinicalHours: 12, category: 'non_clinical'},
    'None of this would count: your limit for non-clinical hours is 12 h.',
  ],
  [
    {clinicalHours: 60, endDate: '2028-12-01'},
    'It falls in your 2028–2031 cycle. This would take you to 7 of 60 hours.',
  ],
])('with %j: %s', (fields, expectedText) => {
  expect(describeCourse(fields)).toBe(expectedText);
});
