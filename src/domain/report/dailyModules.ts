import { createStepsChart } from '../activity/activityCharts';
import type { ChartColor, ChartDescription } from '../charts/chartDescription';
import { createDailyChart, type DailyChartInput } from '../charts/dailyChart';
import { bucketSeries, type DailySeries } from '../charts/dailySeries';
import { createRatingChart, RATING_SCALES, type RatingScale } from '../progress/ratings';
import { createSleepChart } from '../sleep/sleepChart';
import { toDayNumber } from '../time/localDate';
import { convertFromMl } from '../units/units';
import { createMeanFigure, createPeriodTable, isListedByDay, type Measure } from './periodTable';
import type { Block, ModuleContent, ReportContext } from './reportDocument';

interface ChartedMeasure extends Measure {
  createChart?(input: DailyChartInput): ChartDescription;
  /** Follows the name in the chart's title, where the axis does not show it. */
  unit?: string;
  /** Today's value is still growing, so no average includes it. */
  isDailyTotal?: boolean;
}

const PARTIAL_DAY_NOTE: Block = {
  type: 'note',
  text: 'The last day was not over yet, so the averages leave it out.',
};

/** Averages, charts and a table of one-value-a-day measures. The first one goes in the summary. */
function createDailyContent(
  allMeasures: ChartedMeasure[],
  context: ReportContext,
): ModuleContent | null {
  const today = toDayNumber(context.today);
  const recordedMeasures = allMeasures.filter(({ series }) => series.length > 0);
  if (recordedMeasures.length === 0) return null;
  const completeMeasures = recordedMeasures.map((measure) => ({
    ...measure,
    series: measure.series.filter(({ x }) => !measure.isDailyTotal || x < today),
  }));
  const figures = completeMeasures.map((measure) => createMeanFigure(measure, context));
  const listedMeasures = isListedByDay(context.range) ? recordedMeasures : completeMeasures;
  const charts = listedMeasures.flatMap(({ name, unit, series, createChart }) =>
    createChart
      ? [
          {
            title: unit ? `${name} (${unit})` : name,
            description: createChart({ ...context, series }),
          },
        ]
      : [],
  );
  const { span } = bucketSeries([], context.range);
  const hasPartialTotal = recordedMeasures.some(
    ({ isDailyTotal, series }) => isDailyTotal && series.at(-1)?.x === today,
  );
  return {
    summaryFigure: figures[0],
    blocks: [
      { type: 'figures', figures },
      ...(hasPartialTotal ? [PARTIAL_DAY_NOTE] : []),
      ...charts.map((chart): Block => ({
        type: 'chart',
        ...chart,
        caption: span > 1 ? `Averages of ${span} days` : undefined,
        isHalfWidth: charts.length > 1,
      })),
      createPeriodTable(listedMeasures, context),
    ],
  };
}

function createRatingMeasure(
  scale: RatingScale,
  series: DailySeries,
  { formatter }: ReportContext,
): ChartedMeasure {
  return {
    name: RATING_SCALES[scale].name,
    series,
    formatValue: (value) => `${formatter.formatNumber(value, 1, 1)} / 5`,
    createChart: (input) => createRatingChart(scale, input),
  };
}

function createTotalMeasure(
  {
    name,
    unit,
    series,
    barColor,
  }: { name: string; unit: string; series: DailySeries; barColor?: ChartColor },
  { formatter }: ReportContext,
): ChartedMeasure {
  const formatTick = (value: number): string => formatter.formatNumber(value);
  const formatValue = (value: number): string => `${formatTick(value)} ${unit}`.trim();
  const yAxis = { formatTick, includedValues: [0], minStep: 1 };
  return {
    name,
    unit,
    series,
    formatValue,
    isDailyTotal: true,
    createChart:
      barColor &&
      ((input) =>
        createDailyChart(input, { name, type: 'bars', color: barColor, yAxis, formatValue })),
  };
}

export function createNutritionContent(
  series: Record<'kcal' | 'proteinG' | 'carbsG' | 'fatG' | 'waterMl', DailySeries>,
  context: ReportContext,
): ModuleContent | null {
  const { volumeUnit } = context.formatter;
  const water = series.waterMl.map(({ x, y }) => ({ x, y: convertFromMl(y, volumeUnit) }));
  const totals = [
    { name: 'Calories', unit: 'kcal', series: series.kcal, barColor: 'success' as const },
    { name: 'Protein', unit: 'g', series: series.proteinG },
    { name: 'Carbs', unit: 'g', series: series.carbsG },
    { name: 'Fat', unit: 'g', series: series.fatG },
    { name: 'Water', unit: volumeUnit, series: water, barColor: 'water' as const },
  ];
  return createDailyContent(
    totals.map((total) => createTotalMeasure(total, context)),
    context,
  );
}

export function createSleepContent(
  series: Record<'durationMin' | 'quality', DailySeries>,
  context: ReportContext,
): ModuleContent | null {
  const duration = {
    name: 'Time asleep',
    series: series.durationMin,
    formatValue: context.formatter.formatDuration,
    createChart: createSleepChart,
  };
  return createDailyContent(
    [duration, createRatingMeasure('sleepQuality', series.quality, context)],
    context,
  );
}

export function createRatingsContent(
  series: Record<'mood' | 'energy', DailySeries>,
  context: ReportContext,
): ModuleContent | null {
  return createDailyContent(
    [
      createRatingMeasure('mood', series.mood, context),
      createRatingMeasure('energy', series.energy, context),
    ],
    context,
  );
}

export function createActivityContent(
  series: Record<'steps' | 'activeKcal' | 'workoutMin', DailySeries>,
  context: ReportContext,
): ModuleContent | null {
  const steps = createTotalMeasure({ name: 'Steps', unit: '', series: series.steps }, context);
  return createDailyContent(
    [
      { ...steps, createChart: createStepsChart },
      createTotalMeasure(
        { name: 'Active energy', unit: 'kcal', series: series.activeKcal },
        context,
      ),
      createTotalMeasure(
        { name: 'Time on workout days', unit: 'min', series: series.workoutMin },
        context,
      ),
    ],
    context,
  );
}
