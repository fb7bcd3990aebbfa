import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from './columns.ts';

/** One row for each attempt to read a receipt, and one for saving it. */
export const quotaClaims = pgTable(
  'quota_claims',
  {
    id: uuid('id').primaryKey(),
    ...ownerColumns,
    receiptId: uuid('receipt_id').notNull(),
    businessId: uuid('business_id').notNull(),
    /** The calendar month whose quota is charged. */
    period: text('period').notNull(),
    /** HMAC of the files that were read. Null for the claim that saving makes. */
    filesHash: text('files_hash'),
    /** Set while a reading is in progress. */
    expiresAt: timestamp('expires_at', { withTimezone: true }),
  },
  (table) => [
    index().on(table.userId, table.period),
    index().on(table.userId, table.receiptId),
    index().on(table.expiresAt),
  ],
);

export type QuotaClaimRow = typeof quotaClaims.$inferSelect;
