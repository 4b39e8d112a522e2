import type { ChartDescription } from '../charts/chartDescription';
import { createDateAxis } from '../charts/xAxes';
import type { ProductUnit } from '../doses/doseUnits';
import type { Formatter } from '../format/formatter';
import { fromDayNumber } from '../time/localDate';
import type { EstimatedLevel } from './estimatedLevel';

/** Keeps about three significant digits: an estimate has no more. */
export function formatLevel(formatter: Formatter, amount: number): string {
  if (amount >= 100) return formatter.formatNumber(amount);
  if (amount >= 10) return formatter.formatNumber(amount, 1);
  return formatter.formatNumber(amount, amount >= 1 ? 2 : 3);
}

export function createLevelChart(
  { range, currentAmount, loggedPoints, projectedPoints }: EstimatedLevel,
  unit: ProductUnit,
  formatter: Formatter,
): ChartDescription {
  const describeAmount = (amount: number): string => `${formatLevel(formatter, amount)} ${unit}`;
  const from = formatter.formatDate(range.from, 'short');
  const to = formatter.formatDate(range.to, 'short');
  return {
    summary: `Estimated amount from ${from} to ${to}. About ${describeAmount(currentAmount)} now.`,
    xAxis: createDateAxis(range, formatter, { hasTimeOfDay: true }),
    yAxis: { formatTick: (amount) => formatLevel(formatter, amount), includedValues: [0] },
    layers: [
      { type: 'line', points: loggedPoints, color: 'accent', hasArea: true },
      { type: 'line', points: projectedPoints, color: 'accent', isDashed: true },
      { type: 'points', points: loggedPoints.slice(-1), color: 'accent' },
    ],
    readout: {
      // The last point is the midnight after the range.
      points: [...loggedPoints, ...projectedPoints.slice(0, -1)],
      describePoint({ x, y }, index) {
        const date = formatter.formatDate(fromDayNumber(Math.floor(x)), 'weekdayAndDate');
        const isProjected = index >= loggedPoints.length;
        return { value: describeAmount(y), caption: isProjected ? `${date}, as scheduled` : date };
      },
    },
  };
}
