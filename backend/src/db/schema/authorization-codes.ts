import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from './columns.ts';

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text('code_hash').primaryKey(),
  ...ownerColumns,
  codeChallenge: text('code_challenge').notNull(),
  redirectUri: text('redirect_uri').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
