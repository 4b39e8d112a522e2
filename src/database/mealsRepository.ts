import { count, desc, eq, max, sql, sum } from 'drizzle-orm';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { Nutrients } from '../domain/food/nutrients';
import type { RememberedMeal } from '../domain/food/rememberedMeals';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { deleteRecord, findRecord, orderNewestFirst, upsertRecord } from './records';
import { meals, type Meal } from './schema/food';
import { defineDailySeries } from './selectDailySeries';

/** Bounds the cost of `listRememberedMeals`, whatever the length of the journal. */
const REMEMBERED_ROW_LIMIT = 1000;

export function findMeal(database: Database, id: string): Meal | null {
  return findRecord(database, meals, id);
}

export function saveMeal(database: Database, meal: Meal): void {
  upsertRecord(database, meals, meal);
}

export function deleteMeal(database: Database, id: string): void {
  deleteRecord(database, meals, id);
}

export function hasMeals(database: Database): boolean {
  return database.select({ id: meals.id }).from(meals).limit(1).get() !== undefined;
}

/** Oldest first. */
export function listMealsOnDate(database: Database, localDate: LocalDate): Meal[] {
  return database
    .select()
    .from(meals)
    .where(eq(meals.localDate, localDate))
    .orderBy(meals.at)
    .all();
}

const SERIES_QUERIES = {
  kcal: defineDailySeries(meals, sum(meals.kcal)),
  proteinG: defineDailySeries(meals, sum(meals.proteinG)),
  carbsG: defineDailySeries(meals, sum(meals.carbsG)),
  fatG: defineDailySeries(meals, sum(meals.fatG)),
};

/** Daily totals. A day on which no meal states `nutrient` has no point. */
export function getNutrientSeries(
  database: Database,
  nutrient: keyof Nutrients,
  range: DateRange,
): DailySeries {
  return SERIES_QUERIES[nutrient](database, range);
}

/** Null for a day without meals. A macro that no meal states is null. */
export function findNutrientTotals(database: Database, localDate: LocalDate): Nutrients | null {
  const findTotal = (nutrient: keyof Nutrients): number | null =>
    getNutrientSeries(database, nutrient, { from: localDate, to: localDate })[0]?.y ?? null;
  const kcal = findTotal('kcal');
  if (kcal === null) return null;
  return {
    kcal,
    proteinG: findTotal('proteinG'),
    carbsG: findTotal('carbsG'),
    fatG: findTotal('fatG'),
  };
}

/** Returns the latest meal of each name among the newest rows, most recent first. */
export function listRememberedMeals(database: Database): RememberedMeal[] {
  const { id, at, name, kcal, proteinG, carbsG, fatG } = meals;
  const newest = database
    .select({ id, at, name, kcal, proteinG, carbsG, fatG })
    .from(meals)
    .orderBy(...orderNewestFirst(meals))
    .limit(REMEMBERED_ROW_LIMIT)
    .as('newest');
  // SQLite takes the bare columns of a group from the row that holds its max().
  return database
    .select({
      id: newest.id,
      name: newest.name,
      kcal: newest.kcal,
      proteinG: newest.proteinG,
      carbsG: newest.carbsG,
      fatG: newest.fatG,
      logCount: count(),
    })
    .from(newest)
    .groupBy(sql`${newest.name} collate nocase`)
    .orderBy(desc(max(newest.at)))
    .all();
}
