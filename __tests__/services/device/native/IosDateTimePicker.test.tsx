import DateTimePicker from '@react-native-community/datetimepicker';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { IosDateTimePicker } from '@/services/device/native/IosDateTimePicker';

const props = {
  mode: 'datetime',
  title: 'Agreed time',
  value: new Date(2027, 2, 10, 10, 30),
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
} as const;
const laterDate = new Date(2027, 2, 12, 14, 0);

function selectValue(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 120 };
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    { nativeEvent },
    date,
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.clearAllMocks());

test('shows the title', () => {
  render(<IosDateTimePicker {...props} />);

  expect(screen.getByText('Agreed time')).toBeOnTheScreen();
});

test('Done confirms the selected value', async () => {
  render(<IosDateTimePicker {...props} />);

  selectValue(laterDate);
  pressButton('Done');

  await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith(laterDate));
});

test('Done confirms minimumDate for an earlier, unchanged value', async () => {
  render(<IosDateTimePicker {...props} minimumDate={laterDate} />);

  pressButton('Done');

  await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith(laterDate));
});

test('Cancel discards the selected value', async () => {
  render(<IosDateTimePicker {...props} />);

  selectValue(laterDate);
  pressButton('Cancel');

  await waitFor(() => expect(props.onDismiss).toHaveBeenCalledTimes(1));
  expect(props.onConfirm).not.toHaveBeenCalled();
});
