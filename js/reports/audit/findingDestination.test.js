import {getFindingDestination} from './findingDestination';

const cycleStartDate = '2025-12-01';

function getDestination(finding, status = 'in_progress') {
  return getFindingDestination(finding, {
    cycle: {startDate: cycleStartDate, endDate: '2028-11-30'},
    progress: {status},
    filterLabel: 'Label',
  });
}

test.each([
  [{kind: 'hours_outstanding'}, ['Courses']],
  [{kind: 'clinical_shortfall'}, ['Courses']],
  [{kind: 'hours_met'}, ['Activities', {cycleStartDate}]],
  [{kind: 'registration_lapsed'}, ['EditProfile']],
  [{kind: 'no_evidence', activityIds: ['a']}, ['ActivityDetail', {activityId: 'a'}]],
  [{kind: 'no_evidence', activityIds: ['a', 'b']}, ['Activities', {cycleStartDate, evidence: 'without'}]],
  [{kind: 'no_provider', activityIds: ['a']}, ['ActivityForm', {activityId: 'a'}]],
  [{kind: 'deleted_elsewhere', activityIds: ['a', 'b']}, ['SyncProblems']],
  [
    {kind: 'duplicates', activityIds: ['a', 'b']},
    ['Activities', {cycleStartDate, activityIds: ['a', 'b'], filterLabel: 'Label'}],
  ],
])('resolves %j on %j', (finding, expectedDestination) => {
  expect(getDestination(finding)).toEqual(expectedDestination);
});

test('offers to log an activity in that cycle when it is too late for a course', () => {
  expect(getDestination({kind: 'hours_outstanding'}, 'ended_short')).toEqual([
    'ActivityForm',
    {initialValues: {endDate: '2028-11-30'}},
  ]);
});
