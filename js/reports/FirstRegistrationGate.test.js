import {screen} from '@testing-library/react-native';
import {buildUser} from '../../test/builders';
import {renderApp} from '../../test/renderApp';
import {findShareButton, getPrintedHtml, openReports} from '../../test/reportScreens';
import {pickDate, pressButton} from '../../test/userActions';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T09:00:00+11:00'), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

const QUESTION = 'Were you registered for all of 2022–2025?';

async function exportEarlierCycle(name = /2022–2025/) {
  await pressButton(/^Cycle: /);
  await pressButton(name, 'radio');
  await pressButton('Export PDF');
}

test('prints no earlier cycle before the question is answered', async () => {
  const {services} = await openReports();

  await exportEarlierCycle();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(services.pdfGenerator.getCalls()).toEqual([]);
});

test('remembers "yes" across a restart', async () => {
  const {services, restartApp} = await openReports({isOnline: false});
  await exportEarlierCycle();
  await pressButton('Yes, the whole cycle');
  await findShareButton();
  expect(getPrintedHtml(services)).toContain('60 hours were outstanding');

  await restartApp();
  await pressButton('Reports', 'tab');
  await exportEarlierCycle();

  expect(await findShareButton()).toBeOnTheScreen();
});

test('asks again for a cycle before the confirmed one', async () => {
  await openReports({localValues: {registeredSinceDate: '2022-12-01'}});

  await exportEarlierCycle(/2019–2022/);

  expect(screen.getByText('Were you registered for all of 2019–2022?')).toBeOnTheScreen();
});

test('pro-rates from a later first registration, also offline', async () => {
  const {services, api, setOnline} = await openReports({isOnline: false});
  await exportEarlierCycle();
  await pressButton('No, I first registered later');
  await pickDate(services, 'First registration date', '2024-06-15');
  expect(screen.getByText('That’s an estimated 30 hours for 2022–2025.')).toBeOnTheScreen();

  await pressButton('Save and continue');
  await findShareButton();
  await setOnline(true);

  expect(getPrintedHtml(services)).toContain('rounded up, is 30 hours');
  expect(api.getRequests('PUT /me')).toMatchObject([{body: {firstRegistrationDate: '2024-06-15'}}]);
});

test('stays on the question when the answer cannot be saved', async () => {
  const {services} = await openReports();
  await exportEarlierCycle();
  services.storage.setFull(true);

  await pressButton('Yes, the whole cycle');

  expect(screen.getByText(/Your phone couldn’t save this/)).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('needs no question when the first registration date is known', async () => {
  await openReports({user: buildUser({firstRegistrationDate: '2024-06-15'})});

  await exportEarlierCycle();

  expect(await findShareButton()).toBeOnTheScreen();
});

test('also asks when the dashboard opens the preview', async () => {
  await renderApp({user: buildUser({createdAt: '2024-01-01T00:00:00.000Z'})});

  await pressButton('View its summary');

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});
