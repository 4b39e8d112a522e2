import { addDays, type DateRange } from '../../domain/time/localDate';
import { createTimestamp } from '../../domain/time/timestamp';

/** The local midnights that enclose `range`. */
export function getRangeInstants(
  { from, to }: DateRange,
  timeZone: string,
): { startDate: Date; endDate: Date } {
  return {
    startDate: new Date(createTimestamp(from, '00:00', timeZone).at),
    endDate: new Date(createTimestamp(addDays(to, 1), '00:00', timeZone).at),
  };
}
