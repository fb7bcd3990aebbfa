import { pgTable } from 'drizzle-orm/pg-core';
import { periodRecordColumns } from './columns.ts';
import { createPeriodRecordConstraints } from './period-record-constraints.ts';

export const voidedNcfs = pgTable(
  'voided_ncfs',
  periodRecordColumns,
  createPeriodRecordConstraints,
);
