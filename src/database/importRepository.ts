import { and, eq } from 'drizzle-orm';
import {
  getFileDateRange,
  planImport,
  type ImportPlan,
  type SavedRecords,
} from '../domain/import/planImport';
import { indexActiveProductIds, toNameKey, type SavedProduct } from '../domain/import/productNames';
import { splitWaterTotal } from '../domain/import/splitWaterTotal';
import type { ValidatedFile } from '../domain/import/validateEntries';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { insertInjectionsWithoutDeduction } from './injectionsRepository';
import { listProductAliases } from './productAliasesRepository';
import { getProduct, insertProduct, listAllProducts } from './productsRepository';
import { insertRecords, isInRange } from './records';
import { injections } from './schema/doses';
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

function listSavedProducts(database: Database): SavedProduct[] {
  const aliases = listProductAliases(database);
  return listAllProducts(database).map((product) => ({
    ...product,
    aliases: aliases.filter(({ productId }) => productId === product.id).map(({ name }) => name),
    isDeleted: product.deletedAt !== null,
  }));
}

function readSavedRecords(database: Database, range: DateRange): SavedRecords {
  return {
    products: listSavedProducts(database),
    injections: database
      .select({
        localDate: injections.localDate,
        localTime: injections.localTime,
        dose: injections.dose,
        unit: injections.unit,
        convertedDose: injections.convertedDose,
        productId: injections.productId,
      })
      .from(injections)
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
  const productIdsByKey = indexActiveProductIds(listSavedProducts(database));
  const dosesByProductId = new Map<string, typeof doses>();
  for (const dose of doses) {
    const productId = productIdsByKey.get(toNameKey(dose.productName));
    if (productId === undefined) throw new Error(`No product has the name "${dose.productName}".`);
    const productDoses = dosesByProductId.get(productId) ?? [];
    productDoses.push(dose);
    dosesByProductId.set(productId, productDoses);
  }
  for (const [productId, productDoses] of dosesByProductId) {
    const entries = productDoses.map((dose) => ({ ...dose, id: generateId() }));
    insertInjectionsWithoutDeduction(database, getProduct(database, productId), entries);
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
