import { index, pgTable } from 'drizzle-orm/pg-core';
import { recordColumns } from './columns.ts';

export const businesses = pgTable('businesses', recordColumns, (table) => [
  index().on(table.userId, table.revision),
]);
