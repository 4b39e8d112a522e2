import { and, between, eq, exists, lt, max, sql } from 'drizzle-orm';
import type { MarkedDose } from '../domain/progress/doseMarks';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';
import { injections, products, type Product } from './schema/doses';

export type DosedProduct = Pick<Product, 'id' | 'name'>;

const getDosedProductsQuery = prepareOnce((database) => {
  const doses = database
    .select({ productId: injections.productId })
    .from(injections)
    .where(eq(injections.productId, products.id));
  return database
    .select({ id: products.id, name: products.name })
    .from(products)
    .where(exists(doses))
    .orderBy(products.deletedAt, products.createdAt)
    .prepare();
});

/** The products that have a dose, in the order they were added. Deleted ones come last. */
export function listDosedProducts(database: Database): DosedProduct[] {
  return getDosedProductsQuery(database).all();
}

type MarkedDoseRow = [LocalDate, number, MarkedDose['unit'], number | null];

const getMarkedDosesQuery = prepareOnce((database) => {
  const { localDate, dose, unit, convertedDose } = injections;
  const from = sql.placeholder('from');
  const isOfProduct = eq(injections.productId, sql.placeholder('productId'));
  const previousDate = database
    .select({ localDate: max(localDate) })
    .from(injections)
    .where(and(isOfProduct, lt(localDate, from)));
  const firstDate = sql`coalesce(${previousDate}, ${from})`;
  return database
    .select({ localDate, dose, unit, convertedDose })
    .from(injections)
    .where(and(isOfProduct, between(localDate, firstDate, sql.placeholder('to'))))
    .orderBy(localDate, injections.at)
    .prepare();
});

/** The doses of a product in `range`, after those of the last dosed day before it. */
export function listMarkedDoses(
  database: Database,
  productId: string,
  range: DateRange,
): MarkedDose[] {
  // Without a JIT, Drizzle's row mapping takes longer than the query.
  const rows = getMarkedDosesQuery(database).values({ productId, ...range }) as MarkedDoseRow[];
  return rows.map((row) => ({
    localDate: row[0],
    dose: row[1],
    unit: row[2],
    convertedDose: row[3],
  }));
}
