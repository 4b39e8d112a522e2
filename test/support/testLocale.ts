import {
  createFormatter,
  type DeviceLocale,
  type Formatter,
} from '../../src/domain/format/formatter';
import type { DisplayUnits } from '../../src/domain/units/units';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  decimalSeparator: '.',
  usesUsUnits: false,
  uses24HourClock: true,
  firstWeekday: 1,
};

export function createTestFormatter(units: Partial<DisplayUnits> = {}): Formatter {
  return createFormatter(TEST_LOCALE, { weightUnit: 'kg', volumeUnit: 'ml', ...units });
}
