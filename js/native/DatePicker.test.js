import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(props) {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(<DatePicker isVisible value="2025-12-01" {...handlers} {...props} />);
  return handlers;
}

function getNativePicker() {
  return screen.UNSAFE_getByType('DateTimePicker');
}

/** Android's dialog has its own buttons. On iOS, the sheet around the picker has them. */
function closePicker({type, date, iosButtonLabel}) {
  fireEvent(getNativePicker(), 'change', {type, nativeEvent: {timestamp: date.getTime()}}, date);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText(iosButtonLabel));
  }
}

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 11, 8)}));

afterEach(() => jest.useRealTimers());

test('confirms the local date, not the UTC date', () => {
  const {onConfirm} = renderPicker();

  closePicker({type: 'set', date: new Date(2025, 11, 1, 0, 0), iosButtonLabel: 'Done'});

  expect(onConfirm.mock.calls).toEqual([['2025-12-01']]);
});

test('reports a cancellation', () => {
  const {onConfirm, onCancel} = renderPicker();

  closePicker({type: 'dismissed', date: new Date(), iosButtonLabel: 'Cancel'});

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('includes the whole of the first and the last day in the range', () => {
  renderPicker({minimumDate: '2025-12-01', maximumDate: '2025-12-31'});

  expect(getNativePicker().props).toMatchObject({
    minimumDate: new Date(2025, 11, 1),
    maximumDate: new Date(2025, 11, 31, 23, 59, 59, 999),
  });
});

test.each([
  ['today without a value', {value: null}, new Date(2027, 0, 11, 12)],
  ['the minimum for an earlier value', {minimumDate: '2026-03-01'}, new Date(2026, 2, 1, 12)],
  ['the maximum for a later value', {maximumDate: '2025-06-30'}, new Date(2025, 5, 30, 12)],
])('opens on %s', (_, props, expectedDate) => {
  renderPicker(props);

  expect(getNativePicker().props.value).toEqual(expectedDate);
});
