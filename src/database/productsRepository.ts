import { eq, exists, isNull, sql } from 'drizzle-orm';
import type { ProductDetails } from '../domain/doses/product';
import { getAdjustedQuantity, type StockAdjustment } from '../domain/doses/stockStatus';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';
import { recordProductRename } from './productAliasesRepository';
import { findRecord } from './records';
import { deleteProductSchedules } from './schedulesRepository';
import { injections, products, type Product } from './schema/doses';

const NAME_ORDER = sql`${products.name} COLLATE NOCASE`;

const getActiveProductsQuery = prepareOnce((database) =>
  database.select().from(products).where(isNull(products.deletedAt)).orderBy(NAME_ORDER).prepare(),
);

/** Lists the products that are not deleted, by name. */
export function listActiveProducts(database: Database): Product[] {
  return getActiveProductsQuery(database).all();
}

/** Includes deleted products, which history still names. */
export function listAllProducts(database: Database): Product[] {
  return database.select().from(products).orderBy(NAME_ORDER).all();
}

/** Includes deleted products. */
export function listProductsWithDoses(database: Database): Product[] {
  const doses = database.select().from(injections).where(eq(injections.productId, products.id));
  return database.select().from(products).where(exists(doses)).orderBy(NAME_ORDER).all();
}

/** Also finds a deleted product. */
export function findProduct(database: Database, id: string): Product | null {
  return findRecord(database, products, id);
}

/** Like `findProduct`, but throws if no product has `id`. */
export function getProduct(database: Database, id: string): Product {
  const product = findProduct(database, id);
  if (product === null) throw new Error(`No product has the id "${id}".`);
  return product;
}

export function insertProduct(
  database: Database,
  product: ProductDetails & Pick<Product, 'id' | 'createdAt'>,
): void {
  database
    .insert(products)
    .values({ ...product, restockedQuantity: product.quantityOnHand })
    .run();
}

export function setProductColumns(database: Database, id: string, columns: Partial<Product>): void {
  database.update(products).set(columns).where(eq(products.id, id)).run();
}

/**
 * Saves an edit of `original`. An unchanged quantity keeps the current stock, because a reminder
 * can log a dose while the product's form is open.
 */
export function updateProduct(
  database: Database,
  original: Product,
  details: ProductDetails,
): void {
  const current = getProduct(database, original.id);
  const { quantityOnHand } = details.quantityOnHand === original.quantityOnHand ? current : details;
  const previousPeak = current.unit === details.unit ? current.restockedQuantity : 0;
  const restockedQuantity = Math.max(previousPeak, quantityOnHand);
  recordProductRename(database, original.id, details.name);
  setProductColumns(database, original.id, { ...details, quantityOnHand, restockedQuantity });
}

/** Changes the stock without recording a dose. `amount` is in the product's unit. */
export function adjustStock(
  database: Database,
  id: string,
  adjustment: StockAdjustment,
  amount: number,
): void {
  const saved = getProduct(database, id);
  const quantityOnHand = getAdjustedQuantity(saved.quantityOnHand, adjustment, amount);
  const previousPeak = adjustment === 'restock' ? 0 : saved.restockedQuantity;
  const restockedQuantity = Math.max(previousPeak, quantityOnHand);
  setProductColumns(database, id, { quantityOnHand, restockedQuantity });
}

/** Ends the product's schedules. Keeps its row, so that its history stays readable. */
export function deleteProduct(database: Database, id: string, now: Timestamp): void {
  setProductColumns(database, id, { deletedAt: now.at });
  deleteProductSchedules(database, id, now.localDate);
}
