import type { Formatter } from '../format/formatter';
import { countDaysBetween, fromDayNumber, toDayNumber, type DateRange } from '../time/localDate';
import type { Point } from './chartDescription';

/** One point per day that has a value, oldest first. `x` is the day number. */
export type DailySeries = Point[];

const MAX_DAILY_RANGE_DAYS = 45;
const MAX_WEEKLY_RANGE_DAYS = 400;
/** In buckets. A neighbor at this distance has no weight in the trend. */
export const TREND_RADIUS = 5;

interface BucketedSeries {
  /** The number of days in each bucket. */
  span: number;
  /** The mean of each bucket that has a value. `x` is the bucket's center. */
  points: Point[];
}

/** Days without a value do not count. Gives null for an empty series. */
export function getMeanValue(series: DailySeries): number | null {
  return series.length === 0 ? null : series.reduce((sum, { y }) => sum + y, 0) / series.length;
}

/** Averages a long range by week, or by four weeks. The last bucket ends on `range.to`. */
export function bucketSeries(series: DailySeries, range: DateRange): BucketedSeries {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  if (dayCount <= MAX_DAILY_RANGE_DAYS) return { span: 1, points: series };
  const span = dayCount <= MAX_WEEKLY_RANGE_DAYS ? 7 : 28;
  const lastDay = toDayNumber(range.to);
  const buckets: { center: number; sum: number; count: number }[] = [];
  for (const { x, y } of series) {
    const center = lastDay - Math.floor((lastDay - x) / span) * span - (span - 1) / 2;
    const bucket = buckets[buckets.length - 1];
    if (bucket?.center === center) {
      bucket.sum += y;
      bucket.count += 1;
    } else {
      buckets.push({ center, sum: y, count: 1 });
    }
  }
  return { span, points: buckets.map(({ center, sum, count }) => ({ x: center, y: sum / count })) };
}

/** Replaces each value by a mean of its neighbors, in which the nearer ones weigh more. */
export function smoothBuckets({ span, points }: BucketedSeries): Point[] {
  return points.map(({ x }, index) => {
    let sum = 0;
    let totalWeight = 0;
    for (const neighbor of points.slice(Math.max(index - TREND_RADIUS, 0), index + TREND_RADIUS)) {
      const weight = Math.max(TREND_RADIUS - Math.abs(neighbor.x - x) / span, 0);
      sum += neighbor.y * weight;
      totalWeight += weight;
    }
    return { x, y: sum / totalWeight };
  });
}

/** Names the days of a bucket that lie in `range`: `Mon 11 Jan`, `Average, 5 Jan – 11 Jan`. */
export function describeBucket(
  center: number,
  span: number,
  range: DateRange,
  formatter: Formatter,
): string {
  const firstDay = Math.max(center - (span - 1) / 2, toDayNumber(range.from));
  const lastDay = center + (span - 1) / 2;
  if (firstDay === lastDay) return formatter.formatDate(fromDayNumber(lastDay), 'weekdayAndDate');
  const dates = [firstDay, lastDay].map((day) => formatter.formatDate(fromDayNumber(day), 'short'));
  return `Average, ${dates.join(' – ')}`;
}
