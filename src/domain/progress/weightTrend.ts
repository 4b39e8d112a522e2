import { linearRegression } from 'simple-statistics';
import type { DailySeries } from '../charts/dailySeries';
import type { Formatter } from '../format/formatter';
import { roundTo } from '../numbers/roundTo';
import { convertFromKg, type WeightUnit } from '../units/units';

export const AVERAGE_WINDOW_DAYS = 7;
/** A rate from a shorter span is mostly day-to-day variation. */
const MIN_RATE_SPAN_DAYS = 6;

/** For each day of `series`, the mean of the values in the seven days that end on it. */
export function computeMovingAverage(series: DailySeries): DailySeries {
  const window: DailySeries = [];
  let sum = 0;
  return series.map((point) => {
    window.push(point);
    sum += point.y;
    while (window[0] && window[0].x <= point.x - AVERAGE_WINDOW_DAYS) {
      sum -= window[0].y;
      window.shift();
    }
    return { x: point.x, y: sum / window.length };
  });
}

/** The last value minus the first. Gives null for fewer than two days. */
export function computeChange(series: DailySeries): number | null {
  const first = series[0];
  const last = series.at(-1);
  return first && last && first !== last ? last.y - first.y : null;
}

/** The number of days from the first value to the last. */
export function countSpanDays(series: DailySeries): number {
  return (series.at(-1)?.x ?? 0) - (series[0]?.x ?? 0);
}

/** The least-squares slope per week. Gives null unless the series spans a week. */
export function computeWeeklyRate(series: DailySeries): number | null {
  if (countSpanDays(series) < MIN_RATE_SPAN_DAYS) return null;
  const firstDay = series[0]?.x ?? 0;
  return linearRegression(series.map(({ x, y }) => [x - firstDay, y])).m * 7;
}

/** Whether `changeKg` is shown as 0.0 in `unit`. */
export function isWeightChangeZero(changeKg: number, unit: WeightUnit): boolean {
  return roundTo(Math.abs(convertFromKg(changeKg, unit)), 1) === 0;
}

/** `−2.1 kg`, in the user's unit. */
export function formatWeightChange(formatter: Formatter, changeKg: number): string {
  const { formatChange, weightUnit } = formatter;
  return `${formatChange(convertFromKg(changeKg, weightUnit), 1)} ${weightUnit}`;
}
