import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {NAME_LABEL, openCycleStep, renderOnboarding} from '../../test/onboardingScreens';
import {flushPromises} from '../../test/renderApp';
import {pressButton} from '../../test/userActions';

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushPromises();
}

test('Android’s back button keeps the values of each earlier step', async () => {
  await renderOnboarding();
  await openCycleStep();
  await pressHardwareBack();
  expect(screen.getByLabelText('Registration number')).toHaveDisplayValue('DEN0001234567');
  await pressHardwareBack();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Mia Trần');
});

test('Android’s back button keeps the values of the step that it closes', async () => {
  await renderOnboarding();
  await openCycleStep();
  await pressHardwareBack();
  await pressHardwareBack();
  await pressButton('Continue');
  expect(screen.getByLabelText('Registration number')).toHaveDisplayValue('DEN0001234567');
});
