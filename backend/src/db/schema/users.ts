import type { PlanId } from '@cuadre/core';
import { bigint, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  authSubject: uuid('auth_subject').notNull().defaultRandom(),
  email: text('email').notNull().unique(),
  plan: text('plan').$type<PlanId>().notNull().default('free'),
  /** The revision of the account's last write. */
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

export type UserRow = typeof users.$inferSelect;
