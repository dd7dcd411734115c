import {act, screen} from '@testing-library/react-native';
import {buildActivity} from '../../test/builders';
import {failWithNetworkError, replyError, waitForever} from '../../test/fakeApi';
import {createFakeLocation, createFakePermissions} from '../../test/fakes';
import {flushPromises} from '../../test/renderApp';
import {buildScanPreview, openScanScreen, PAYLOAD, QR_TEXT, SCANNED_ACTIVITY} from '../../test/scanScreen';
import {pressButton} from '../../test/userActions';

jest.useFakeTimers();

const POSITION = {lat: -33.82, lng: 151.19};
const rejectCall = () => Promise.reject(new Error('No current activity'));
const answerAlreadyLogged = () => ({status: 'already_logged', activityId: SCANNED_ACTIVITY.id});

describe('a valid code', () => {
  test('seen on many frames makes one request', async () => {
    const {api, showCode} = await openScanScreen({routes: {'POST /scans/preview': waitForever}});
    await showCode(QR_TEXT, 30);
    expect(screen.getByText('Verifying code…')).toBeOnTheScreen();
    expect(api.getRequests('POST /scans/preview')).toHaveLength(1);
  });

  test('shows its title, provider, hours and category before anything is saved', async () => {
    const {api, showCode} = await openScanScreen();
    await showCode();
    for (const text of [SCANNED_ACTIVITY.title, SCANNED_ACTIVITY.providerName, '6.5 h', 'Clinical']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(api.getRequests('POST /scans')).toEqual([]);
  });

  test('is saved with one press, and shows the new progress', async () => {
    const {showCode} = await openScanScreen({activities: [buildActivity({hours: 2})]});
    await showCode();
    await pressButton('Save to my logbook');
    expect(screen.getByText(/^8.5 of 60 hours for/, {includeHiddenElements: true})).toBeOnTheScreen();
  });

  test('links to its activity once saved', async () => {
    const {showCode} = await openScanScreen();
    await showCode();
    await pressButton('Save to my logbook');
    await pressButton('View activity');
    expect(screen.getByRole('heading', {name: SCANNED_ACTIVITY.title})).toBeOnTheScreen();
  });

  test('is still saved to the account when the phone’s storage is full', async () => {
    const {services, showCode} = await openScanScreen();
    services.storage.setFull(true);
    await showCode();
    await pressButton('Save to my logbook');
    expect(screen.getByText(/It’s safe in your account/)).toBeOnTheScreen();
  });

  test('that is still in view after Scan another code is not read again', async () => {
    const {api, showCode} = await openScanScreen();
    await showCode();
    await pressButton('Scan another code');
    await showCode();
    expect(api.getRequests('POST /scans/preview')).toHaveLength(1);
  });

  test('is read again two seconds after Scan another code', async () => {
    const {api, showCode} = await openScanScreen();
    await showCode();
    await pressButton('Scan another code');
    act(() => jest.advanceTimersByTime(2000));
    await showCode();
    expect(api.getRequests('POST /scans/preview')).toHaveLength(2);
  });

  test.each([
    ['Replace my entry', 'manual-1'],
    ['Keep both', undefined],
  ])('for a course added by hand: %s sends replaceActivityId %s', async (label, expectedId) => {
    const manualActivity = {id: 'manual-1', title: 'Endo day', hours: 6};
    const {api, showCode} = await openScanScreen({
      routes: {'POST /scans/preview': () => buildScanPreview({manualActivity})},
    });
    await showCode();
    await pressButton(label);
    expect(api.getRequests('POST /scans')[0].body).toEqual({...PAYLOAD, replaceActivityId: expectedId});
  });
});

describe('the outbox', () => {
  function openWithPendingActivity() {
    return openScanScreen({
      activities: [buildActivity({syncState: 'pending'})],
      routes: {'POST /activities': () => replyError(503, 'service_unavailable')},
    });
  }

  test('is flushed before a code is verified', async () => {
    const {api, showCode} = await openWithPendingActivity();
    api.setRoute('POST /scans/preview', () =>
      buildScanPreview({title: `${api.database.listActivities().length} synced`}),
    );
    api.resetRoute('POST /activities');
    await showCode();
    expect(screen.getByText('1 synced')).toBeOnTheScreen();
  });

  test('postpones the verification when it cannot be flushed', async () => {
    const {api, showCode} = await openWithPendingActivity();
    await showCode();
    expect(api.getRequests('POST /scans/preview')).toEqual([]);
  });

  test.each([
    ['fails', () => replyError(503, 'service_unavailable'), 'Couldn’t verify this code'],
    ['is unreachable', failWithNetworkError, 'Connect to verify this code'],
    ['stalls', waitForever, 'Connect to verify this code'],
  ])('that is unsent because the server %s names that cause', async (description, handler, expectedTitle) => {
    const {api, showCode} = await openWithPendingActivity();
    api.setRoute('POST /activities', handler);
    await showCode();
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('is asked for only after its explanation is accepted, and is then saved', async () => {
    const {api, services, showCode} = await openScanScreen({services: {location: createFakeLocation(POSITION)}});
    await showCode();
    expect(services.permissions.getRequestedNames()).toEqual(['camera']);

    await pressButton('Add your location');
    await pressButton('Save to my logbook');
    expect(api.getRequests('POST /scans')[0].body).toEqual({...PAYLOAD, ...POSITION});
  });

  test('is not sent without permission', async () => {
    const {api, showCode} = await openScanScreen({services: {location: createFakeLocation(POSITION)}});
    await showCode();
    await pressButton('Save to my logbook');
    expect(api.getRequests('POST /scans')[0].body).toEqual(PAYLOAD);
  });

  test('is no longer offered once its request has rejected', async () => {
    const permissions = {...createFakePermissions({camera: 'granted'}), request: rejectCall};
    const {showCode} = await openScanScreen({services: {permissions}});
    await showCode();
    await pressButton('Add your location');
    expect(screen.queryByText('Add your location?')).toBeNull();
  });

  test('does not delay the save while there is no fix', async () => {
    const services = {permissions: createFakePermissions({location: 'granted'}), location: {getPosition: waitForever}};
    const {showCode} = await openScanScreen({services});
    await showCode();
    await pressButton('Save to my logbook');
    expect(screen.getByText('Saved to your logbook')).toBeOnTheScreen();
  });
});

describe('a code that is already logged', () => {
  test('opens its entry', async () => {
    const {showCode} = await openScanScreen({
      activities: [SCANNED_ACTIVITY],
      routes: {'POST /scans/preview': answerAlreadyLogged},
    });
    await showCode();
    expect(screen.getByText('Already logged')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: SCANNED_ACTIVITY.title})).toBeOnTheScreen();
  });

  test('says so while its entry has not reached this phone', async () => {
    const {showCode} = await openScanScreen({routes: {'POST /scans/preview': answerAlreadyLogged}});
    await showCode();
    expect(screen.getByText(/The entry will open as soon as this phone has synced/)).toBeOnTheScreen();
  });

  test('on another phone opens its entry after a sync', async () => {
    const {api, showCode} = await openScanScreen({routes: {'POST /scans/preview': answerAlreadyLogged}});
    api.database.putActivity(SCANNED_ACTIVITY);
    await showCode();
    await flushPromises();
    expect(screen.getByRole('heading', {name: SCANNED_ACTIVITY.title})).toBeOnTheScreen();
  });
});

describe('Code not recognised', () => {
  test('is shown with Add manually when the server refuses the code', async () => {
    const {showCode} = await openScanScreen({routes: {'POST /scans/preview': () => replyError(422, 'not_recognised')}});
    await showCode();
    expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add manually'})).toBeOnTheScreen();
  });

  test('is shown for any other QR code, which is not sent to the server', async () => {
    const {api, showCode} = await openScanScreen();
    await showCode('WIFI:S:Congress;P:secret;;');
    expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
    expect(api.getRequests('POST /scans/preview')).toEqual([]);
  });

  test('leads back to the camera for another code', async () => {
    const {showCode} = await openScanScreen();
    await showCode('https://example.com/menu');
    await pressButton('Scan another code');
    await showCode();
    expect(screen.getByRole('button', {name: 'Save to my logbook'})).toBeOnTheScreen();
  });
});

describe('a code that cannot be verified', () => {
  test('offline says to connect, and that the code expires', async () => {
    const {showCode} = await openScanScreen({isOnline: false});
    await showCode();
    expect(screen.getByText('Connect to verify this code')).toBeOnTheScreen();
    expect(screen.getByText(/^We’ve kept the code.*expire 24 hours after the course ends/)).toBeOnTheScreen();
  });

  test('is verified by Try again once the phone is online', async () => {
    const {showCode, setOnline} = await openScanScreen({isOnline: false});
    await showCode();
    await setOnline(true);
    await pressButton('Try again');
    expect(screen.getByRole('button', {name: 'Save to my logbook'})).toBeOnTheScreen();
  });

  test('does not claim to be kept when the phone’s storage is full', async () => {
    const {services, showCode} = await openScanScreen({isOnline: false});
    services.storage.setFull(true);
    await showCode();
    expect(screen.getByText(/^Your phone couldn’t keep the code/)).toBeOnTheScreen();
  });

  test.each([
    [503, 'service_unavailable', 'Couldn’t verify this code'],
    [409, 'activity_limit_reached', 'Your logbook is full'],
  ])('after a save answered %i %s says "%s"', async (status, code, expectedTitle) => {
    const {showCode} = await openScanScreen({routes: {'POST /scans': () => replyError(status, code)}});
    await showCode();
    await pressButton('Save to my logbook');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
