import type { ChartDescription } from '../charts/chartDescription';
import { createDailyChart, type DailyChartInput } from '../charts/dailyChart';
import { getMeanValue, type DailySeries } from '../charts/dailySeries';
import { toDayNumber, type LocalDate } from '../time/localDate';

/** Leaves out `today`, which is still being counted, unless it is the only day. */
export function averageCompleteDays(series: DailySeries, today: LocalDate): number | null {
  const todayNumber = toDayNumber(today);
  return getMeanValue(series.filter(({ x }) => x < todayNumber)) ?? getMeanValue(series);
}

export function createStepsChart(input: DailyChartInput): ChartDescription {
  const { formatNumber, formatCount } = input.formatter;
  const formatTick = (steps: number): string =>
    steps < 1000 ? formatNumber(steps) : `${formatNumber(steps / 1000, 1)}k`;
  return createDailyChart(input, {
    name: 'Steps',
    type: 'bars',
    color: 'success',
    yAxis: { formatTick, minStep: 1 },
    formatValue: (steps) => formatCount(Math.round(steps), 'step'),
  });
}

export function createActiveKcalChart(input: DailyChartInput): ChartDescription {
  const { formatNumber } = input.formatter;
  return createDailyChart(input, {
    name: 'Active energy',
    type: 'bars',
    color: 'warning',
    yAxis: { formatTick: formatNumber, minStep: 1 },
    formatValue: (kcal) => `${formatNumber(kcal)} kcal`,
  });
}
