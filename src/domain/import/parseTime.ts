import type { LocalTime } from '../time/timestamp';

interface TimeOfDay {
  localTime: LocalTime;
  isUtc: boolean;
}

const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h](\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?)?\s?(?:([ap])\.?\s?m\.?)?\s?(z|utc|gmt|(?:utc|gmt)?[+-]\d{2}(?::?\d{2})?)?$/i;
const UTC_ZONE_PATTERN = /^[a-z]*([+-][0:]+)?$/i;

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Parses `20:05`, `8:05:00 PM`, `8 pm` or `20:05+01:00`. An offset leaves the time as written. */
export function parseTime(text: string): TimeOfDay | null {
  const [, hourText, minuteText, meridiem, zone] = TIME_PATTERN.exec(text) ?? [];
  if (!minuteText && !meridiem) return null;
  const clockHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (clockHour > (meridiem ? 12 : 23) || minute > 59) return null;
  const hour = meridiem ? (clockHour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : clockHour;
  return {
    localTime: `${padNumber(hour)}:${padNumber(minute)}`,
    isUtc: zone !== undefined && UTC_ZONE_PATTERN.test(zone),
  };
}
