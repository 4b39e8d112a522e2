import type { DailySeries } from '../domain/charts/dailySeries';
import type { MetricKind, RatingKind } from '../domain/progress/bodyMetric';
import type { MarkedDose } from '../domain/progress/doseMarks';
import { widenForAverage } from '../domain/progress/weightChart';
import { getTrailingRange, type DateRange } from '../domain/time/localDate';
import { findLatestBodyMetric, getMetricSeries } from './bodyMetricsRepository';
import type { Database } from './database';
import { listDosedProducts, listMarkedDoses, type DosedProduct } from './doseMarksRepository';
import { prepareOnce } from './prepareOnce';
import { goals } from './schema/goals';
import type { BodyMetric } from './schema/progress';
import {
  getMeanSleepQuality,
  getSleepDurationSeries,
  getSleepQualitySeries,
  listSleepLogs,
} from './sleepRepository';

/** As the chosen product of the weight chart, this hides the doses. */
export const NO_PRODUCT_ID = 'none';

interface MetricTrend {
  /** The newest entry of any date. Null until there is one. */
  latest: BodyMetric | null;
  series: DailySeries;
}

export interface WeightTrend extends MetricTrend {
  targetKg: number | null;
  products: DosedProduct[];
  /** The product to which `doses` belong. */
  product: DosedProduct | null;
  doses: MarkedDose[];
}

export interface SleepTrend {
  /** Counts a sleep of any date. */
  hasEntries: boolean;
  durations: DailySeries;
  meanQuality: number | null;
}

const getTargetQuery = prepareOnce((database) =>
  database.select({ targetKg: goals.weightTargetKg }).from(goals).prepare(),
);

export function getRatingTrend(
  database: Database,
  kind: RatingKind,
  range: DateRange,
): { hasEntries: boolean; series: DailySeries } {
  const series = getMetricSeries(database, kind, range);
  return { series, hasEntries: series.length > 0 || findLatestBodyMetric(database, kind) !== null };
}

export function getMetricTrend(
  database: Database,
  kind: MetricKind,
  range: DateRange,
): MetricTrend {
  return {
    latest: findLatestBodyMetric(database, kind),
    series: getMetricSeries(database, kind, range),
  };
}

/** `series` covers `widenForAverage(range)`. Without a valid `productId`, the first product is used. */
export function getWeightTrend(
  database: Database,
  range: DateRange,
  productId: string | null,
): WeightTrend {
  const products = listDosedProducts(database);
  const defaultProduct = productId === NO_PRODUCT_ID ? undefined : products[0];
  const product = products.find(({ id }) => id === productId) ?? defaultProduct ?? null;
  return {
    ...getMetricTrend(database, 'weight', widenForAverage(range)),
    targetKg: getTargetQuery(database).get()?.targetKg ?? null,
    products,
    product,
    doses: product ? listMarkedDoses(database, product.id, range) : [],
  };
}

export function getSleepTrend(database: Database, range: DateRange): SleepTrend {
  const durations = getSleepDurationSeries(database, range);
  return {
    hasEntries: durations.length > 0 || listSleepLogs(database, 1).length > 0,
    durations,
    meanQuality: getMeanSleepQuality(database, range),
  };
}

/** The week that ends on the newest wake date. Null until there is a sleep. */
export function getLatestSleepWeek(
  database: Database,
): { range: DateRange; durations: DailySeries; qualities: DailySeries } | null {
  const [latest] = listSleepLogs(database, 1);
  if (!latest) return null;
  const range = getTrailingRange(latest.localDate, 7);
  return {
    range,
    durations: getSleepDurationSeries(database, range),
    qualities: getSleepQualitySeries(database, range),
  };
}
