import { and, eq, exists, gte, lt, lte, max, sql } from 'drizzle-orm';
import type { MarkedDose } from '../domain/progress/doseMarks';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { injections, products, type Product } from './schema/doses';

export type DosedProduct = Pick<Product, 'id' | 'name'>;

/** The products that have a dose, in the order they were added. Deleted ones come last. */
export function listDosedProducts(database: Database): DosedProduct[] {
  const doses = database
    .select({ productId: injections.productId })
    .from(injections)
    .where(eq(injections.productId, products.id));
  return database
    .select({ id: products.id, name: products.name })
    .from(products)
    .where(exists(doses))
    .orderBy(products.deletedAt, products.createdAt)
    .all();
}

/** The doses of a product in `range`, after those of the last dosed day before it. */
export function listMarkedDoses(
  database: Database,
  productId: string,
  { from, to }: DateRange,
): MarkedDose[] {
  const { localDate, dose, unit, convertedDose } = injections;
  const isOfProduct = eq(injections.productId, productId);
  const previousDate = database
    .select({ localDate: max(localDate) })
    .from(injections)
    .where(and(isOfProduct, lt(localDate, from)));
  return database
    .select({ localDate, dose, unit, convertedDose })
    .from(injections)
    .where(
      and(isOfProduct, gte(localDate, sql`coalesce(${previousDate}, ${from})`), lte(localDate, to)),
    )
    .orderBy(localDate, injections.at)
    .all();
}
