import type { ChartDescription, Layer } from '../charts/chartDescription';
import { getPointSize, type DailyChartInput } from '../charts/dailyChart';
import { describeBucket, type DailySeries } from '../charts/dailySeries';
import { getExtent } from '../charts/valueScale';
import { createDateAxis } from '../charts/xAxes';
import type { Formatter } from '../format/formatter';
import { addDays, toDayNumber, type DateRange } from '../time/localDate';
import { convertFromKg } from '../units/units';
import { createDoseLayers, type MarkedDose } from './doseMarks';
import {
  AVERAGE_WINDOW_DAYS,
  computeChange,
  computeMovingAverage,
  formatWeightChange,
} from './weightTrend';

/** Someone who weighs in weekly, and misses a week, still gets one line. */
const MAX_GAP_DAYS = 15;
const NEAR_TARGET_KG = 2;

interface WeightChartInput extends DailyChartInput {
  /** In kg, over `widenForAverage(range)`. */
  series: DailySeries;
  targetKg: number | null;
  doses: MarkedDose[];
}

/** Adds the earlier days that the average on the first day of `range` needs. */
export function widenForAverage({ from, to }: DateRange): DateRange {
  return { from: addDays(from, 1 - AVERAGE_WINDOW_DAYS), to };
}

export function clipSeries(series: DailySeries, { from }: DateRange): DailySeries {
  const firstDay = toDayNumber(from);
  return series.filter(({ x }) => x >= firstDay);
}

/** A distant target would flatten the line, so it is drawn only within the weights' own spread. */
function isTargetNear(targetKg: number, series: DailySeries): boolean {
  const [min, max] = getExtent(series.map(({ y }) => y));
  const margin = Math.max(max - min, NEAR_TARGET_KG);
  return series.length > 0 && targetKg >= min - margin && targetKg <= max + margin;
}

function summarizeWeights(series: DailySeries, formatter: Formatter): string {
  const latest = series.at(-1);
  if (!latest) return 'Weight: no entries in this period.';
  const changeKg = computeChange(series);
  const days = formatter.formatCount(series.length, 'day');
  const change =
    changeKg === null ? '' : `, a change of ${formatWeightChange(formatter, changeKg)}`;
  return `Weight on ${days}: latest ${formatter.formatWeight(latest.y)} ${formatter.weightUnit}${change}.`;
}

export function createWeightChart(input: WeightChartInput): ChartDescription {
  const { range, formatter, targetKg, doses } = input;
  const { formatNumber, weightUnit } = formatter;
  const toDisplayUnit = (series: DailySeries): DailySeries =>
    series.map(({ x, y }) => ({ x, y: convertFromKg(y, weightUnit) }));

  const seriesKg = clipSeries(input.series, range);
  const points = toDisplayUnit(seriesKg);
  const averages = toDisplayUnit(clipSeries(computeMovingAverage(input.series), range));
  const layers: Layer[] = createDoseLayers(doses, range, formatter);
  if (targetKg !== null && isTargetNear(targetKg, seriesKg)) {
    const value = convertFromKg(targetKg, weightUnit);
    layers.push({ type: 'goal', value, color: 'muted', label: `Target ${formatNumber(value, 1)}` });
  }
  const color = 'accent';
  layers.push(
    { type: 'points', points, color, size: getPointSize(points) },
    { type: 'line', points: averages, color, isSmooth: true, hasArea: true, maxGap: MAX_GAP_DAYS },
    { type: 'points', points: averages.slice(-1), color },
  );
  return {
    summary: summarizeWeights(seriesKg, formatter),
    xAxis: createDateAxis(range, formatter),
    yAxis: { formatTick: (value) => formatNumber(value, 1), minStep: 0.5 },
    layers,
    readout: {
      points,
      describePoint: ({ x, y }) => ({
        value: `${formatNumber(y, 1, 1)} ${weightUnit}`,
        caption: describeBucket(x, 1, range, formatter),
      }),
    },
  };
}
