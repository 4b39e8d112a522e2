import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { convertDose } from '../domain/doses/convertDose';
import type { InjectionDetails } from '../domain/doses/injection';
import { planDeduction, type DeductionPlan } from '../domain/doses/planDeduction';
import type { Packaging } from '../domain/doses/product';
import { addQuantities } from '../domain/doses/quantities';
import type { SiteUses } from '../domain/doses/rotation';
import { SITE_CODES } from '../domain/doses/sites';
import { splitLocalDateTime } from '../domain/schedules/localDateTime';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';
import { getProduct, setProductColumns } from './productsRepository';
import {
  deleteRecord,
  findRecord,
  insertRecords,
  isInRange,
  orderNewestFirst,
  upsertRecord,
} from './records';
import { linkUnscheduledDoses } from './scheduleLinksRepository';
import { injections, products, type Injection, type Product } from './schema/doses';

export type InjectionEntry = InjectionDetails &
  Pick<Injection, 'id' | 'productId' | 'scheduleId' | 'scheduledFor'>;

export type InjectionWithProduct = Injection & { product: Product };

export function findInjection(database: Database, id: string): Injection | null {
  return findRecord(database, injections, id);
}

function restoreStock(database: Database, { productId, deductedQuantity }: Injection): void {
  const { quantityOnHand } = getProduct(database, productId);
  setProductColumns(database, productId, {
    quantityOnHand: addQuantities(quantityOnHand, deductedQuantity),
  });
}

/** Lets another dose of its day fulfil the occurrence that an edited or deleted dose was linked to. */
function relinkOccurrence(database: Database, { productId, scheduledFor }: Injection): void {
  if (scheduledFor === null) return;
  const { localDate } = splitLocalDateTime(scheduledFor);
  linkUnscheduledDoses(database, productId, { from: localDate, to: localDate });
}

/**
 * Logs a dose, or replaces the one that has `entry.id`, and updates the stock. `manualDeduction`
 * applies only if the dose does not convert to the product's unit.
 */
export function saveInjection(
  database: Database,
  entry: InjectionEntry,
  manualDeduction?: number,
): DeductionPlan {
  const savedDose = findInjection(database, entry.id);
  const product = getProduct(database, entry.productId);
  const plan = planDeduction({ product, typedDose: entry, savedDose, manualDeduction });
  const { convertedDose, deductedQuantity, remainingQuantity } = plan;
  if (savedDose && savedDose.productId !== product.id) restoreStock(database, savedDose);
  setProductColumns(database, product.id, { quantityOnHand: remainingQuantity });
  upsertRecord(database, injections, { ...entry, convertedDose, deductedQuantity });
  if (savedDose) relinkOccurrence(database, savedDose);
  return plan;
}

/** Returns to stock exactly what the dose deducted. An unknown `id` changes nothing. */
export function deleteInjection(database: Database, id: string): void {
  const injection = findInjection(database, id);
  if (injection === null) return;
  restoreStock(database, injection);
  deleteRecord(database, injections, id);
  relinkOccurrence(database, injection);
}

/** Inserts past doses of `product`, links them to its schedules and leaves its stock unchanged. */
export function insertInjectionsWithoutDeduction(
  database: Database,
  product: Packaging & { id: string },
  entries: (InjectionDetails & { id: string })[],
): void {
  const records = entries.map((entry) => ({
    ...entry,
    productId: product.id,
    convertedDose: convertDose(entry, product),
    deductedQuantity: 0,
  }));
  insertRecords(database, injections, records);
  const dates = entries.map(({ localDate }) => localDate).sort();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  if (from && to) linkUnscheduledDoses(database, product.id, { from, to });
}

/** A null `productId` matches every product. */
function isOfProduct(productId: string | null): SQL | undefined {
  return productId === null ? undefined : eq(injections.productId, productId);
}

/** Lists the newest doses first. A null `productId` includes every product. */
export function listDoseHistory(
  database: Database,
  limit: number,
  productId: string | null,
): InjectionWithProduct[] {
  return database
    .select({ ...getTableColumns(injections), product: products })
    .from(injections)
    .innerJoin(products, eq(products.id, injections.productId))
    .where(isOfProduct(productId))
    .orderBy(...orderNewestFirst(injections))
    .limit(limit)
    .all();
}

/** A null `productId` includes every product. */
export function findLastInjection(database: Database, productId: string | null): Injection | null {
  return listDoseHistory(database, 1, productId)[0] ?? null;
}

/** Lists the oldest doses first. A null `productId` includes every product. */
export function listInjectionsInRange(
  database: Database,
  range: DateRange,
  productId: string | null,
): Injection[] {
  return database
    .select()
    .from(injections)
    .where(and(isOfProduct(productId), isInRange(injections, range)))
    .orderBy(injections.localDate, injections.at)
    .all();
}

const getLastSiteUseQuery = prepareOnce((database) =>
  database
    .select({ at: injections.at, localDate: injections.localDate, localTime: injections.localTime })
    .from(injections)
    .where(
      and(
        eq(injections.siteCode, sql.placeholder('siteCode')),
        lte(injections.at, sql.placeholder('maxAt')),
        ne(injections.id, sql.placeholder('excludedId')),
      ),
    )
    .orderBy(desc(injections.at))
    .limit(1)
    .prepare(),
);

/** With `dose`, gives the uses that precede that dose, for a backdated or edited record. */
export function getLastSiteUses(database: Database, dose?: Pick<Injection, 'id' | 'at'>): SiteUses {
  const bounds = { maxAt: dose?.at ?? Number.MAX_SAFE_INTEGER, excludedId: dose?.id ?? '' };
  const uses: SiteUses = {};
  // One index lookup per site: a GROUP BY would scan the whole history.
  for (const siteCode of SITE_CODES) {
    const lastUse = getLastSiteUseQuery(database).get({ ...bounds, siteCode });
    if (lastUse) uses[siteCode] = lastUse;
  }
  return uses;
}

/** True once a dose stores a quantity in the product's unit, which another unit would falsify. */
export function isProductUnitInUse(database: Database, productId: string): boolean {
  const storesQuantity = or(
    isNotNull(injections.convertedDose),
    gt(injections.deductedQuantity, 0),
  );
  const injection = database
    .select({ id: injections.id })
    .from(injections)
    .where(and(eq(injections.productId, productId), storesQuantity))
    .limit(1)
    .get();
  return injection !== undefined;
}
