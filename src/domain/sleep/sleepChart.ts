import type { ChartDescription } from '../charts/chartDescription';
import { createDailyChart, type DailyChartInput } from '../charts/dailyChart';

/** `input.series` is in minutes. The chart is in hours, so that its ticks are round. */
export function createSleepChart(input: DailyChartInput): ChartDescription {
  const { formatDuration, formatNumber } = input.formatter;
  return createDailyChart(
    { ...input, series: input.series.map(({ x, y }) => ({ x, y: y / 60 })) },
    {
      name: 'Sleep',
      type: 'bars',
      color: 'sleep',
      yAxis: { formatTick: (hours) => (hours === 0 ? '0' : `${formatNumber(hours)}h`), minStep: 1 },
      formatValue: (hours) => formatDuration(hours * 60),
    },
  );
}
