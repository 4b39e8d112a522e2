import { and, eq } from 'drizzle-orm';
import {
  getFileDateRange,
  planImport,
  toNameKey,
  type ImportPlan,
  type SavedRecords,
} from '../domain/import/planImport';
import { splitWaterTotal } from '../domain/import/splitWaterTotal';
import type { ValidatedFile } from '../domain/import/validateEntries';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { insertInjectionsWithoutDeduction } from './injectionsRepository';
import { insertProduct, listActiveProducts } from './productsRepository';
import { insertRecords, isInRange } from './records';
import { injections, products } from './schema/doses';
import { meals, waterLogs } from './schema/food';
import { bodyMetrics } from './schema/progress';
import { sideEffects } from './schema/sideEffects';

const EMPTY_RANGE: DateRange = { from: '', to: '' };

function listDatesWithRecords(
  database: Database,
  table: typeof meals | typeof waterLogs,
  range: DateRange,
): LocalDate[] {
  return database
    .selectDistinct({ localDate: table.localDate })
    .from(table)
    .where(isInRange(table, range))
    .all()
    .map(({ localDate }) => localDate);
}

function readSavedRecords(database: Database, range: DateRange): SavedRecords {
  return {
    activeProductNames: listActiveProducts(database).map(({ name }) => name),
    injections: database
      .select({
        localDate: injections.localDate,
        localTime: injections.localTime,
        dose: injections.dose,
        unit: injections.unit,
        productName: products.name,
      })
      .from(injections)
      .innerJoin(products, eq(injections.productId, products.id))
      .where(isInRange(injections, range))
      .all(),
    weights: database
      .select({
        localDate: bodyMetrics.localDate,
        localTime: bodyMetrics.localTime,
        value: bodyMetrics.value,
      })
      .from(bodyMetrics)
      .where(and(eq(bodyMetrics.kind, 'weight'), isInRange(bodyMetrics, range)))
      .all(),
    sideEffects: database.select().from(sideEffects).where(isInRange(sideEffects, range)).all(),
    mealDates: listDatesWithRecords(database, meals, range),
    waterDates: listDatesWithRecords(database, waterLogs, range),
  };
}

/** Returns what `importFile` would add. Writes nothing. */
export function previewImport(database: Database, file: ValidatedFile): ImportPlan {
  return planImport(file, readSavedRecords(database, getFileDateRange(file) ?? EMPTY_RANGE));
}

function insertDoses(
  database: Database,
  doses: ImportPlan['newRecords']['injections'],
  generateId: () => string,
): void {
  const dosesByKey = new Map<string, typeof doses>();
  for (const dose of doses) {
    const key = toNameKey(dose.productName);
    const productDoses = dosesByKey.get(key) ?? [];
    productDoses.push(dose);
    dosesByKey.set(key, productDoses);
  }
  for (const product of listActiveProducts(database)) {
    const key = toNameKey(product.name);
    const entries = (dosesByKey.get(key) ?? []).map((dose) => ({ ...dose, id: generateId() }));
    insertInjectionsWithoutDeduction(database, product, entries);
    // Of several products with one name, the first gets the doses.
    dosesByKey.delete(key);
  }
}

/** Adds the records of `file` that the journal lacks, and deducts no stock. Call it in `write`. */
export function importFile(
  database: Database,
  file: ValidatedFile,
  createdAt: number,
  generateId: () => string,
): ImportPlan {
  function assignIds<Values>(records: Values[]): (Values & { id: string })[] {
    return records.map((record) => ({ ...record, id: generateId() }));
  }

  const plan = previewImport(database, file);
  const { newRecords } = plan;
  for (const product of assignIds(plan.newProducts)) {
    insertProduct(database, { ...product, createdAt });
  }
  insertDoses(database, newRecords.injections, generateId);
  insertRecords(database, bodyMetrics, assignIds(newRecords.weights));
  insertRecords(database, sideEffects, assignIds(newRecords.sideEffects));
  const dailyTotals = newRecords.meals.map((meal) => ({ ...meal, source: 'import' as const }));
  insertRecords(database, meals, assignIds(dailyTotals));
  insertRecords(database, waterLogs, assignIds(newRecords.waterTotals.flatMap(splitWaterTotal)));
  return plan;
}
