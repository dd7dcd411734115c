import {calculateProgress} from 'cpd-rules';
import {buildActivity, buildEvidence, buildUser} from '../../../test/builders';
import {runAuditCheck} from './auditCheck';

const cycle = {startDate: '2025-12-01', endDate: '2028-11-30'};
const today = '2027-01-11';

function buildCompleteActivity(overrides) {
  return buildActivity({endDate: '2026-05-01', evidence: [buildEvidence()], ...overrides});
}

function listFindings(activities, {profile, orphanedActivities = []} = {}) {
  const user = buildUser({registrationExpiry: '2027-11-30', ...profile});
  const progress = calculateProgress({activities, cycle, user, today});
  return runAuditCheck({activities, orphanedActivities, cycle, progress, isRequirementKnown: true, user, today});
}

const findFinding = (kind, ...args) => listFindings(...args).find(finding => finding.kind === kind);

test('passes a complete cycle', () => {
  expect(listFindings([buildCompleteActivity({hours: 60})])).toEqual([
    {kind: 'hours_met', isPassed: true},
    {kind: 'evidence_complete', isPassed: true},
    {kind: 'registration_complete', isPassed: true},
  ]);
});

test('lists problems before passed checks', () => {
  const findings = listFindings([buildCompleteActivity({hours: 60, providerName: ''})]);

  expect(findings[0].kind).toBe('no_provider');
});

test('reports only hours and registration for an empty cycle', () => {
  expect(listFindings([]).map(finding => finding.kind)).toEqual(['hours_outstanding', 'registration_complete']);
});

test('reports a clinical shortfall although the total is reached', () => {
  const activities = [buildCompleteActivity({hours: 40}), buildCompleteActivity({hours: 20, category: 'non_clinical'})];

  expect(listFindings(activities)[0]).toEqual({kind: 'clinical_shortfall'});
});

test.each([
  ['no_evidence', {evidence: []}],
  ['no_provider', {providerName: ''}],
  ['rejected_changes', {syncState: 'rejected'}],
  ['pending_files', {evidence: [buildEvidence({uploadState: 'pending'})]}],
  ['failed_files', {evidence: [buildEvidence({uploadState: 'failed'})]}],
])('reports %s for the affected activities of this cycle only', (kind, overrides) => {
  const activities = [
    buildCompleteActivity({id: 'affected', title: 'Affected', ...overrides}),
    buildCompleteActivity({id: 'complete'}),
    buildCompleteActivity({id: 'earlier', endDate: '2024-05-01', ...overrides}),
  ];

  expect(findFinding(kind, activities).activityIds).toEqual(['affected']);
});

test('does not call the evidence ready to send while an upload has failed', () => {
  const activities = [buildCompleteActivity({evidence: [buildEvidence({uploadState: 'failed'})]})];

  expect(findFinding('evidence_complete', activities)).toBeUndefined();
});

test('counts the files that are not uploaded, not their activities', () => {
  const evidence = ['pending', 'pending', 'uploaded'].map(uploadState => buildEvidence({uploadState}));

  expect(findFinding('pending_files', [buildCompleteActivity({evidence})]).fileCount).toBe(2);
});

test('reports an activity that another phone deleted', () => {
  const orphanedActivities = [buildCompleteActivity({id: 'orphan'})];

  expect(findFinding('deleted_elsewhere', [], {orphanedActivities}).activityIds).toEqual(['orphan']);
});

test('finds duplicates regardless of case, spacing and hours', () => {
  const activities = [
    buildCompleteActivity({id: 'scanned', title: 'CPR refresher', verified: true}),
    buildCompleteActivity({id: 'typed', title: 'cpr  Refresher', hours: 3}),
  ];

  expect(findFinding('duplicates', activities).activityIds).toEqual(['scanned', 'typed']);
});

test.each([{title: 'Other'}, {startDate: '2026-04-30'}, {category: 'non_clinical'}])(
  'does not take an activity that differs in %j for a duplicate',
  overrides => {
    expect(findFinding('duplicates', [buildCompleteActivity(), buildCompleteActivity(overrides)])).toBeUndefined();
  },
);

test('does not take the scans of a multi-day course for duplicates', () => {
  const activities = [buildCompleteActivity({verified: true}), buildCompleteActivity({verified: true})];

  expect(findFinding('duplicates', activities)).toBeUndefined();
});

test('reports activities that ended before first registration', () => {
  const activities = [buildCompleteActivity({id: 'before', endDate: '2026-04-30'}), buildCompleteActivity()];

  const finding = findFinding('before_registration', activities, {profile: {firstRegistrationDate: '2026-05-01'}});

  expect(finding.activityIds).toEqual(['before']);
});

test.each([
  [{registrationExpiry: '2027-01-10'}, 'registration_lapsed'],
  [{registrationExpiry: today}, 'registration_complete'],
  [{syncError: {code: 'validation_failed'}}, 'registration_rejected'],
])('reports a profile with %j as %s', (profile, expectedKind) => {
  expect(listFindings([], {profile}).at(-1).kind).toBe(expectedKind);
});
