import fc from 'fast-check';
import { countDaysSinceUse, getSiteRecency, isRecentUse, suggestSite } from './rotation';
import { SITE_CODES } from './sites';

const createUse = (at, localDate = '2027-01-10') => ({ at, localDate, localTime: '09:00' });
const EVERY_SITE_USED = Object.fromEntries(SITE_CODES.map((code) => [code, createUse(100)]));

test('a never-used site precedes the oldest used one', () => {
  expect(suggestSite({ abd_ul: createUse(1) }, [])).toBe('abd_ur');
});

test('with every site used, the oldest use is suggested', () => {
  expect(suggestSite({ ...EVERY_SITE_USED, glute_l: createUse(99) }, [])).toBe('glute_l');
});

test('nothing is suggested when every site is disabled', () => {
  expect(suggestSite({}, SITE_CODES)).toBeNull();
});

test('following the suggestions visits each enabled site once before any repeats', () => {
  const property = fc.property(fc.subarray([...SITE_CODES]), (disabledSites) => {
    const enabledSites = SITE_CODES.filter((code) => !disabledSites.includes(code));
    const uses = {};
    enabledSites.forEach((_, at) => {
      uses[suggestSite(uses, disabledSites)] = createUse(at);
    });
    expect(Object.keys(uses)).toEqual(enabledSites);
  });
  fc.assert(property, { seed: 1 });
});

test('a use dated tomorrow in another time zone counts as today', () => {
  expect(countDaysSinceUse({ arm_l: createUse(0, '2027-01-12') }, 'arm_l', '2027-01-11')).toBe(0);
});

test.each([
  [null, 'unused', false],
  [2, 'fresh', true],
  [3, 'recent', true],
  [6, 'recent', true],
  [7, 'rested', false],
])('%s days since use is %s', (dayCount, recency, isWarned) => {
  expect([getSiteRecency(dayCount), isRecentUse(dayCount)]).toEqual([recency, isWarned]);
});
