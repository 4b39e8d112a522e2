import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { DOSE_UNITS, PRODUCT_FORMS, PRODUCT_UNITS } from '../../domain/doses/doseUnits';
import { SITE_CODES } from '../../domain/doses/sites';
import { timedRecordColumns } from './columns';

/** `strength`, the quantities and `reorderAt` are all in `unit`. */
export const products = sqliteTable('products', {
  id: text().primaryKey(),
  name: text().notNull(),
  form: text({ enum: PRODUCT_FORMS }).notNull(),
  unit: text({ enum: PRODUCT_UNITS }).notNull(),
  /** The amount in one container. Null for an imported product. */
  strength: real(),
  /** The liquid volume of one container. */
  volumeMl: real(),
  quantityOnHand: real().notNull(),
  /** The quantity after the last restock: 100% on the stock bar. */
  restockedQuantity: real().notNull(),
  /** Null switches the low-stock alert off. */
  reorderAt: real(),
  expiresOn: text(),
  openedOn: text(),
  useWithinDays: integer(),
  halfLifeHours: real(),
  notes: text().notNull(),
  createdAt: integer().notNull(),
  /** A deleted product keeps its row, so that its history stays readable. */
  deletedAt: integer(),
});

export const injections = sqliteTable(
  'injections',
  {
    ...timedRecordColumns,
    productId: text()
      .notNull()
      .references(() => products.id),
    /** `dose` and `unit` are what the user typed. */
    dose: real().notNull(),
    unit: text({ enum: DOSE_UNITS }).notNull(),
    /** The dose in the product's unit when it was logged. Null if it could not be converted. */
    convertedDose: real(),
    /** What was really taken from stock, in the product's unit. */
    deductedQuantity: real().notNull(),
    siteCode: text({ enum: SITE_CODES }),
    scheduleId: text(),
    /** The occurrence that this dose fulfils, as local `YYYY-MM-DDTHH:mm`. */
    scheduledFor: text(),
    notes: text().notNull(),
  },
  (table) => [
    index('injections_date').on(table.localDate, table.at),
    index('injections_product').on(table.productId, table.localDate, table.at),
    index('injections_site').on(table.siteCode, table.at),
    index('injections_occurrence').on(table.scheduleId, table.scheduledFor),
  ],
);

export type Product = typeof products.$inferSelect;
export type Injection = typeof injections.$inferSelect;
