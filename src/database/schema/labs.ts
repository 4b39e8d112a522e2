import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { COMPARATORS } from '../../domain/labs/labResult';

export const labPanels = sqliteTable(
  'labPanels',
  { id: text().primaryKey(), localDate: text().notNull(), labName: text() },
  (table) => [index('labPanels_date').on(table.localDate)],
);

export const labMarkers = sqliteTable(
  'labMarkers',
  {
    id: text().primaryKey(),
    panelId: text()
      .notNull()
      .references(() => labPanels.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    name: text().notNull(),
    /** `toNameKey(name)`. Results with one key are one marker. */
    nameKey: text().notNull(),
    /** Set for a result such as `<0.5`. */
    comparator: text({ enum: COMPARATORS }),
    value: real().notNull(),
    unit: text().notNull(),
    refLow: real(),
    refHigh: real(),
  },
  (table) => [
    index('labMarkers_panel').on(table.panelId),
    index('labMarkers_name').on(table.nameKey),
  ],
);

export type LabPanel = typeof labPanels.$inferSelect;
export type LabMarker = typeof labMarkers.$inferSelect;
