import { createRandom } from '../../../dev/demo/random';
import { computeInsights } from './computeInsights';
import { findSignificanceThreshold } from './evidence';

const JOURNAL_COUNT = 1000;
const METRIC_COUNT = 10;

function createNoise(random, dayCount, persistence = 0) {
  let value = random.drawNormal(0, 1);
  return Array.from(
    { length: dayCount },
    () => (value = persistence * value + random.drawNormal(0, 1)),
  );
}

const NOISE_KINDS = {
  independent: (random, dayCount) => createNoise(random, dayCount),
  autocorrelated: (random, dayCount) => createNoise(random, dayCount, 0.7),
  drifting(random, dayCount) {
    const totalDrift = random.drawNormal(0, 5);
    return createNoise(random, dayCount).map(
      (value, index) => value + (totalDrift * index) / dayCount,
    );
  },
};

function toSeries(valueLists) {
  return valueLists.map((values, index) => ({ metric: String(index), values }));
}

function countJournals(isCounted) {
  return Array.from({ length: JOURNAL_COUNT }, (_, seed) => createRandom(seed)).filter(isCounted)
    .length;
}

test.each(Object.keys(NOISE_KINDS))(
  'at most 7%% of %s noise journals show a consistent pair',
  (kind) => {
    const falsePositiveCount = countJournals((random) => {
      const dayCount = random.drawItem([30, 60, 90]);
      const valueLists = Array.from({ length: METRIC_COUNT }, () =>
        NOISE_KINDS[kind](random, dayCount),
      );
      return computeInsights(toSeries(valueLists)).some(
        ({ evidence }) => evidence === 'consistent',
      );
    });
    expect(falsePositiveCount / JOURNAL_COUNT).toBeLessThanOrEqual(0.07);
  },
);

test('a planted r of 0.6 is consistent at its lag in at least 90% of 90-day journals', () => {
  const detectionCount = countJournals((random) => {
    const plantedLag = random.drawInteger(0, 2);
    const valueLists = Array.from({ length: METRIC_COUNT }, () => createNoise(random, 90));
    valueLists[1] = valueLists[1].map(
      (value, index) => 0.8 * value + 0.6 * (valueLists[0][index - plantedLag] ?? 0),
    );
    return computeInsights(toSeries(valueLists)).some(
      ({ metricA, metricB, lagDays, evidence }) =>
        metricA === '0' && metricB === '1' && lagDays === plantedLag && evidence === 'consistent',
    );
  });
  expect(detectionCount / JOURNAL_COUNT).toBeGreaterThanOrEqual(0.9);
});

test('a p-value passes when a larger one passes at its own rank', () => {
  expect(findSignificanceThreshold([0.9, 0.03, 0.02])).toBe(0.03);
});
