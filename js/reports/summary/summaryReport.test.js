import {calculateProgress} from 'cpd-rules';
import {buildActivity, buildEvidence, buildUser} from '../../../test/builders';
import {buildSummaryReport} from './summaryReport';

const cycle = {startDate: '2025-12-01', endDate: '2028-11-30'};
const today = '2027-01-11';
const user = buildUser();

const buildReport = activities => buildSummaryReport({activities, cycle, user, today});

test('numbers the activities oldest first', () => {
  const {rows} = buildReport([
    buildActivity({title: 'Later', endDate: '2026-05-01'}),
    buildActivity({title: 'Earlier', endDate: '2026-02-01'}),
  ]);

  expect(rows).toMatchObject([
    {number: 1, title: 'Earlier'},
    {number: 2, title: 'Later'},
  ]);
});

test('numbers activities of one day the same in any input order', () => {
  const fields = {endDate: '2026-05-01', createdAt: '2026-05-01T00:00:00.000Z'};
  const activities = ['b', 'c', 'a'].map(id => buildActivity({id, ...fields}));

  expect(buildReport(activities).rows.map(row => row.id)).toEqual(['a', 'b', 'c']);
});

test('includes an activity by its end date', () => {
  const {rows} = buildReport([
    buildActivity({title: 'Ends inside', startDate: '2025-11-29', endDate: '2025-12-01'}),
    buildActivity({title: 'Ends before', endDate: '2025-11-30'}),
  ]);

  expect(rows.map(row => row.title)).toEqual(['Ends inside']);
});

test('takes its figures from calculateProgress', () => {
  const activities = [
    buildActivity({endDate: '2026-02-01', hours: 40}),
    buildActivity({endDate: '2026-03-01', hours: 20, category: 'non_clinical'}),
    buildActivity({endDate: '2024-03-01', hours: 5}),
  ];

  expect(buildReport(activities).progress).toEqual(calculateProgress({activities, cycle, user, today}));
});

test('splits the hours by registration year', () => {
  const {years} = buildReport([
    buildActivity({endDate: '2026-11-30', hours: 1.5}),
    buildActivity({endDate: '2026-12-01', hours: 4}),
  ]);

  expect(years.map(year => year.totalHours)).toEqual([1.5, 4, 0]);
});

test('counts evidence records in every upload state', () => {
  const evidence = ['uploaded', 'pending', 'failed'].map(uploadState => buildEvidence({uploadState}));

  const report = buildReport([buildActivity({endDate: '2026-02-01', evidence})]);

  expect(report).toMatchObject({evidenceCount: 3, rows: [{evidenceCount: 3}]});
});

test('holds no private notes, scan location or email address', () => {
  const activity = buildActivity({endDate: '2026-02-01', notes: 'Patient J', scanLat: -33.8688, scanLng: 151.2093});

  expect(JSON.stringify(buildReport([activity]))).not.toMatch(/Patient J|33\.8688|151\.2093|example\.com/);
});
