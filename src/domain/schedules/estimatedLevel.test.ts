import fc from 'fast-check';
import { parseTimestamp } from '../../../test/support/scheduleFixtures';
import { estimateLevel, toFractionalDay } from './estimatedLevel';

const now = parseTimestamp('2027-01-11T12:00');
const createDose = (dayOffset, amount) => ({ x: toFractionalDay(now) + dayOffset, y: amount });

test('half of a dose remains after one half-life', () => {
  expect(estimateLevel(120, [createDose(-5, 4)], [], now).currentAmount).toBeCloseTo(2, 9);
});

test('a dose logged within the current minute counts in full', () => {
  expect(estimateLevel(120, [createDose(0.0005, 4)], [], now).currentAmount).toBe(4);
});

test('a scheduled dose raises only the projection', () => {
  const level = estimateLevel(24, [createDose(-1, 4)], [createDose(1, 4)], now);
  expect(level.currentAmount).toBeCloseTo(2, 9);
  expect(Math.max(...level.projectedPoints.map(({ y }) => y))).toBeCloseTo(5, 9);
});

test('the projection starts where the logged line ends', () => {
  const level = estimateLevel(48, [createDose(-3, 4)], [createDose(-0.1, 4)], now);
  expect(level.projectedPoints[0]).toEqual(level.loggedPoints.at(-1));
});

test('the current amount equals the sum of each dose decayed on its own', () => {
  const doses = fc.array(
    fc.record({ ageHours: fc.nat(3000), amount: fc.integer({ min: 1, max: 500 }) }),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), doses, (halfLifeHours, entries) => {
      const expected = entries.reduce(
        (sum, { ageHours, amount }) => sum + amount / 2 ** (ageHours / halfLifeHours),
        0,
      );
      const logged = entries.map(({ ageHours, amount }) => createDose(-ageHours / 24, amount));
      expect(estimateLevel(halfLifeHours, logged, [], now).currentAmount).toBeCloseTo(expected, 5);
    }),
    { seed: 7, numRuns: 100 },
  );
});
