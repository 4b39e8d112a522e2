import { createTestFormatter } from '../../../test/support/testLocale';
import { analyzeSeries } from './analyzeSeries';
import { createInsightChart } from './insightChart';

const STEPS = Array.from({ length: 20 }, (_, index) => 1000 + 200 * ((index * 7) % 20));
const MOODS = STEPS.map((steps) => Math.floor(steps / 1000));

function listPoints(hasAxes) {
  const [insight] = analyzeSeries([
    { metric: 'steps', kind: 'steps', values: STEPS },
    { metric: 'mood', kind: 'mood', values: MOODS },
  ]).insights;
  return createInsightChart(insight, createTestFormatter(), { color: 'accent', hasAxes }).layers[0]
    .points;
}

test('a chart without axes spreads equal ratings apart', () => {
  expect(new Set(listPoints(false).map(({ y }) => y)).size).toBe(MOODS.length);
});

test('a chart without axes keeps continuous values exact', () => {
  expect(listPoints(false).map(({ x }) => x)).toEqual(STEPS);
});

test('a chart with axes keeps ratings exact', () => {
  expect(listPoints(true).map(({ y }) => y)).toEqual(MOODS);
});
