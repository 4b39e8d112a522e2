import { centerSeries, correlateSeries, type CenteredSeries } from './correlate';
import {
  computePValue,
  detrendSeries,
  findSignificanceThreshold,
  type DetrendedSeries,
} from './evidence';

export const MIN_DAY_COUNT = 14;
const MIN_ABSOLUTE_R = 0.3;

/** One value per consecutive day. All series start on the same day. */
export interface MetricValues {
  metric: string;
  values: (number | null)[];
}

/** `metricA` precedes `metricB` by `lagDays`. */
export interface Insight {
  metricA: string;
  metricB: string;
  lagDays: number;
  r: number;
  n: number;
  evidence: 'consistent' | 'inconclusive';
}

interface PreparedSeries {
  metric: string;
  centered: CenteredSeries;
  detrended: DetrendedSeries;
}

type LagTest = Omit<Insight, 'evidence'> & { pValue: number };

export function countPresentDays(values: MetricValues['values']): number {
  return values.filter((value) => value !== null).length;
}

function prepareSeries({ metric, values }: MetricValues): PreparedSeries {
  const centered = centerSeries(values);
  return { metric, centered, detrended: detrendSeries(centered) };
}

function testLag(
  seriesA: PreparedSeries,
  seriesB: PreparedSeries,
  lagDays: number,
): LagTest | null {
  const correlation = correlateSeries(seriesA.centered, seriesB.centered, lagDays);
  if (correlation === null || correlation.n < MIN_DAY_COUNT) return null;
  const pValue = computePValue(seriesA.detrended, seriesB.detrended, lagDays, correlation.r);
  return { metricA: seriesA.metric, metricB: seriesB.metric, lagDays, ...correlation, pValue };
}

/** Tests lags of 0 to 2 days in both directions. The strongest comes first. */
function testPair(first: PreparedSeries, second: PreparedSeries): LagTest[] {
  return [
    testLag(first, second, 0),
    testLag(first, second, 1),
    testLag(second, first, 1),
    testLag(first, second, 2),
    testLag(second, first, 2),
  ]
    .filter((test) => test !== null)
    .sort(compareByStrength);
}

function compareByStrength(testA: LagTest, testB: LagTest): number {
  return Math.abs(testB.r) - Math.abs(testA.r) || testA.lagDays - testB.lagDays;
}

/** Lists each correlated pair once, at its strongest lag, ranked by |r|. */
export function computeInsights(series: MetricValues[]): Insight[] {
  const prepared = series
    .filter(({ values }) => countPresentDays(values) >= MIN_DAY_COUNT)
    .map(prepareSeries);
  const testsByPair = prepared.flatMap((first, index) =>
    prepared.slice(index + 1).map((second) => testPair(first, second)),
  );
  const threshold = findSignificanceThreshold(testsByPair.flat().map((test) => test.pValue));
  return testsByPair
    .flatMap((tests) => tests.slice(0, 1))
    .filter((test) => Math.abs(test.r) >= MIN_ABSOLUTE_R)
    .sort(compareByStrength)
    .map(({ pValue, ...insight }) => ({
      ...insight,
      evidence: pValue <= threshold ? 'consistent' : 'inconclusive',
    }));
}

/** The points behind an insight: each day's A with the B of `lagDays` later. */
export function listPairedValues(
  valuesA: MetricValues['values'],
  valuesB: MetricValues['values'],
  lagDays: number,
): { x: number; y: number }[] {
  return valuesA.flatMap((x, index) => {
    const y = valuesB[index + lagDays] ?? null;
    return x === null || y === null ? [] : [{ x, y }];
  });
}
