import type { Formatter } from '../format/formatter';
import { toDayNumber, type DateRange } from '../time/localDate';
import type { ChartColor, ChartDescription, Layer, Point, YAxis } from './chartDescription';
import {
  bucketSeries,
  describeBucket,
  smoothBuckets,
  TREND_RADIUS,
  type DailySeries,
} from './dailySeries';
import { getExtent } from './valueScale';
import { createDateAxis } from './xAxes';

const MAX_SPARSE_POINT_COUNT = 31;

export interface DailyChartInput {
  series: DailySeries;
  range: DateRange;
  formatter: Formatter;
}

interface DailyChartStyle {
  /** Starts the summary. */
  name: string;
  /** `trend` is a dot for each value and a smoothed line through them. */
  type: 'bars' | 'trend';
  color: ChartColor;
  yAxis: YAxis;
  formatValue(value: number): string;
}

export function getPointSize(series: DailySeries): 'small' | 'medium' {
  return series.length > MAX_SPARSE_POINT_COUNT ? 'small' : 'medium';
}

function summarizeSeries({ series, formatter }: DailyChartInput, style: DailyChartStyle): string {
  const latest = series.at(-1);
  if (!latest) return `${style.name}: no entries in this period.`;
  const [min, max] = getExtent(series.map(({ y }) => y)).map((value) => style.formatValue(value));
  const days = formatter.formatCount(series.length, 'day');
  return `${style.name} on ${days}: latest ${style.formatValue(latest.y)}, lowest ${min}, highest ${max}.`;
}

function createTrendLayers(points: Point[], span: number, color: ChartColor): Layer[] {
  const trend = smoothBuckets({ span, points });
  return [
    { type: 'points', points, color, size: getPointSize(points) },
    {
      type: 'line',
      points: trend,
      color,
      isSmooth: true,
      hasArea: true,
      maxGap: span * TREND_RADIUS,
    },
    { type: 'points', points: points.slice(-1), color },
  ];
}

/** A chart of one value a day. Long ranges show averages, and days without a value stay blank. */
export function createDailyChart(input: DailyChartInput, style: DailyChartStyle): ChartDescription {
  const { series, range, formatter } = input;
  const { color } = style;
  const { span, points } = bucketSeries(series, range);
  // The first bucket can begin before the range. Only a bar widens the axis to fit.
  const minX = style.type === 'bars' ? -Infinity : toDayNumber(range.from);
  const visiblePoints = points.map(({ x, y }) => ({ x: Math.max(x, minX), y }));
  const layers: Layer[] =
    style.type === 'bars'
      ? [{ type: 'bars', points, color, span, highlightedX: points.at(-1)?.x }]
      : createTrendLayers(visiblePoints, span, color);
  return {
    summary: summarizeSeries(input, style),
    xAxis: createDateAxis(range, formatter),
    yAxis: style.yAxis,
    layers,
    readout: {
      points: visiblePoints,
      describePoint: ({ x, y }, index) => ({
        value: style.formatValue(y),
        caption: describeBucket(points[index]?.x ?? x, span, range, formatter),
      }),
    },
  };
}

/** The same drawing without axes or readout, for a small card. */
export function toBareChart({ summary, xAxis, layers }: ChartDescription): ChartDescription {
  return { summary, xAxis, layers };
}
