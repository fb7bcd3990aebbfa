import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from './columns.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    ...ownerColumns,
    key: uuid('key').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.expiresAt)],
);
