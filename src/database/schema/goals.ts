import { integer, real, sqliteTable } from 'drizzle-orm/sqlite-core';

/** One row, which onboarding writes last. */
export const goals = sqliteTable('goals', {
  id: integer().primaryKey(),
  kcal: real().notNull(),
  proteinG: real().notNull(),
  carbsG: real().notNull(),
  fatG: real().notNull(),
  waterMl: real().notNull(),
  weightTargetKg: real(),
});
