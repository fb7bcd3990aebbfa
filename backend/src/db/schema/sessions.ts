import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from './columns.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    ...ownerColumns,
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export type SessionRow = typeof sessions.$inferSelect;
