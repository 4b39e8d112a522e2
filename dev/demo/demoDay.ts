import {
  listDates,
  getTrailingRange,
  MS_PER_MINUTE,
  type LocalDate,
} from '../../src/domain/time/localDate';
import { toMinuteOfDay } from '../../src/domain/time/minuteOfDay';
import { createTimestamp, type LocalTime, type Timestamp } from '../../src/domain/time/timestamp';

export interface DemoOptions {
  now: Timestamp;
  timeZone: string;
  /** The journal ends today. 0 gives an onboarded journal with no records. */
  dayCount: number;
  seed?: number;
}

export interface DemoDay {
  localDate: LocalDate;
  /** 0 for the journal's first day. */
  index: number;
  daysAgo: number;
  /** 0 on the day of the weekly dose, which is today's weekday. */
  daysSinceWeeklyDose: number;
  getTimestamp(localTime: LocalTime): Timestamp;
}

const NOON_MINUTE = 12 * 60;

export function listDemoDays({ now, timeZone, dayCount }: DemoOptions): DemoDay[] {
  return listDates(getTrailingRange(now.localDate, dayCount)).map((localDate, index) => {
    const daysAgo = dayCount - 1 - index;
    // One zone lookup a day keeps ten years quick. No demo record falls in a transition hour.
    const noon = createTimestamp(localDate, '12:00', timeZone);
    return {
      localDate,
      index,
      daysAgo,
      daysSinceWeeklyDose: (7 - (daysAgo % 7)) % 7,
      getTimestamp(localTime) {
        const minuteOfDay = toMinuteOfDay(localTime);
        return { at: noon.at + (minuteOfDay - NOON_MINUTE) * MS_PER_MINUTE, localDate, localTime };
      },
    };
  });
}
