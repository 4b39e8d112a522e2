import type { DailySeries } from '../charts/dailySeries';
import type { MarkedDose } from '../progress/doseMarks';
import { clipSeries, createWeightChart } from '../progress/weightChart';
import { computeChange, computeWeeklyRate, formatWeightChange } from '../progress/weightTrend';
import { fromDayNumber } from '../time/localDate';
import { createPeriodTable } from './periodTable';
import {
  MISSING_VALUE,
  type ChartBlock,
  type Figure,
  type ModuleContent,
  type ReportContext,
} from './reportDocument';

export interface WeightRecords {
  /** In kg, over `widenForAverage(range)`. */
  series: DailySeries;
  targetKg: number | null;
  /** Null when the report leaves the doses out. */
  markedProduct: { name: string; doses: MarkedDose[] } | null;
}

export function createWeightContent(
  records: WeightRecords,
  context: ReportContext,
): ModuleContent | null {
  const { formatter, range } = context;
  const { targetKg, markedProduct } = records;
  const series = clipSeries(records.series, range);
  const [first, latest] = [series[0], series.at(-1)];
  if (!first || !latest) return null;

  const formatValue = (weightKg: number): string =>
    `${formatter.formatWeight(weightKg)} ${formatter.weightUnit}`;
  const formatChange = (changeKg: number | null): string =>
    changeKg === null ? MISSING_VALUE : formatWeightChange(formatter, changeKg);
  const formatDay = (dayNumber: number): string =>
    formatter.formatDate(fromDayNumber(dayNumber), 'medium');

  const doses = markedProduct?.doses ?? [];
  const hasDoseMarks = doses.some(({ localDate }) => localDate >= range.from);
  const chart: ChartBlock = {
    type: 'chart',
    title: `Weight (${formatter.weightUnit})`,
    description: createWeightChart({ ...context, series: records.series, targetKg, doses }),
    caption: `Dots: daily weight · line: 7-day average${hasDoseMarks ? ` · ticks and amounts: ${markedProduct?.name} doses` : ''}`,
  };
  const change = formatChange(computeChange(series));
  const figures: Figure[] = [
    { label: 'First', value: formatValue(first.y), detail: formatDay(first.x) },
    { label: 'Latest', value: formatValue(latest.y), detail: formatDay(latest.x) },
    { label: 'Change', value: change, detail: 'latest minus first' },
    { label: 'Per week', value: formatChange(computeWeeklyRate(series)), detail: 'fitted trend' },
  ];
  return {
    summaryFigure: {
      label: 'Weight change',
      value: change,
      detail: `${formatValue(first.y)} to ${formatValue(latest.y)}`,
    },
    summaryBlocks: [{ ...chart, isShort: true }],
    blocks: [
      { type: 'figures', figures },
      chart,
      createPeriodTable([{ name: 'Weight', series, formatValue }], context),
    ],
  };
}
