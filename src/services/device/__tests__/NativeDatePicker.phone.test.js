import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeDatePicker from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date('2025-06-10T13:05');
const PICKED_DAY = new Date('2025-06-09T13:05');
const PICKED_TIME = new Date('2025-06-09T08:30');

function renderPicker(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDatePicker mode="datetime" value={VALUE} hasValue {...handlers} {...props} />);
  return handlers;
}

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

test('Android asks for the date and then for the time on that date', async () => {
  const { onChange, onClose } = renderPicker('android');
  await act(async () => getDialog().onValueChange({}, PICKED_DAY));
  expect(getDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });
  await act(async () => getDialog().onValueChange({}, PICKED_TIME));
  expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['onDismiss', 'onError'])(
  '%s closes an Android dialog without a change',
  async (name) => {
    const { onChange, onClose } = renderPicker('android');
    await act(async () => getDialog()[name]());
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  },
);

test('iOS reports each change of the spinner', () => {
  const { onChange } = renderPicker('ios');
  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, PICKED_TIME);
  expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
});

test('the English time spinner on iOS has a 24-hour locale', () => {
  renderPicker('ios', { language: 'en' });
  expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe('en_GB');
});

test('an empty field on iOS takes the value that the spinner opens with', () => {
  const { onChange } = renderPicker('ios', { hasValue: false });
  expect(onChange).toHaveBeenCalledWith(VALUE);
});
