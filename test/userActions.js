import {act, fireEvent, screen} from '@testing-library/react-native';
import {flushPromises} from './renderApp';

/** Presses the last matching control, which is the one in the topmost dialog or screen. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await flushPromises();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function pickDate(services, label, date) {
  await pressButton(new RegExp(`^${label}:`));
  act(() => services.datePicker.confirmDate(date));
  await flushPromises();
}

export async function pressReturnKey(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushPromises();
}
