import fc from 'fast-check';
import { getLabFlag } from './labFlag';

test.each([
  [null, 5.7, 4.5, 5.6, 'high'],
  [null, 4.4, 4.5, 5.6, 'low'],
  [null, 5.6, 4.5, 5.6, 'inRange'],
  [null, 4.5, 4.5, 5.6, 'inRange'],
  [null, 0.19, null, 0.41, 'inRange'],
  [null, 39, 40, null, 'low'],
  [null, 5, null, null, 'noRange'],
  ['<', 10, null, 14, 'inRange'],
  ['<', 10, null, 10, 'inRange'],
  ['<', 10, null, 5, 'undetermined'],
  ['<', 0.5, 0, 3, 'inRange'],
  ['<', 10, 4, 14, 'undetermined'],
  ['<', 4, 4, 14, 'low'],
  ['<=', 4, 4, 14, 'undetermined'],
  ['>', 90, 60, null, 'inRange'],
  ['>', 50, 60, null, 'undetermined'],
  ['>', 90, 60, 120, 'undetermined'],
  ['>', 120, 60, 120, 'high'],
  ['>=', 120, 60, 120, 'undetermined'],
])('comparator %s, value %s, range %s to %s is %s', (comparator, value, refLow, refHigh, flag) => {
  expect(getLabFlag({ comparator, value, refLow, refHigh })).toBe(flag);
});

test('a bound has the flag that all of its possible values share, or is undetermined', () => {
  const possibleValues = Array.from({ length: 49 }, (_, index) => index / 2);
  const isAllowed = {
    '<': (exact, bound) => exact < bound,
    '<=': (exact, bound) => exact <= bound,
    '>': (exact, bound) => exact > bound,
    '>=': (exact, bound) => exact >= bound,
  };
  const results = fc
    .record({
      comparator: fc.constantFrom('<', '<=', '>', '>='),
      value: fc.integer({ min: 1, max: 20 }),
      refLow: fc.option(fc.integer({ min: 0, max: 10 })),
      refHigh: fc.option(fc.integer({ min: 10, max: 20 })),
    })
    .filter(({ refLow, refHigh }) => refLow !== null || refHigh !== null);
  fc.assert(
    fc.property(results, (result) => {
      const flags = new Set(
        possibleValues
          .filter((exact) => isAllowed[result.comparator](exact, result.value))
          .map((value) => getLabFlag({ ...result, comparator: null, value })),
      );
      expect(getLabFlag(result)).toBe(flags.size === 1 ? [...flags][0] : 'undetermined');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
