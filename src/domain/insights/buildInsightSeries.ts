import type { DailySeries } from '../charts/dailySeries';
import type { ProductUnit } from '../doses/doseUnits';
import { countDaysBetween, toDayNumber, type DateRange } from '../time/localDate';
import type { MetricValues } from './computeInsights';

type DailyValues = MetricValues['values'];

export type FixedMetric =
  | 'sleepDuration'
  | 'sleepQuality'
  | 'steps'
  | 'kcal'
  | 'water'
  | 'symptomCount'
  | 'mood'
  | 'energy'
  | 'weightChange';

interface DosedProduct {
  id: string;
  name: string;
  unit: ProductUnit;
}

export type InsightSeries = MetricValues &
  ({ kind: FixedMetric } | { kind: 'dose'; product: DosedProduct });

export interface InsightSources extends Record<Exclude<FixedMetric, 'weightChange'>, DailySeries> {
  /** Starts one day before the range, for the first day's change. */
  weight: DailySeries;
  doses: {
    product: DosedProduct;
    /** A negative total marks a day with a dose that is not in the product's unit. */
    totals: DailySeries;
  }[];
}

/** `range` ends today. Sleep comes first, so that a same-day pair reads as "after longer sleep". */
export function buildInsightSeries(sources: InsightSources, range: DateRange): InsightSeries[] {
  const firstDay = toDayNumber(range.from);
  const dayCount = countDaysBetween(range.from, range.to) + 1;

  function toValues(series: DailySeries, dayOffset = 0): DailyValues {
    const values: DailyValues = new Array(dayCount).fill(null);
    for (const { x, y } of series) {
      const index = x + dayOffset - firstDay;
      if (index >= 0 && index < dayCount) values[index] = y;
    }
    return values;
  }

  // Steps arrive by themselves, so they do not show that the journal was in use.
  const { steps, doses, ...loggedSources } = sources;
  const loggedSeries = [...Object.values(loggedSources), ...doses.map(({ totals }) => totals)];
  const daysInUse = toValues(loggedSeries.flat());

  /** Today's total is partial. */
  function omitToday(values: DailyValues): DailyValues {
    return [...values.slice(0, -1), null];
  }

  /** No entry means 0 only on a day when the user logged something else. */
  function toEventTotals(series: DailySeries): DailyValues {
    return omitToday(
      toValues(series).map((value, index) => {
        if (value === null) return daysInUse[index] === null ? null : 0;
        return value < 0 ? null : value;
      }),
    );
  }

  const previousWeights = toValues(sources.weight, 1);
  const weightChanges = toValues(sources.weight).map((weight, index) => {
    const previousWeight = previousWeights[index] ?? null;
    return weight === null || previousWeight === null ? null : weight - previousWeight;
  });

  function createSeries(kind: FixedMetric, values: DailyValues): InsightSeries {
    return { metric: kind, kind, values };
  }

  return [
    createSeries('sleepDuration', toValues(sources.sleepDuration)),
    createSeries('sleepQuality', toValues(sources.sleepQuality)),
    ...doses.map(({ product, totals }): InsightSeries => ({
      metric: `dose:${product.id}`,
      kind: 'dose',
      product,
      values: toEventTotals(totals),
    })),
    createSeries('steps', omitToday(toValues(steps))),
    createSeries('kcal', omitToday(toValues(sources.kcal))),
    createSeries('water', omitToday(toValues(sources.water))),
    createSeries('symptomCount', toEventTotals(sources.symptomCount)),
    createSeries('mood', toValues(sources.mood)),
    createSeries('energy', toValues(sources.energy)),
    createSeries('weightChange', weightChanges),
  ];
}
