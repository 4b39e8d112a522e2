import type { LocalDate } from '../domain/time/localDate';
import { createTimestamp, type Timestamp } from '../domain/time/timestamp';
import { readTimestamp } from '../stores/timeStore';
import { useServices } from './useServices';

/** The returned function gives the current time of day on `localDate`, which defaults to today. */
export function useDayTimestampReader(localDate: LocalDate | undefined): () => Timestamp {
  const { clock } = useServices();
  return () => {
    const now = readTimestamp(clock);
    if (localDate === undefined || localDate >= now.localDate) return now;
    return createTimestamp(localDate, now.localTime, clock.getTimeZone());
  };
}
