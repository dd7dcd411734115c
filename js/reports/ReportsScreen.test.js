import {fireEvent, screen} from '@testing-library/react-native';
import {buildActivity, buildEvidence, buildUser} from '../../test/builders';
import {openReports, press} from '../../test/reportScreens';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T09:00:00+11:00'), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test('opens on the current cycle with its totals', async () => {
  await openReports({
    activities: [
      buildActivity({hours: 6.5, evidence: [buildEvidence(), buildEvidence()]}),
      buildActivity({title: 'CPR', hours: 1.5, verified: true}),
      buildActivity({endDate: '2024-05-01', hours: 3, evidence: [buildEvidence()]}),
    ],
  });

  expect(screen.getByRole('button', {name: 'Cycle: 2025–2028'})).toBeOnTheScreen();
  expect(screen.getByText('2 activities and 8 hours, laid out for an Ahpra audit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Export with 2 evidence files'})).toBeOnTheScreen();
  expect(screen.getByText('From 3 verified or evidenced activities')).toBeOnTheScreen();
});

test('offers only the summary for an empty cycle', async () => {
  await openReports();

  expect(screen.getByText('No activities in this cycle. You can still export it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Export PDF'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: /Export with/})).toBeNull();
});

test('shows an earlier cycle when it is chosen', async () => {
  await openReports({activities: [buildActivity({endDate: '2024-05-01', hours: 3})]});

  await press('button', 'Cycle: 2025–2028');
  await press('radio', /2022–2025/);

  expect(screen.getByText('1 activity and 3 hours, laid out for an Ahpra audit.')).toBeOnTheScreen();
  expect(screen.getByText('57 h short')).toBeOnTheScreen();
});

test('says that 40 clinical and 20 non-clinical hours are 8 short', async () => {
  await openReports({activities: [buildActivity({hours: 40}), buildActivity({hours: 20, category: 'non_clinical'})]});

  expect(screen.getByText('8 clinical hours outstanding')).toBeOnTheScreen();
  expect(screen.getByText('Only 52 of your 60 hours count')).toBeOnTheScreen();
});

test('lists every problem without blocking the export', async () => {
  await openReports({
    isOnline: false,
    user: buildUser({firstRegistrationDate: '2026-06-01', registrationExpiry: '2026-11-30'}),
    activities: [
      buildActivity({endDate: '2026-05-01', providerName: ''}),
      buildActivity({evidence: [buildEvidence({uploadState: 'pending'})]}),
      buildActivity({evidence: [buildEvidence({uploadState: 'failed', errorCode: 'upload_failed'})]}),
      buildActivity({title: 'Rejected', syncState: 'rejected', syncError: {code: 'validation_failed'}}),
      buildActivity({title: 'Orphaned', syncState: 'deleted_elsewhere'}),
    ],
  });

  for (const title of [
    '42 h outstanding (estimate)',
    '2 activities have no evidence',
    '1 activity has no provider',
    '2 activities look like duplicates',
    '1 activity from before you registered',
    '1 activity was deleted on another phone',
    '1 activity couldn’t be backed up',
    '1 file couldn’t be uploaded',
    '1 file not yet uploaded',
    'Registration expiry has passed',
  ]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', {name: 'Export PDF'})).toBeEnabled();
});

test('shows the checks that passed', async () => {
  await openReports({activities: [buildActivity({hours: 60, evidence: [buildEvidence()]})]});

  expect(screen.getByText('60 h logged, 60 h required')).toBeOnTheScreen();
  expect(screen.getByText('Every activity has evidence')).toBeOnTheScreen();
  expect(screen.getByText('Registration details complete')).toBeOnTheScreen();
});

test('opens Courses from the outstanding hours', async () => {
  await openReports({isOnline: false});

  await press('button', /60 h outstanding/);

  expect(screen.getByRole('tab', {name: 'Courses'})).toBeSelected();
});

test('opens the list filtered to the likely duplicates', async () => {
  await openReports({activities: ['CPR', 'CPR', 'Implants'].map(title => buildActivity({title}))});

  await press('button', /2 activities look like duplicates/);

  expect(screen.getAllByText('CPR')).toHaveLength(2);
  expect(screen.queryByText('Implants')).toBeNull();
});

test('clears a line once its activity is corrected', async () => {
  await openReports({activities: [buildActivity({providerName: ''})]});
  await press('button', /1 activity has no provider/);

  fireEvent.changeText(screen.getByLabelText(/^Provider/), 'Self-directed');
  await press('button', 'Save');

  expect(await screen.findByRole('heading', {name: 'Audit check'})).toBeOnTheScreen();
  expect(screen.queryByText('1 activity has no provider')).toBeNull();
});

test('warns until the first pull has finished', async () => {
  const {setOnline} = await openReports({isOnline: false, hasPulled: false});
  expect(screen.getByText(/these figures may be incomplete/)).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.queryByText(/these figures may be incomplete/)).toBeNull();
});
