import type { Database } from './database';
import { findRecord } from './records';
import { products } from './schema/doses';
import { productAliases } from './schema/productAliases';

/** Keeps the product's current name as an alias, unless it equals `newName`. Call it before the update. */
export function recordProductRename(database: Database, productId: string, newName: string): void {
  const name = findRecord(database, products, productId)?.name;
  if (name === undefined || name === newName) return;
  database.insert(productAliases).values({ productId, name }).onConflictDoNothing().run();
}

export function listProductAliases(database: Database): { productId: string; name: string }[] {
  return database.select().from(productAliases).all();
}
