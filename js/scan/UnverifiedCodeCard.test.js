import {screen} from '@testing-library/react-native';
import {replyError, waitForever} from '../../test/fakeApi';
import {createFakeLocation, createFakePermissions} from '../../test/fakes';
import {openScanScreen, PAYLOAD} from '../../test/scanScreen';
import {pressButton} from '../../test/userActions';

const CARD_TITLE = 'A scanned code isn’t logged yet';

async function keepCodeAndRestart(options) {
  const app = await openScanScreen({isOnline: false, ...options});
  await app.showCode();
  await app.restartApp();
  return app;
}

test('a code scanned offline is offered for verification only once the phone is online', async () => {
  const {setOnline} = await keepCodeAndRestart();
  expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Verify now'})).toBeNull();

  await setOnline(true);
  expect(screen.getByRole('button', {name: 'Verify now'})).toBeOnTheScreen();
});

test('a code is kept when the app is closed while its request hangs', async () => {
  await keepCodeAndRestart({isOnline: true, routes: {'POST /scans/preview': waitForever}});
  expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
});

test('the same code scanned twice is kept once', async () => {
  const {showCode, restartApp} = await keepCodeAndRestart();
  await pressButton('Scan');
  await showCode();
  await restartApp();
  expect(screen.getAllByText(CARD_TITLE)).toHaveLength(1);
});

test('saving a kept code removes its card', async () => {
  const {setOnline} = await keepCodeAndRestart();
  await setOnline(true);
  await pressButton('Verify now');
  await pressButton('Save to my logbook');
  await pressButton('Done');
  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

test('a kept code is saved without the location at which it is verified', async () => {
  const services = {
    permissions: createFakePermissions({location: 'granted'}),
    location: createFakeLocation({lat: 1, lng: 2}),
  };
  const {api, setOnline} = await keepCodeAndRestart({services});
  await setOnline(true);
  await pressButton('Verify now');
  await pressButton('Save to my logbook');
  expect(api.getRequests('POST /scans')[0].body).toEqual(PAYLOAD);
});

test('a kept code that has expired is removed', async () => {
  const {setOnline} = await keepCodeAndRestart({
    routes: {'POST /scans/preview': () => replyError(422, 'not_recognised')},
  });
  await setOnline(true);
  await pressButton('Verify now');
  await pressButton('Close');
  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

test('Scan another code does not discard a kept code', async () => {
  const {setOnline, restartApp} = await keepCodeAndRestart();
  await setOnline(true);
  await pressButton('Verify now');
  await pressButton('Scan another code');
  await restartApp();
  expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
});

test('Scan another code discards a code that was just read', async () => {
  const {showCode, restartApp} = await openScanScreen();
  await showCode();
  await pressButton('Scan another code');
  await restartApp();
  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

test('Discard removes the code after a confirmation', async () => {
  await keepCodeAndRestart();
  await pressButton('Discard');
  await pressButton('Discard code');
  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});
