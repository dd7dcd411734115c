import {act, screen} from '@testing-library/react-native';
import {buildActivity, buildUser} from '../../test/builders';
import {renderApp} from '../../test/renderApp';
import {pressButton} from '../../test/userActions';

const CREATED_AT = '2026-02-01T00:00:00.000Z';

function renderDashboard({now = '2027-01-11T10:00:00+11:00', user, ...options} = {}) {
  jest.useFakeTimers({now: new Date(now), advanceTimers: true});
  return renderApp({user: buildUser({createdAt: CREATED_AT, ...user}), ...options});
}

function buildActivities(clinicalHours, nonClinicalHours) {
  return [
    buildActivity({endDate: '2026-06-01', category: 'clinical', hours: clinicalHours}),
    buildActivity({endDate: '2026-07-01', category: 'non_clinical', hours: nonClinicalHours}),
  ];
}

afterEach(() => jest.useRealTimers());

describe('progress', () => {
  test('an empty log offers both ways to log an activity', async () => {
    await renderDashboard();
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Scan'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add manually'})).toBeOnTheScreen();
  });

  test.each([
    ['the outstanding hours', '32.5 h'],
    ['the days left', '689 days'],
    ['the pace', 'About 1.5 h a month'],
    ['the remaining clinical hours', '24.5 h to go'],
    ['the non-clinical hours that can still count', '8 h more can count'],
  ])('27.5 logged hours show %s', async (_, expectedText) => {
    await renderDashboard({activities: buildActivities(23.5, 4)});
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the ring and the bars have text equivalents', async () => {
    await renderDashboard({activities: buildActivities(23.5, 4)});
    expect(screen.getByLabelText('27.5 of 60 hours logged')).toBeOnTheScreen();
    expect(screen.getByLabelText('Clinical or scientific: 23.5 of 48 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Non-clinical: 4 of up to 12 h')).toBeOnTheScreen();
  });

  test('40 clinical and 20 non-clinical hours leave 8 clinical hours outstanding', async () => {
    await renderDashboard({activities: buildActivities(40, 20)});
    expect(screen.getByText('8 h')).toBeOnTheScreen();
    expect(screen.getByText('clinical outstanding')).toBeOnTheScreen();
    expect(screen.getByText(/^52 of your 60 logged hours count/)).toBeOnTheScreen();
  });

  test('48 clinical and 12 non-clinical hours are "Hours met"', async () => {
    await renderDashboard({activities: buildActivities(48, 12)});
    expect(screen.getByText('Hours met')).toBeOnTheScreen();
  });

  test('hours from before first registration are named', async () => {
    await renderDashboard({activities: buildActivities(10, 4), user: {firstRegistrationDate: '2026-06-15'}});
    expect(screen.getByText('Your total includes 10 h from before you first registered.')).toBeOnTheScreen();
  });

  test('a pro-rated requirement is called an estimate', async () => {
    await renderDashboard({user: {firstRegistrationDate: '2027-01-04'}});
    expect(screen.getByText(/^39 hours is an estimate/)).toBeOnTheScreen();
  });

  test('only the five newest activities are listed', async () => {
    const activities = [1, 2, 3, 4, 5, 6].map(day => buildActivity({title: `Day ${day}`, endDate: `2026-06-0${day}`}));
    await renderDashboard({activities});
    const titles = screen.getAllByText(/^Day \d/).map(element => element.props.children);
    expect(titles).toEqual(['Day 6', 'Day 5', 'Day 4', 'Day 3', 'Day 2']);
  });

  test('the logging buttons and category figures come before the prompts', async () => {
    await renderDashboard({user: {registrationExpiry: '2026-11-30', emailConfirmed: false}});
    const expectedTexts = ['Add manually', 'Non-clinical', 'Have you renewed your registration?', 'Confirm your email'];
    const texts = screen.getAllByText(/./).map(element => element.props.children);
    expect(texts.filter(text => expectedTexts.includes(text))).toEqual(expectedTexts);
  });

  test('no total shows before the first pull completes', async () => {
    await renderDashboard({activities: buildActivities(23.5, 4), hasPulled: false, isOnline: false});
    expect(screen.getByText(/hasn’t reached this phone yet/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/hours logged/)).toBeNull();
  });
});

describe('cycle rollover', () => {
  test('the next cycle opens at midnight on 1 December, offline', async () => {
    await renderDashboard({now: '2028-11-30T23:59:00+11:00', activities: buildActivities(48, 12), isOnline: false});
    expect(screen.getByText('Last day')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('1 Dec 2028 – 30 Nov 2031')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 60 hours logged')).toBeOnTheScreen();
  });

  test('the closed cycle gets a card with its result', async () => {
    await renderDashboard({now: '2028-12-01T08:00:00+11:00', activities: buildActivities(40, 20)});
    expect(screen.getByText('Your 2025–2028 cycle has closed')).toBeOnTheScreen();
    expect(screen.getByText('You logged 60 of 60 hours. It ended 8 clinical hours short.')).toBeOnTheScreen();
  });

  test('a user who skipped a whole cycle gets a card for each closed cycle', async () => {
    await renderDashboard({now: '2032-02-01T08:00:00+11:00'});
    const titles = screen.getAllByText(/cycle has closed/).map(element => element.props.children);
    expect(titles).toEqual(['Your 2028–2031 cycle has closed', 'Your 2025–2028 cycle has closed']);
  });

  test('each card opens the summary of its own cycle', async () => {
    await renderDashboard({now: '2032-02-01T08:00:00+11:00'});
    await pressButton('View its summary');
    expect(screen.getByRole('heading', {name: 'CPD summary 2025–2028'})).toBeOnTheScreen();
  });

  test('a cycle that closed before sign-up gets no card', async () => {
    await renderDashboard();
    expect(screen.queryByText(/cycle has closed/)).toBeNull();
  });

  test('a dismissed card stays dismissed after a restart', async () => {
    const {restartApp} = await renderDashboard({now: '2029-02-01T08:00:00+11:00'});
    await pressButton('Dismiss');
    await restartApp();
    expect(screen.queryByText(/cycle has closed/)).toBeNull();
  });
});

describe('registration renewal', () => {
  test('nothing is asked on the expiry date itself', async () => {
    await renderDashboard({now: '2026-11-30T20:00:00+11:00', user: {registrationExpiry: '2026-11-30'}});
    expect(screen.queryByText('Have you renewed your registration?')).toBeNull();
  });

  test('one tap moves a passed expiry to the next 30 November', async () => {
    const {api} = await renderDashboard({user: {registrationExpiry: '2026-11-30'}});
    await pressButton('Yes, to 30 Nov 2027');
    expect(api.getRequests('PUT /me')[0].body).toEqual({registrationExpiry: '2027-11-30'});
  });

  test('"Not yet" hides the question', async () => {
    await renderDashboard({user: {registrationExpiry: '2026-11-30'}});
    await pressButton('Not yet');
    expect(screen.queryByText('Have you renewed your registration?')).toBeNull();
  });
});

test('a Retry of the first sync that fails says so', async () => {
  await renderDashboard({isOnline: false, hasPulled: false});
  await pressButton('Retry');
  expect(screen.getByText(/^Couldn’t sync/)).toBeOnTheScreen();
});
