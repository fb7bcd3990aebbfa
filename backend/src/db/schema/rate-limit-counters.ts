import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  /** HMAC of the limit's name and subject, so that no address is stored. */
  keyHash: text('key_hash').primaryKey(),
  requestCount: integer('request_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
