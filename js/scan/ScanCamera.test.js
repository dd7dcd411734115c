import {act, screen} from '@testing-library/react-native';
import {changeAppState} from '../../test/appState';
import {waitForever} from '../../test/fakeApi';
import {createFakePermissions} from '../../test/fakes';
import {openScanScreen} from '../../test/scanScreen';
import {pressButton} from '../../test/userActions';

jest.useFakeTimers();

const rejectCall = () => Promise.reject(new Error('No current activity'));

describe('the camera', () => {
  test('is explained while the system asks for permission', async () => {
    await openScanScreen({services: {permissions: {...createFakePermissions(), request: waitForever}}});
    expect(screen.getByText('Allow camera access')).toBeOnTheScreen();
  });

  test('when refused at the prompt, offers Add manually', async () => {
    const permissions = createFakePermissions();
    permissions.setAnswer('camera', 'denied');
    await openScanScreen({services: {permissions}});
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await pressButton('Add manually');
    expect(screen.getByRole('heading', {name: 'Add activity'})).toBeOnTheScreen();
  });

  test('starts on return from Settings once it is allowed there', async () => {
    const permissions = createFakePermissions({camera: 'blocked'});
    const {services} = await openScanScreen({services: {permissions}});
    await pressButton('Open Settings');
    expect(permissions.getSettingsOpenCount()).toBe(1);

    permissions.setStatus('camera', 'granted');
    await changeAppState('active');
    expect(services.scanner.getProps().isActive).toBe(true);
  });

  test.each(['check', 'request'])('offers Open Settings when permissions.%s rejects', async methodName => {
    await openScanScreen({services: {permissions: {...createFakePermissions(), [methodName]: rejectCall}}});
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
  });

  test('says so when Settings cannot be opened', async () => {
    const permissions = {...createFakePermissions({camera: 'blocked'}), openSettings: rejectCall};
    await openScanScreen({services: {permissions}});
    await pressButton('Open Settings');
    expect(screen.getByText(/^Couldn’t open Settings/)).toBeOnTheScreen();
  });

  test('when missing, is explained without Open Settings', async () => {
    const {services} = await openScanScreen();
    act(() => services.scanner.emitUnavailable());
    expect(screen.getByText('No camera available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Open Settings'})).toBeNull();
  });

  test('runs only in the foreground', async () => {
    const {services} = await openScanScreen();
    await changeAppState('background');
    expect(services.scanner.getProps().isActive).toBe(false);
    await changeAppState('active');
    expect(services.scanner.getProps().isActive).toBe(true);
  });

  test('has a torch', async () => {
    const {services} = await openScanScreen();
    act(() => services.scanner.emitReady());
    await pressButton('Turn torch on');
    expect(services.scanner.getProps().isTorchOn).toBe(true);
  });
});
