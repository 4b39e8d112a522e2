import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { products } from './doses';

/** The former names of renamed products. A CSV file can still use them. */
export const productAliases = sqliteTable(
  'productAliases',
  {
    productId: text()
      .notNull()
      .references(() => products.id),
    name: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.productId, table.name] })],
);
