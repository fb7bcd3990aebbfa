import { date, numeric, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const exchangeRates = pgTable(
  'exchange_rates',
  {
    base: text('base').notNull(),
    date: date('date').notNull(),
    /** Pesos for one unit of `base`. */
    rate: numeric('rate', { precision: 10, scale: 4 }).notNull(),
    fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.base, table.date] })],
);
