import { TEST_LOCALE } from '../../../test/support/testLocale';
import { createDefaultSettings, parseSettings } from './settings';

const defaults = createDefaultSettings(TEST_LOCALE);

test('a US locale defaults to pounds and ounces', () => {
  expect(createDefaultSettings({ ...TEST_LOCALE, usesUsUnits: true })).toMatchObject({
    weightUnit: 'lb',
    volumeUnit: 'oz',
  });
});

test('a field that an older release did not store takes its default', () => {
  expect(parseSettings('{"theme":"dark"}', defaults)).toEqual({ ...defaults, theme: 'dark' });
});

test.each(['{"theme":', '{"lockEnabled":"no"}'])('%s is invalid', (json) => {
  expect(parseSettings(json, defaults)).toBeNull();
});
