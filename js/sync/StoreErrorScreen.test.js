import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_USER_ID} from '../../test/builders';
import {flushPromises, renderApp} from '../../test/renderApp';
import {localStoreStrings as strings} from '../strings/localStore';

async function press(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await flushPromises();
}

async function launchWithNewerFormat() {
  const {services, restartApp} = await renderApp();
  await services.storage.setItem(`users/${TEST_USER_ID}/formatVersion`, '999');
  await restartApp();
  return services;
}

test('asks for an update when a newer version wrote the store', async () => {
  await launchWithNewerFormat();
  expect(screen.getByText(strings.formatNewer.title)).toBeOnTheScreen();
});

test('erases the store only after a confirmation', async () => {
  const {storage} = await launchWithNewerFormat();
  await press(strings.reset);
  expect(await storage.getAllKeys()).not.toEqual([]);

  await press(strings.confirmReset.confirmLabel);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('opens the logbook on Try again once the storage is readable', async () => {
  const {services, restartApp} = await renderApp();
  jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('database is locked'));
  await restartApp();
  await press(strings.retry);
  expect(screen.getByText('No activities yet')).toBeOnTheScreen();
});
