import { useStore } from 'zustand';
import { getGreeting } from '../domain/time/getGreeting';
import type { LocalDate } from '../domain/time/localDate';
import type { Timestamp } from '../domain/time/timestamp';
import { readTimestamp, type TimeStore } from '../stores/timeStore';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './useServices';

const [TimeStoreContext, useTimeStore] = createRequiredContext<TimeStore>('TimeStoreContext');
export { TimeStoreContext };

/** Changes at midnight and on foreground. */
export function useToday(): LocalDate {
  return useStore(useTimeStore(), (now) => now.localDate);
}

export function useGreeting(): string {
  return useStore(useTimeStore(), (now) => getGreeting(now.localTime));
}

/** Changes each minute. For display; stamp a record with `useTimestampReader`. */
export function useCurrentMinute(): Timestamp {
  return useStore(useTimeStore());
}

export function useTimestampReader(): () => Timestamp {
  const { clock } = useServices();
  return () => readTimestamp(clock);
}
