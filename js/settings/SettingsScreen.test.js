import {screen} from '@testing-library/react-native';
import {buildActivity, buildEvidence, buildUser} from '../../test/builders';
import {createFakeCrashReporter} from '../../test/fakes';
import {renderSettings} from '../../test/settingsScreens';
import {pressButton} from '../../test/userActions';

const UNVERIFIED_CODE = {text: '{}', scannedAt: Date.now()};

function buildUnsyncedLogbook() {
  const evidence = [buildEvidence({uploadState: 'pending'})];
  return {isOnline: false, activities: [buildActivity({syncState: 'pending', evidence})]};
}

test('shows the profile and the version', async () => {
  const {services} = await renderSettings();
  expect(screen.getByText('General dentist · DEN0001234567')).toBeOnTheScreen();
  expect(screen.getByText(`Cuspid ${services.config.appVersion}`)).toBeOnTheScreen();
});

describe('backup', () => {
  test('says when everything is backed up', async () => {
    await renderSettings();
    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  test('counts what waits for a connection', async () => {
    await renderSettings(buildUnsyncedLogbook());
    expect(screen.getByText('1 change and 1 file to back up')).toBeOnTheScreen();
    expect(screen.getByText(/until you’re back online/)).toBeOnTheScreen();
  });

  test.each([
    ['a failed upload', {activities: [buildActivity({evidence: [buildEvidence({uploadState: 'failed'})]})]}],
    ['a scanned code that is not logged', {localValues: {unverifiedCodes: [UNVERIFIED_CODE]}}],
    ['an unfinished first sync', {hasPulled: false, isOnline: false}],
  ])('does not claim a complete backup with %s', async (_name, options) => {
    await renderSettings(options);
    expect(screen.queryByText('Everything is backed up')).toBeNull();
  });

  test('does not call a failed first sync a download', async () => {
    await renderSettings({hasPulled: false, isOnline: false});
    expect(screen.getByText('Your logbook hasn’t reached this phone')).toBeOnTheScreen();
  });

  test('leads to a rejected change', async () => {
    const activity = buildActivity({syncState: 'rejected', syncError: {code: 'activity_limit_reached'}});
    await renderSettings({activities: [activity], rowName: /1 item couldn’t be backed up/});
    expect(screen.getByRole('heading', {name: 'Not backed up'})).toBeOnTheScreen();
  });

  test('Sync now fetches another phone’s changes', async () => {
    const {api} = await renderSettings();
    api.database.updateDocument('user', {fullName: 'Mia Tran'});
    await pressButton(/^Sync now/);
    expect(screen.getByText('Mia Tran')).toBeOnTheScreen();
  });

  test('Sync now says when it fails', async () => {
    await renderSettings({isOnline: false, rowName: /^Sync now/});
    expect(screen.getByText(/^Couldn’t sync/)).toBeOnTheScreen();
  });
});

describe('crash reports', () => {
  test('can be turned off', async () => {
    const crashReporter = createFakeCrashReporter({isAvailable: true});
    await renderSettings({services: {crashReporter}});
    await pressButton(/^Send crash reports/, 'switch');
    expect(await crashReporter.isEnabled()).toBe(false);
    expect(screen.getByRole('switch', {name: /^Send crash reports/})).not.toBeChecked();
  });

  test('are not mentioned in a build without them', async () => {
    await renderSettings({rowName: 'How your data is handled'});
    expect(screen.getByRole('heading', {name: 'What Cuspid keeps'})).toBeOnTheScreen();
    expect(screen.queryByText(/crash reports/i, {includeHiddenElements: true})).toBeNull();
  });
});

describe('signing out', () => {
  test('clears the phone and returns to Welcome', async () => {
    const {services} = await renderSettings({activities: [buildActivity()], rowName: 'Sign out'});
    await pressButton('Sign out');
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('removes a message that was showing', async () => {
    await renderSettings({isOnline: false, rowName: /^Sync now/});
    expect(screen.getByText(/^Couldn’t sync/)).toBeOnTheScreen();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.queryByText(/^Couldn’t sync/)).toBeNull();
  });

  test('first says what would be lost', async () => {
    const localValues = {unverifiedCodes: [UNVERIFIED_CODE]};
    await renderSettings({...buildUnsyncedLogbook(), localValues, rowName: 'Sign out'});
    expect(screen.getByText(/permanently deletes 1 change, 1 file and 1 scanned code/)).toBeOnTheScreen();
  });

  test('can be declined, which keeps the unsynced work', async () => {
    await renderSettings({...buildUnsyncedLogbook(), rowName: 'Sign out'});
    await pressButton('Stay signed in');
    expect(screen.getByText('1 change and 1 file to back up')).toBeOnTheScreen();
  });

  test('warns about an unconfirmed email', async () => {
    await renderSettings({user: buildUser({emailConfirmed: false}), rowName: 'Sign out'});
    expect(screen.getByText(/You haven’t confirmed mia.nguyen@example.com/)).toBeOnTheScreen();
  });
});
