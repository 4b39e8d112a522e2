import { MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '../time/minuteOfDay';
import type { LocalTime } from '../time/timestamp';

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

export interface SleepTimes {
  bedTime: LocalTime;
  wakeTime: LocalTime;
}

/** A circular mean, so that 23:30 and 00:30 give midnight rather than noon. */
function averageClockTimes(times: LocalTime[]): LocalTime {
  let sineSum = 0;
  let cosineSum = 0;
  for (const time of times) {
    const angle = toMinuteOfDay(time) * RADIANS_PER_MINUTE;
    sineSum += Math.sin(angle);
    cosineSum += Math.cos(angle);
  }
  const minute = Math.round(Math.atan2(sineSum, cosineSum) / RADIANS_PER_MINUTE);
  return toLocalTime(minute);
}

export function averageSleepTimes(nights: SleepTimes[]): SleepTimes | null {
  if (nights.length === 0) return null;
  return {
    bedTime: averageClockTimes(nights.map(({ bedTime }) => bedTime)),
    wakeTime: averageClockTimes(nights.map(({ wakeTime }) => wakeTime)),
  };
}
