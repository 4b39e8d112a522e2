import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../domain/format/formatter';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    usesUsUnits: (locale.measurementSystem ?? locale.regionCode?.toLowerCase()) === 'us',
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization counts from 1 for Sunday.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
  };
}
