import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { createTimestamp, toTimestamp } from '../domain/time/timestamp';
import type {
  Clock,
  DateTimePicker,
  InlinePickerProps,
  PickerRequest,
} from '../services/coreServices';

interface PickerOptions {
  mode: PickerRequest['mode'];
  value: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

/**
 * A calendar runs in the device's `timeZone`, in which it marks today and disables later days. A
 * clock runs in UTC, where no daylight-saving transition skips a time.
 */
function toPickerOptions(
  { mode, value, maximumDate }: PickerRequest,
  timeZone: string,
): PickerOptions {
  if (mode === 'time') {
    return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'UTC' };
  }
  return {
    mode,
    value: new Date(createTimestamp(value, '12:00', timeZone).at),
    maximumDate: maximumDate
      ? new Date(createTimestamp(maximumDate, '23:59', timeZone).at)
      : undefined,
    timeZoneName: timeZone,
  };
}

function toPickedValue({ mode, timeZoneName }: PickerOptions, date: Date): string {
  const { localDate, localTime } = toTimestamp(date.getTime(), timeZoneName);
  return mode === 'date' ? localDate : localTime;
}

export function createNativeDateTimePicker(clock: Clock, uses24HourClock: boolean): DateTimePicker {
  function InlinePicker(props: InlinePickerProps): ReactElement {
    const options = toPickerOptions(props, clock.getTimeZone());
    return (
      <NativePicker
        {...options}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={props.colorScheme}
        accentColor={props.accentColor}
        onValueChange={(_event, date) => props.onChange(toPickedValue(options, date))}
      />
    );
  }

  function openDialog(request: PickerRequest): Promise<string | null> {
    const options = toPickerOptions(request, clock.getTimeZone());
    return new Promise((resolve) => {
      DateTimePickerAndroid.open({
        ...options,
        is24Hour: uses24HourClock,
        onValueChange: (_event, date) => resolve(toPickedValue(options, date)),
        onDismiss: () => resolve(null),
      });
    });
  }

  return Platform.OS === 'ios'
    ? { presentation: 'inline', InlinePicker }
    : { presentation: 'dialog', open: openDialog };
}
