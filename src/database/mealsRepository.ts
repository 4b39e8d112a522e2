import { count, desc, eq, max, sql } from 'drizzle-orm';
import type { Nutrients } from '../domain/food/nutrients';
import type { RememberedMeal } from '../domain/food/rememberedMeals';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { deleteRecord, findRecord, isInRange, orderNewestFirst, upsertRecord } from './records';
import { meals, type Meal } from './schema/food';

/** Bounds the cost of `listRememberedMeals`, whatever the length of the journal. */
const REMEMBERED_ROW_LIMIT = 1000;

interface DailyNutrition extends Nutrients {
  localDate: LocalDate;
}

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

/** Oldest first. A day without meals has no row, and a macro that no meal states is null. */
export function listDailyNutrition(database: Database, range: DateRange): DailyNutrition[] {
  return database
    .select({
      localDate: meals.localDate,
      kcal: sql<number>`sum(${meals.kcal})`,
      proteinG: sql<number | null>`sum(${meals.proteinG})`,
      carbsG: sql<number | null>`sum(${meals.carbsG})`,
      fatG: sql<number | null>`sum(${meals.fatG})`,
    })
    .from(meals)
    .where(isInRange(meals, range))
    .groupBy(meals.localDate)
    .orderBy(meals.localDate)
    .all();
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
