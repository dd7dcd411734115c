import {screen} from '@testing-library/react-native';
import {buildActivity, buildEvidence, buildUser} from '../../test/builders';
import {findShareButton, openReports} from '../../test/reportScreens';
import {enterText, pressButton} from '../../test/userActions';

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

describe('an earlier cycle', () => {
  const REGISTERED_THROUGHOUT = {localValues: {registeredSinceDate: '2022-12-01'}};

  async function openEarlierCycle(options) {
    await openReports({activities: [buildActivity({endDate: '2024-05-01', hours: 3})], ...options});
    await pressButton('Cycle: 2025–2028');
    await pressButton(/2022–2025/, 'radio');
  }

  test('shows its totals', async () => {
    await openEarlierCycle();

    expect(screen.getByText('1 activity and 3 hours, laid out for an Ahpra audit.')).toBeOnTheScreen();
  });

  test('is not called short while the first registration is unknown', async () => {
    await openEarlierCycle();

    expect(screen.queryByText(/short/)).toBeNull();
  });

  test('leads to the question about first registration', async () => {
    await openEarlierCycle();

    await pressButton(/Registered for this whole cycle/);

    expect(screen.getByText('Were you registered for all of 2022–2025?')).toBeOnTheScreen();
  });

  test('counts an activity that is added from its shortfall', async () => {
    await openEarlierCycle(REGISTERED_THROUGHOUT);
    await pressButton(/57 h short/);

    await enterText('Title', 'Forgotten course');
    await enterText('Hours', '2');
    await pressButton(/^Clinical/, 'radio');
    await pressButton('Save');

    expect(await screen.findByText('55 h short')).toBeOnTheScreen();
  });
});

test('says that 40 clinical and 20 non-clinical hours are 8 short', async () => {
  await openReports({activities: [buildActivity({hours: 40}), buildActivity({hours: 20, category: 'non_clinical'})]});

  expect(screen.getByText('8 clinical hours outstanding')).toBeOnTheScreen();
  expect(screen.getByText('Only 52 of your 60 hours count')).toBeOnTheScreen();
});

test('lists every problem', async () => {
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
});

test('does not block the export for a problem', async () => {
  await openReports({
    user: buildUser({registrationExpiry: '2026-11-30'}),
    activities: [buildActivity({providerName: ''})],
  });

  await pressButton('Export PDF');

  expect(await findShareButton()).toBeOnTheScreen();
});

test('shows the checks that passed', async () => {
  await openReports({activities: [buildActivity({hours: 60, evidence: [buildEvidence()]})]});

  expect(screen.getByText('60 h logged, 60 h required')).toBeOnTheScreen();
  expect(screen.getByText('Every activity has evidence')).toBeOnTheScreen();
  expect(screen.getByText('Registration details complete')).toBeOnTheScreen();
});

test('opens Courses from the outstanding hours', async () => {
  await openReports({isOnline: false});

  await pressButton(/60 h outstanding/);

  expect(screen.getByRole('tab', {name: 'Courses'})).toBeSelected();
});

test('opens the list filtered to the likely duplicates', async () => {
  await openReports({activities: ['CPR', 'CPR', 'Implants'].map(title => buildActivity({title}))});

  await pressButton(/2 activities look like duplicates/);

  expect(screen.getAllByText('CPR')).toHaveLength(2);
  expect(screen.queryByText('Implants')).toBeNull();
});

test('clears a line once its activity is corrected', async () => {
  await openReports({activities: [buildActivity({providerName: ''})]});
  await pressButton(/1 activity has no provider/);

  await enterText(/^Provider/, 'Self-directed');
  await pressButton('Save');

  expect(await screen.findByRole('heading', {name: 'Audit check'})).toBeOnTheScreen();
  expect(screen.queryByText('1 activity has no provider')).toBeNull();
});

test('shows no figures before the first pull', async () => {
  await openReports({isOnline: false, hasPulled: false});

  expect(screen.getByText(/Your audit check will show/)).toBeOnTheScreen();
  expect(screen.queryByText(/h outstanding|No activities in this cycle/)).toBeNull();
});

test('shows the audit check once the first pull has finished', async () => {
  const {setOnline} = await openReports({isOnline: false, hasPulled: false});

  await setOnline(true);

  expect(screen.getByText('60 h outstanding')).toBeOnTheScreen();
});
