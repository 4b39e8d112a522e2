import type { DecimalSeparator } from '../numbers/parseDecimal';
import { roundTo } from '../numbers/roundTo';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/timestamp';
import { convertFromKg, convertFromMl, type DisplayUnits } from '../units/units';

export interface DeviceLocale {
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  /** An ISO 3166 code such as `GB`. */
  regionCode: string | null;
  decimalSeparator: DecimalSeparator;
  usesUsUnits: boolean;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthAndYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export type DateStyle = keyof typeof DATE_STYLES;

/** Formats values for display, in the device's locale and the user's units. */
export interface Formatter extends DisplayUnits {
  locale: DeviceLocale;
  /** Groups thousands. `maxFractionDigits` defaults to 0. */
  formatNumber(value: number, maxFractionDigits?: number, minFractionDigits?: number): string;
  /** Like `formatNumber`, with a plus or minus sign unless the rounded value is 0. */
  formatChange(value: number, fractionDigits: number): string;
  /** Text for a number field, which `parseDecimal` reads back. Null gives blank text. */
  formatInput(value: number | null): string;
  /** `1 dose`, `2 doses`. */
  formatCount(count: number, singular: string, plural?: string): string;
  /** The number alone, in `weightUnit`. */
  formatWeight(weightKg: number): string;
  /** The number alone, in `volumeUnit`. */
  formatVolume(volumeMl: number): string;
  formatDate(localDate: LocalDate, style: DateStyle): string;
  /** `Today`, `Yesterday`, `Tomorrow` or the date, with its year when that is not the current one. */
  formatDay(localDate: LocalDate, today: LocalDate): string;
  formatTime(localTime: LocalTime): string;
  /** `7h 30m`. */
  formatDuration(minutes: number): string;
}

/** Constructing an Intl format is slow on Hermes, so each is built once. */
function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

export function createFormatter(locale: DeviceLocale, units: DisplayUnits): Formatter {
  const { weightUnit, volumeUnit } = units;
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatNumber(value: number, maxFractionDigits = 0, minFractionDigits = 0): string {
    // On iOS, Hermes rounds a half to the even digit: 72.25 would print as 72.2.
    const roundedValue = roundTo(value, maxFractionDigits);
    return getOrCreate(
      numberFormats,
      `${minFractionDigits}-${maxFractionDigits}`,
      () =>
        new Intl.NumberFormat(locale.languageTag, {
          minimumFractionDigits: minFractionDigits,
          maximumFractionDigits: maxFractionDigits,
        }),
    ).format(roundedValue);
  }

  function formatUtc(isoText: string, key: string, options: Intl.DateTimeFormatOptions): string {
    return getOrCreate(
      dateFormats,
      key,
      () => new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' }),
    ).format(Date.parse(isoText));
  }

  function formatDate(localDate: LocalDate, style: DateStyle): string {
    return formatUtc(localDate, style, DATE_STYLES[style]);
  }

  return {
    locale,
    weightUnit,
    volumeUnit,
    formatNumber,
    formatDate,
    formatChange(value, fractionDigits) {
      const magnitude = roundTo(Math.abs(value), fractionDigits);
      const text = formatNumber(magnitude, fractionDigits, fractionDigits);
      if (magnitude === 0) return text;
      return `${value > 0 ? '+' : '−'}${text}`;
    },
    formatInput: (value) =>
      value === null ? '' : String(value).replace('.', locale.decimalSeparator),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count, 2)} ${count === 1 ? singular : plural}`,
    formatWeight: (weightKg) => formatNumber(convertFromKg(weightKg, weightUnit), 1, 1),
    formatVolume: (volumeMl) =>
      formatNumber(convertFromMl(volumeMl, volumeUnit), volumeUnit === 'oz' ? 1 : 0),
    formatDay(localDate, today) {
      const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
      return (
        RELATIVE_DAY_NAMES[countDaysBetween(today, localDate)] ??
        formatDate(localDate, isCurrentYear ? 'weekdayAndDate' : 'medium')
      );
    },
    formatTime: (localTime) =>
      locale.uses24HourClock
        ? localTime
        : formatUtc(`1970-01-01T${localTime}:00Z`, 'time', {
            hour: 'numeric',
            minute: '2-digit',
            // With `hour12`, Hermes prints noon as 0:00 in a locale whose default is 24 hours.
            hourCycle: 'h12',
          }),
    formatDuration(minutes) {
      const totalMinutes = Math.round(minutes);
      const hours = Math.floor(totalMinutes / 60);
      if (hours === 0) return `${totalMinutes}m`;
      return totalMinutes % 60 === 0 ? `${hours}h` : `${hours}h ${totalMinutes % 60}m`;
    },
  };
}
