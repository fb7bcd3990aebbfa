import { sql } from 'drizzle-orm';
import { bigint, integer, jsonb, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.ts';

/** Deleting a user deletes every row that has this column. */
export const ownerColumns = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** The columns of a synchronized record. The shape of `fields` is declared in `core`. */
export const recordColumns = {
  id: uuid('id').primaryKey(),
  ...ownerColumns,
  fields: jsonb('fields').notNull(),
  byteCount: integer('byte_count')
    .notNull()
    .generatedAlwaysAs(sql`octet_length(fields::text)`),
  revision: bigint('revision', { mode: 'number' }).notNull(),
  updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  deletedAt: timestamp('deleted_at', { withTimezone: true }),
};

/** The columns of a synchronized record that belongs to one business and one month. */
export const periodRecordColumns = {
  ...recordColumns,
  businessId: uuid('business_id')
    .notNull()
    .generatedAlwaysAs(sql`(fields ->> 'businessId')::uuid`),
  period: text('period')
    .notNull()
    .generatedAlwaysAs(sql`fields ->> 'period'`),
};
