import { scaleLinear } from 'd3-scale';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { DateStyle, Formatter } from '../format/formatter';
import { fromDayNumber, MS_PER_DAY, toDayNumber, type DateRange } from '../time/localDate';
import type { Interval, Tick, XAxis } from './chartDescription';

dayjs.extend(utc);

const MAX_WEEKDAY_SPAN = 6;
const MAX_DATE_SPAN = 150;
const MAX_MONTH_SPAN = 366;
const MAX_DATE_TICK_COUNT = 4;
const MONTH_STEPS = [1, 2, 3, 4, 6];

/** Whole numbers from `first` to `last`, both included, as evenly spaced as possible. */
function spreadIntegers(first: number, last: number, maxCount: number): number[] {
  const count = Math.min(maxCount, last - first + 1);
  if (count <= 1) return [last];
  return Array.from({ length: count }, (_, index) =>
    Math.round(first + ((last - first) * index) / (count - 1)),
  );
}

/** Every nth whole number up to `last`, with the smallest n that gives at most `maxCount`. */
function thinIntegers(first: number, last: number, maxCount: number): number[] {
  const step = Math.ceil((last - first + 1) / maxCount);
  const count = Math.floor((last - first) / step) + 1;
  return Array.from({ length: count }, (_, index) => last - (count - 1 - index) * step);
}

/** The day numbers of month starts in `range`, at a step that divides the year. */
function listMonthStarts({ from, to }: DateRange, maxCount: number): number[] {
  const firstMonth = dayjs.utc(from).subtract(1, 'day').startOf('month').add(1, 'month');
  const monthCount = dayjs.utc(to).diff(firstMonth, 'month') + 1;
  const minStep = monthCount / maxCount;
  const step = MONTH_STEPS.find((months) => months >= minStep) ?? Math.ceil(minStep / 12) * 12;
  const firstMonthNumber = firstMonth.year() * 12 + firstMonth.month();
  return Array.from({ length: monthCount }, (_, index) => index)
    .filter((index) => (firstMonthNumber + index) % step === 0)
    .map((index) => firstMonth.add(index, 'month').valueOf() / MS_PER_DAY);
}

/** With `hasTimeOfDay`, the axis runs to the end of the last day, for fractional day numbers. */
export function createDateAxis(
  range: DateRange,
  formatter: Formatter,
  { hasTimeOfDay = false } = {},
): XAxis {
  const firstDay = toDayNumber(range.from);
  const lastDay = toDayNumber(range.to);
  const span = lastDay - firstDay;

  function labelDays(days: number[], style: DateStyle): Tick[] {
    return days.map((day) => ({
      value: day,
      label: formatter.formatDate(fromDayNumber(day), style),
    }));
  }

  return {
    domain: [firstDay, hasTimeOfDay ? lastDay + 1 : lastDay],
    listTicks(maxCount) {
      if (span === MAX_WEEKDAY_SPAN) {
        return labelDays(thinIntegers(firstDay, lastDay, maxCount), 'weekday');
      }
      if (span <= MAX_DATE_SPAN) {
        const count = Math.min(maxCount, MAX_DATE_TICK_COUNT);
        return labelDays(spreadIntegers(firstDay, lastDay, count), 'short');
      }
      const style = span <= MAX_MONTH_SPAN ? 'month' : 'monthAndYear';
      return labelDays(listMonthStarts(range, maxCount), style);
    },
  };
}

/** Without `formatTick` the axis has no labels, as under a sparkline. */
export function createNumberAxis(
  domain: Interval,
  formatTick?: (value: number) => string,
  title?: string,
): XAxis {
  return {
    domain,
    title,
    listTicks(maxCount) {
      if (!formatTick) return [];
      const ticks = scaleLinear(domain, [0, 1])
        .ticks(maxCount - 1)
        .map((value) => ({ value, label: formatTick(value) }));
      const hasRepeatedLabel = new Set(ticks.map(({ label }) => label)).size < ticks.length;
      return hasRepeatedLabel && maxCount > 2
        ? this.listTicks(maxCount - 1)
        : ticks.slice(0, maxCount);
    },
  };
}

/** The `x` of a category is its index in `labels`. */
export function createCategoryAxis(labels: string[], title?: string): XAxis {
  return {
    domain: [0, Math.max(labels.length - 1, 0)],
    title,
    listTicks(maxCount) {
      const step = Math.ceil(labels.length / maxCount);
      return labels
        .map((label, index) => ({ value: index, label }))
        .filter(({ value }) => value % step === 0);
    },
  };
}
