import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const signInCodes = pgTable('sign_in_codes', {
  /** HMAC of the e-mail address and the requester. */
  requestHash: text('request_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
