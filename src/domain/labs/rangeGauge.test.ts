import fc from 'fast-check';
import { isFlagged } from './labFlag';
import { layoutRangeGauge } from './rangeGauge';

const results = fc.record({
  comparator: fc.constant(null),
  value: fc.integer({ min: -30, max: 30 }),
  refLow: fc.option(fc.integer({ min: -10, max: 0 })),
  refHigh: fc.option(fc.integer({ min: 0, max: 10 })),
});

test('every position lies on the gauge', () => {
  fc.assert(
    fc.property(results, (result) =>
      Object.values(layoutRangeGauge(result)).every((position) => position >= 0 && position <= 1),
    ),
    { seed: 1 },
  );
});

test('a value lies outside the band exactly when it is flagged', () => {
  fc.assert(
    fc.property(results, (result) => {
      const { bandStart, bandEnd, valuePosition } = layoutRangeGauge(result);
      expect(valuePosition < bandStart || valuePosition > bandEnd).toBe(isFlagged(result));
    }),
    { seed: 1 },
  );
});
