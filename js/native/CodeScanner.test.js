import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {getDefaultCameraDevice} from 'react-native-vision-camera';

import {CodeScanner} from './CodeScanner';

// Each mocked output exposes `emitFrame`, which calls back in its library's result shape.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  useObjectOutput: ({onObjectsScanned}) => ({
    emitFrame: values => onObjectsScanned(values.map(value => ({type: 'qr', value}))),
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: ({onBarcodeScanned}) => ({
    emitFrame: values => onBarcodeScanned(values.map(rawValue => ({format: 'qr-code', rawValue}))),
  }),
}));

async function renderScanner(props) {
  const handlers = {onCode: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn()};
  render(<CodeScanner isActive isTorchOn={false} {...handlers} {...props} />);
  await act(async () => {});
  return handlers;
}

function getCamera() {
  return screen.UNSAFE_getByType('Camera');
}

beforeEach(() => getDefaultCameraDevice.mockResolvedValue({id: 'back', hasTorch: true}));

test('reports the first readable code of a frame', async () => {
  const {onCode} = await renderScanner();

  getCamera().props.outputs[0].emitFrame([undefined, '{"v":1}', 'other']);

  expect(onCode.mock.calls).toEqual([['{"v":1}']]);
});

test('ignores a frame without a code', async () => {
  const {onCode} = await renderScanner();

  getCamera().props.outputs[0].emitFrame([]);

  expect(onCode).not.toHaveBeenCalled();
});

test('ignores a frame that arrives after it was paused', async () => {
  const {onCode} = await renderScanner({isActive: false});

  getCamera().props.outputs[0].emitFrame(['{"v":1}']);

  expect(onCode).not.toHaveBeenCalled();
});

test('is ready once the camera has started', async () => {
  const {onReady} = await renderScanner();

  fireEvent(getCamera(), 'started');

  expect(onReady.mock.calls).toEqual([[{hasTorch: true}]]);
});

test('sets the torch only once the camera has started', async () => {
  await renderScanner({isTorchOn: true});
  expect(getCamera().props.torchMode).toBeUndefined();

  fireEvent(getCamera(), 'started');

  expect(getCamera().props.torchMode).toBe('on');
});

test('never sets the torch of a camera without one', async () => {
  getDefaultCameraDevice.mockResolvedValue({id: 'back', hasTorch: false});
  await renderScanner();

  fireEvent(getCamera(), 'started');

  expect(getCamera().props.torchMode).toBeUndefined();
});

test.each([
  ['the phone has no back camera', () => Promise.resolve(undefined)],
  ['the cameras cannot be listed', () => Promise.reject(new Error('CameraX failed to initialise'))],
])('is unavailable when %s', async (_, findDevice) => {
  getDefaultCameraDevice.mockImplementation(findDevice);

  const {onUnavailable} = await renderScanner();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when the camera fails to start', async () => {
  const {onUnavailable} = await renderScanner();

  fireEvent(getCamera(), 'error', new Error('Camera is in use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('keeps scanning after a torch error', async () => {
  const {onUnavailable} = await renderScanner();
  fireEvent(getCamera(), 'started');

  fireEvent(getCamera(), 'error', new Error('There is a new enableTorch being set'));

  expect(onUnavailable).not.toHaveBeenCalled();
});
