import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const chatThreads = sqliteTable(
  'chatThreads',
  { id: text().primaryKey(), title: text().notNull(), updatedAt: integer().notNull() },
  (table) => [index('chatThreads_updated').on(table.updatedAt)],
);

export const chatMessages = sqliteTable(
  'chatMessages',
  {
    id: text().primaryKey(),
    threadId: text()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    at: integer().notNull(),
  },
  (table) => [index('chatMessages_thread').on(table.threadId, table.at)],
);

export type ChatThread = typeof chatThreads.$inferSelect;
export type ChatMessage = typeof chatMessages.$inferSelect;
