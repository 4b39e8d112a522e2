import { and, count, eq, sql } from 'drizzle-orm';
import { analyzeSeries, type Analysis } from '../domain/insights/analyzeSeries';
import { buildInsightSeries, type InsightSources } from '../domain/insights/buildInsightSeries';
import {
  addDays,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from '../domain/time/localDate';
import { getActivitySeries } from './activityRepository';
import { getMetricSeries } from './bodyMetricsRepository';
import type { Database } from './database';
import { getNutrientSeries } from './mealsRepository';
import { listAllProducts } from './productsRepository';
import { isInRange } from './records';
import { injections } from './schema/doses';
import { sideEffects } from './schema/sideEffects';
import { selectDailySeries } from './selectDailySeries';
import { getSleepDurationSeries, getSleepQualitySeries } from './sleepRepository';
import { getWaterSeries } from './waterRepository';

const ANALYZED_DAY_COUNT = 365;

function listDoseTotals(database: Database, range: DateRange): InsightSources['doses'] {
  const { convertedDose, productId } = injections;
  const total = sql`iif(count(${convertedDose}) = count(*), sum(${convertedDose}), -1)`;
  return listAllProducts(database)
    .map((product) => {
      const condition = and(eq(productId, product.id), isInRange(injections, range));
      return { product, totals: selectDailySeries(database, injections, total, condition) };
    })
    .filter(({ totals }) => totals.length > 0);
}

/** Correlates the daily series of the year that ends `today`. */
export function analyzeJournal(database: Database, today: LocalDate): Analysis {
  const range = getTrailingRange(today, ANALYZED_DAY_COUNT);
  const sources: InsightSources = {
    sleepDuration: getSleepDurationSeries(database, range),
    sleepQuality: getSleepQualitySeries(database, range),
    mood: getMetricSeries(database, 'mood', range),
    energy: getMetricSeries(database, 'energy', range),
    weight: getMetricSeries(database, 'weight', { ...range, from: addDays(range.from, -1) }),
    steps: getActivitySeries(database, 'steps', range),
    kcal: getNutrientSeries(database, 'kcal', range),
    water: getWaterSeries(database, range),
    symptomCount: selectDailySeries(database, sideEffects, count(), isInRange(sideEffects, range)),
    doses: listDoseTotals(database, range),
  };
  return analyzeSeries(buildInsightSeries(sources, range));
}
