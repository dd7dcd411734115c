import {screen} from '@testing-library/react-native';
import {buildActivity, buildEvidence} from '../../test/builders';
import {replyError} from '../../test/fakeApi';
import {renderSettings} from '../../test/settingsScreens';
import {pressButton} from '../../test/userActions';

const ROUTE = 'DELETE /me';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T10:00:00+11:00'), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderDeleteAccount(options) {
  const activities = [
    buildActivity({endDate: '2026-03-02', evidence: [buildEvidence({isDownloaded: true})]}),
    buildActivity({endDate: '2024-03-02'}),
  ];
  return renderSettings({rowName: 'Delete account', activities, routes: {[ROUTE]: () => {}}, ...options});
}

async function deleteAccount() {
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

test('offers an export of each cycle that has activities', async () => {
  await renderDeleteAccount();
  expect(screen.getAllByRole('button', {name: /^Export \d{4}/})).toHaveLength(2);
  expect(screen.getByText('1 activity and 1 evidence file')).toBeOnTheScreen();
});

test('a cycle with evidence is exported with it', async () => {
  await renderDeleteAccount({isOnline: false});
  await pressButton(/^Export 2025–2028/);
  expect(screen.getByRole('heading', {name: 'Export with evidence'})).toBeOnTheScreen();
});

test('a cycle without evidence is exported as a summary', async () => {
  await renderDeleteAccount();
  await pressButton(/^Export 2022–2025/);
  expect(screen.getByRole('heading', {name: 'CPD summary 2022–2025'})).toBeOnTheScreen();
});

test('declining the confirmation deletes nothing', async () => {
  const {api} = await renderDeleteAccount();
  await pressButton('Delete my account');
  await pressButton('Keep my account');
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test('confirming erases the phone’s records, files and tokens', async () => {
  const {services} = await renderDeleteAccount();
  await deleteAccount();
  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(services.files.listPaths()).toEqual([]);
  expect(await services.keychain.getTokens()).toBeNull();
});

test('without a network the logbook stays on the phone', async () => {
  const {services} = await renderDeleteAccount({isOnline: false});
  await deleteAccount();
  expect(screen.getByText(/^No network/)).toBeOnTheScreen();
  expect(services.files.listPaths()).toHaveLength(1);
});

test('a deletion that is repeated after a lost response erases the phone', async () => {
  const {services} = await renderDeleteAccount({routes: {[ROUTE]: () => replyError(401, 'account_deleted')}});
  await deleteAccount();
  expect(await services.storage.getAllKeys()).toEqual([]);
});
