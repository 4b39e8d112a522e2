import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { createNativeDateTimePicker } from './nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function createPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeDateTimePicker({ getTimeZone: () => 'Pacific/Auckland' }, true);
}

test.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
])('Android gives back an unchanged %s as the same text', async (mode, value) => {
  DateTimePickerAndroid.open.mockImplementation((options) =>
    options.onValueChange({}, options.value),
  );
  expect(await createPicker('android').open({ mode, value })).toBe(value);
});

test('a dismissed Android dialog gives null', async () => {
  DateTimePickerAndroid.open.mockImplementation((options) => options.onDismiss());
  expect(await createPicker('android').open({ mode: 'time', value: '08:00' })).toBeNull();
});

test("Android's maximum date ends with that day in the device's time zone", () => {
  const request = { mode: 'date', value: '2027-01-11', maximumDate: '2027-01-11' };
  void createPicker('android').open(request);
  expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      maximumDate: new Date('2027-01-11T10:59:00Z'),
      timeZoneName: 'Pacific/Auckland',
    }),
  );
});

test('iOS reports a picked date as text', () => {
  const onChange = jest.fn();
  const element = createPicker('ios').InlinePicker({ mode: 'date', value: '2027-01-11', onChange });
  element.props.onValueChange({}, new Date('2027-01-03T23:00:00Z'));
  expect(onChange).toHaveBeenCalledWith('2027-01-04');
});
