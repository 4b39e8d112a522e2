import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, InlinePickerProps, PickerRequest } from '../services/coreServices';

/** The picker runs in UTC, so that no time zone is applied to the wall-clock text. */
function toPickerOptions({ mode, value, maximumDate }: PickerRequest): {
  mode: PickerRequest['mode'];
  value: Date;
  maximumDate: Date | undefined;
  timeZoneName: string;
} {
  return {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59Z`) : undefined,
    timeZoneName: 'UTC',
  };
}

function toPickedValue(mode: PickerRequest['mode'], date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function InlinePicker(props: InlinePickerProps): ReactElement {
  return (
    <NativePicker
      {...toPickerOptions(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(toPickedValue(props.mode, date))}
    />
  );
}

export function createNativeDateTimePicker(uses24HourClock: boolean): DateTimePicker {
  if (Platform.OS === 'ios') return { presentation: 'inline', InlinePicker };
  return {
    presentation: 'dialog',
    open: (request) =>
      new Promise((resolve) => {
        DateTimePickerAndroid.open({
          ...toPickerOptions(request),
          is24Hour: uses24HourClock,
          onValueChange: (_event, date) => resolve(toPickedValue(request.mode, date)),
          onDismiss: () => resolve(null),
        });
      }),
  };
}
