import { customType, integer, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from './columns.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A migration makes this table UNLOGGED, which keeps it out of the write-ahead log and replicas. */
export const mediaChunks = pgTable(
  'media_chunks',
  {
    mediaId: uuid('media_id').notNull(),
    chunkIndex: integer('chunk_index').notNull(),
    ...ownerColumns,
    ciphertext: bytea('ciphertext').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.mediaId, table.chunkIndex] })],
);
