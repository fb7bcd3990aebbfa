import type { PlanId, StoreId } from '@cuadre/core';
import { boolean, index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from './columns.ts';

/** A store's last answer about each subscription. The primary key binds it to one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    storeId: text('store_id').$type<StoreId>().notNull(),
    subscriptionId: text('subscription_id').notNull(),
    ...ownerColumns,
    planId: text('plan_id').$type<PlanId>().notNull(),
    /** Stays true past `expiresAt` while the store is unreachable. */
    hasAccess: boolean('has_access').notNull(),
    /** A plan change on Google Play superseded this token. It never grants access again. */
    isReplaced: boolean('is_replaced').notNull().default(false),
    isSandbox: boolean('is_sandbox').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    /** Null once the subscription can no longer recover by itself. */
    nextCheckAt: timestamp('next_check_at', { withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.subscriptionId] }),
    index().on(table.userId),
    index().on(table.nextCheckAt),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
