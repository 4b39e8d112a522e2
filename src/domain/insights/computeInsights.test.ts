import fc from 'fast-check';
import { sampleCorrelation } from 'simple-statistics';
import { createRandom } from '../../../dev/demo/random';
import { computeInsights, listPairedValues } from './computeInsights';

function createNoise(random, dayCount) {
  return Array.from({ length: dayCount }, () => random.drawNormal(0, 1));
}

function computeForValues(...valueLists) {
  return computeInsights(
    valueLists.map((values, index) => ({ metric: 'abcdefghij'[index], values })),
  );
}

const noise = createNoise(createRandom(1), 40);

test('13 shared days give no insight', () => {
  expect(computeForValues(noise.slice(0, 13), noise.slice(0, 13))).toEqual([]);
});

test('14 shared days give an insight', () => {
  expect(computeForValues(noise.slice(0, 14), noise.slice(0, 14))).toMatchObject([
    { n: 14, lagDays: 0 },
  ]);
});

test('a missing day is left out of n', () => {
  const withGap = noise.map((value, index) => (index < 10 ? null : value));
  expect(computeForValues(noise, withGap)).toMatchObject([{ n: 30 }]);
});

test('metricA is the series that comes first in time', () => {
  expect(computeForValues([null, null, ...noise], noise)).toMatchObject([
    { metricA: 'b', metricB: 'a', lagDays: 2, evidence: 'consistent' },
  ]);
});

test('a constant series gives no insight', () => {
  expect(
    computeForValues(
      noise,
      noise.map(() => 0.1),
    ),
  ).toEqual([]);
});

test('a series that is constant on the shared days gives no insight', () => {
  const firstHalf = noise.map((value, index) => (index < 18 ? value : null));
  const step = noise.map((_, index) => (index < 20 ? 0.1 : 0.7));
  expect(computeForValues(firstHalf, step)).toEqual([]);
});

test('two straight lines are listed as inconclusive', () => {
  const line = noise.map((_, index) => index / 10);
  expect(computeForValues(line, line)).toMatchObject([{ evidence: 'inconclusive' }]);
});

test('insights are ranked by absolute r', () => {
  const other = createNoise(createRandom(2), 40);
  const insights = computeForValues(
    noise,
    noise.map((value, index) => value + other[index]),
    noise.map((value) => -value),
  );
  expect(insights[0]).toMatchObject({ metricA: 'a', metricB: 'c' });
});

test('r agrees with simple-statistics on series with gaps', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom([40, 0.2], [365, 0.2], [365, 0.6]),
      (seed, [dayCount, gapRatio]) => {
        const random = createRandom(seed);
        const base = createNoise(random, dayCount);
        const addGaps = (values) =>
          values.map((value) => (random.drawBoolean(gapRatio) ? null : value));
        const values = {
          a: addGaps(base.map((value) => 8000 + 2000 * value)),
          b: addGaps([0, ...base].map((value) => 86 + value + random.drawNormal(0, 0.5))),
        };
        const [{ metricA, metricB, lagDays, r }] = computeForValues(values.a, values.b);
        const points = listPairedValues(values[metricA], values[metricB], lagDays);
        const expected = sampleCorrelation(
          points.map(({ x }) => x),
          points.map(({ y }) => y),
        );
        expect(Math.abs(r - expected)).toBeLessThan(1e-9);
      },
    ),
    { seed: 1 },
  );
});
