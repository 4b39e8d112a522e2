import type { ChartColor, ChartDescription, Point } from '../charts/chartDescription';
import { createScatterChart } from '../charts/scatterChart';
import { getExtent } from '../charts/valueScale';
import type { Formatter } from '../format/formatter';
import { convertFromKg, convertFromMl } from '../units/units';
import type { JournalInsight } from './analyzeSeries';
import type { InsightSeries } from './buildInsightSeries';
import { listPairedValues } from './computeInsights';
import { describeInsight, getMetricName } from './describeInsight';

interface AxisUnit {
  unit?: string;
  /** Converts a stored value to `unit`. */
  factor: number;
  minStep: number;
}

function getAxisUnit(series: InsightSeries, { weightUnit, volumeUnit }: Formatter): AxisUnit {
  switch (series.kind) {
    case 'dose':
      return { unit: series.product.unit, factor: 1, minStep: 0.001 };
    case 'sleepDuration':
      return { unit: 'hours', factor: 1 / 60, minStep: 0.1 };
    case 'water':
      return { unit: volumeUnit, factor: convertFromMl(1, volumeUnit), minStep: 1 };
    case 'weightChange':
      return { unit: weightUnit, factor: convertFromKg(1, weightUnit), minStep: 0.1 };
    case 'sleepQuality':
    case 'mood':
    case 'energy':
      return { unit: '1–5', factor: 1, minStep: 1 };
    case 'steps':
    case 'kcal':
    case 'symptomCount':
      return { factor: 1, minStep: 1 };
  }
}

/** A share of the axis' extent. */
const JITTER_RATIO = 0.12;
/** An axis with more distinct values than this spreads its points by itself. */
const MAX_DISCRETE_VALUE_COUNT = 10;

function getJitterWidth(values: number[]): number {
  if (new Set(values).size > MAX_DISCRETE_VALUE_COUNT) return 0;
  const [min, max] = getExtent(values);
  return (max - min) * JITTER_RATIO;
}

/** Spreads equal ratings, counts or doses a little, since they would hide one another. */
function addJitter(points: Point[]): Point[] {
  const widthX = getJitterWidth(points.map(({ x }) => x));
  const widthY = getJitterWidth(points.map(({ y }) => y));
  // The fractional parts of an irrational number's multiples cover the interval evenly.
  const getOffset = (index: number, step: number): number => ((index * step) % 1) - 0.5;
  return points.map(({ x, y }, index) => ({
    x: x + getOffset(index, Math.SQRT2) * widthX,
    y: y + getOffset(index, Math.E) * widthY,
  }));
}

/** One point per day of the insight, in the user's units. */
export function createInsightChart(
  insight: JournalInsight,
  formatter: Formatter,
  { color, hasAxes }: { color: ChartColor; hasAxes: boolean },
): ChartDescription {
  const { seriesA, seriesB, lagDays, n } = insight;

  function createAxis(
    series: InsightSeries,
  ): AxisUnit & { title: string; formatValue(value: number): string } {
    const axisUnit = getAxisUnit(series, formatter);
    const name = getMetricName(series);
    return {
      ...axisUnit,
      title: axisUnit.unit ? `${name} (${axisUnit.unit})` : name,
      formatValue: (value) => formatter.formatNumber(value, series.kind === 'dose' ? 3 : 1),
    };
  }

  const axes = { x: createAxis(seriesA), y: createAxis(seriesB) };
  const points = listPairedValues(seriesA.values, seriesB.values, lagDays).map(({ x, y }) => ({
    x: x * axes.x.factor,
    y: y * axes.y.factor,
  }));
  return createScatterChart({
    points: hasAxes ? points : addJitter(points),
    color,
    summary: `Scatter plot of ${formatter.formatCount(n, 'day')}. ${describeInsight(insight)}.`,
    axes: hasAxes ? axes : undefined,
  });
}
