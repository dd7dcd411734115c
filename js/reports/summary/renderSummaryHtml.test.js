import {buildActivity, buildUser} from '../../../test/builders';
import {renderSummaryHtml} from './renderSummaryHtml';
import {buildSummaryReport} from './summaryReport';

const cycle = {startDate: '2025-12-01', endDate: '2028-11-30'};

function renderHtml({activities = [], user, today = '2027-01-11'}) {
  return renderSummaryHtml(buildSummaryReport({activities, cycle, user: buildUser(user), today}));
}

function renderText({clinical = 0, nonClinical = 0, ...options}) {
  const activities = [
    buildActivity({endDate: '2027-01-05', hours: clinical}),
    buildActivity({endDate: '2027-01-06', hours: nonClinical, category: 'non_clinical'}),
  ].filter(activity => activity.hours > 0);
  return renderHtml({activities, ...options})
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

test.each([
  [{clinical: 10}, 'In progress. 50 hours are outstanding, of which at least 38 must be clinical or scientific.'],
  [{clinical: 59}, 'In progress. 1 hour is outstanding.'],
  [{clinical: 40, nonClinical: 20}, 'In progress. 8 clinical or scientific hours are outstanding.'],
  [{clinical: 50, nonClinical: 10}, 'Hours met. 60 hours logged against the 60 required'],
  [
    {clinical: 40, nonClinical: 20, today: '2028-12-01'},
    'Cycle ended short. 8 clinical or scientific hours were outstanding.',
  ],
  [
    {today: '2029-03-01', user: {firstRegistrationDate: '2029-01-15'}},
    'Not registered in this cycle. First registered on 15 January 2029',
  ],
])('states the status of %j', (logbook, expectedStatus) => {
  expect(renderText(logbook)).toContain(expectedStatus);
});

test('shows 40 clinical and 20 non-clinical hours as 8 outstanding, and says which hours count', () => {
  const text = renderText({clinical: 40, nonClinical: 20});

  expect(text).toContain('Total 60 60 8');
  expect(text).toContain('52 of the 60 logged hours count');
});

test('calls a pro-rated requirement an estimate and shows its working', () => {
  const text = renderText({clinical: 10, user: {firstRegistrationDate: '2027-01-04'}});

  expect(text).toContain('An estimated 29 hours are outstanding');
  expect(text).toContain('4 January 2027: 60 hours × 23 months ÷ 36 months, rounded up, is 39 hours.');
});

test('says how many of the hours are from before first registration', () => {
  const text = renderText({clinical: 10, user: {firstRegistrationDate: '2027-01-10'}});

  expect(text).toContain('include 1 activity (10 hours) from before first registration');
});

test('prints the clinical percentage', () => {
  expect(renderText({clinical: 40, nonClinical: 20})).toContain('66.6% of the logged hours are clinical');
});

test('escapes every field that the user types', () => {
  const markup = '</title><img src="x">';
  const activity = buildActivity({endDate: '2026-02-01', title: markup, providerName: markup, learningOutcome: markup});

  const html = renderHtml({activities: [activity], user: {fullName: markup}});

  expect(html).not.toContain('<img');
  expect(html.split('&lt;/title&gt;&lt;img src=&quot;x&quot;&gt;')).toHaveLength(6);
});

test('refers to no external resource', () => {
  const html = renderHtml({activities: [buildActivity({endDate: '2026-02-01'})]});

  expect(html).not.toMatch(/https?:|url\(|@import|\b(src|href)=/);
});
