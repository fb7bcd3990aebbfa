import { pgTable } from 'drizzle-orm/pg-core';
import { periodRecordColumns } from './columns.ts';
import { createPeriodRecordConstraints } from './period-record-constraints.ts';

export const consumerTotals = pgTable(
  'consumer_totals',
  periodRecordColumns,
  createPeriodRecordConstraints,
);
