import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { nativeDateTimePicker } from '@/device/native/dateTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePickerHost } from './DateTimePickerHost';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const request = { mode: 'date', title: 'Starts', value: new Date('2027-03-20T23:00Z'), timeZone: 'Pacific/Auckland' };
const chosenDate = new Date('2027-03-21T23:00Z');

/** Opens the picker, and returns the props that the library received with the platform's way to close it. */
function openPicker() {
  render(<DateTimePickerHost />);
  let result;
  act(() => {
    result = nativeDateTimePicker.pickDateTime(request);
  });
  if (Platform.OS === 'android') {
    const [props] = DateTimePickerAndroid.open.mock.lastCall;
    return { result, props, confirm: (date) => props.onValueChange({}, date), cancel: () => props.onDismiss() };
  }
  const { props } = screen.UNSAFE_getByType(DateTimePicker);
  const closePicker = (date, buttonName) => {
    act(() => props.onValueChange({}, date));
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
  };
  return { result, props, confirm: (date) => closePicker(date, 'Done'), cancel: (date) => closePicker(date, 'Cancel') };
}

it('shows the value in the requested time zone', () => {
  expect(openPicker().props).toMatchObject({ value: request.value, timeZoneName: 'Pacific/Auckland' });
});

it('resolves with the confirmed date', async () => {
  const { result, confirm } = openPicker();
  confirm(chosenDate);
  await act(() => expect(result).resolves.toEqual(chosenDate));
});

it('resolves with null when a changed date is cancelled', async () => {
  const { result, cancel } = openPicker();
  cancel(chosenDate);
  await act(() => expect(result).resolves.toBeNull());
});
