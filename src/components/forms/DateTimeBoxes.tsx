import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import type { LocalTime } from '../../domain/time/timestamp';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useTime';
import { PickerBox } from './PickerBox';

interface BoxProps<Value> {
  label: string;
  value: Value;
  isInvalid?: boolean;
  onChange(value: string): void;
}

interface DateBoxProps extends BoxProps<LocalDate | null> {
  placeholder?: string;
  isFutureAllowed?: boolean;
}

export function DateBox({ value, isFutureAllowed, onChange, ...box }: DateBoxProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const openPicker = useDateTimePicker();

  async function pickDate(): Promise<void> {
    const maximumDate = isFutureAllowed ? undefined : today;
    const localDate = await openPicker({ mode: 'date', value: value ?? today, maximumDate });
    if (localDate !== null) onChange(localDate);
  }

  const text = value === null ? null : formatter.formatDay(value, today);
  return <PickerBox {...box} text={text} icon="calendar-outline" onPress={pickDate} />;
}

export function TimeBox({ value, onChange, ...box }: BoxProps<LocalTime>): ReactElement {
  const formatter = useFormatter();
  const openPicker = useDateTimePicker();

  async function pickTime(): Promise<void> {
    const localTime = await openPicker({ mode: 'time', value });
    if (localTime !== null) onChange(localTime);
  }

  return (
    <PickerBox {...box} text={formatter.formatTime(value)} icon="time-outline" onPress={pickTime} />
  );
}
