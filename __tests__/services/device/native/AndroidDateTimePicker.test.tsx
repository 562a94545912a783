import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '@/services/device/native/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const open = jest.mocked(DateTimePickerAndroid.open);
const props = {
  title: 'Agreed time',
  value: new Date(2027, 2, 10, 10, 30),
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};
const selectedDate = new Date(2027, 2, 12, 10, 30);
const selectedTime = new Date(2027, 2, 12, 14, 0);

function getDialog() {
  return open.mock.lastCall?.[0];
}

function selectValue(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 120 };
  act(() => getDialog()?.onValueChange?.({ nativeEvent }, date));
}

beforeEach(() => jest.clearAllMocks());

test.each(['date', 'time'] as const)(
  'the %s mode confirms after one dialog',
  mode => {
    render(<AndroidDateTimePicker {...props} mode={mode} />);

    selectValue(selectedDate);

    expect(getDialog()?.mode).toBe(mode);
    expect(props.onConfirm).toHaveBeenCalledWith(selectedDate);
  },
);

test('the datetime mode opens the time dialog on the selected date', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue(selectedDate);

  expect(getDialog()).toMatchObject({
    mode: 'time',
    value: selectedDate,
    is24Hour: true,
  });
});

test('the datetime mode confirms only the result of the time dialog', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue(selectedDate);
  selectValue(selectedTime);

  expect(props.onConfirm.mock.calls).toEqual([[selectedTime]]);
});

test('a time before minimumDate is raised to it', () => {
  render(
    <AndroidDateTimePicker {...props} mode="time" minimumDate={selectedTime} />,
  );

  selectValue(selectedDate);

  expect(props.onConfirm).toHaveBeenCalledWith(selectedTime);
});

test('cancelling the time dialog discards the selected date', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);
  selectValue(selectedDate);

  getDialog()?.onDismiss?.();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('a dialog error dismisses the picker', () => {
  render(<AndroidDateTimePicker {...props} mode="date" />);

  getDialog()?.onError?.(new Error('E_NO_ACTIVITY'));

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('a new callback is used without reopening the dialog', () => {
  const onConfirm = jest.fn();
  render(<AndroidDateTimePicker {...props} mode="date" />);

  screen.rerender(
    <AndroidDateTimePicker {...props} mode="date" onConfirm={onConfirm} />,
  );
  selectValue(selectedDate);

  expect(open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});

test('unmounting closes the open dialog without a callback', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  screen.unmount();
  getDialog()?.onDismiss?.();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(props.onDismiss).not.toHaveBeenCalled();
});
