import { getCalendars, getLocales } from 'expo-localization';
import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function readLocale(locale, calendar = {}) {
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'US', ...locale }]);
  getCalendars.mockReturnValue([calendar]);
  return getDeviceLocale();
}

test('the measurement system overrides the region', () => {
  expect(readLocale({ measurementSystem: 'metric' }).usesUsUnits).toBe(false);
});

test('the region decides when the measurement system is unknown', () => {
  expect(readLocale({ measurementSystem: null }).usesUsUnits).toBe(true);
});

test('a week that starts on Sunday has first weekday 0', () => {
  expect(readLocale({}, { firstWeekday: 1 }).firstWeekday).toBe(0);
});
