import { isNotNull, sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { periodRecordColumns } from './columns.ts';
import { createPeriodRecordConstraints } from './period-record-constraints.ts';

export const receipts = pgTable(
  'receipts',
  {
    ...periodRecordColumns,
    ncf: text('ncf').generatedAlwaysAs(sql`fields ->> 'ncf'`),
    documentNumber: text('document_number').generatedAlwaysAs(sql`fields ->> 'documentNumber'`),
  },
  (table) => [
    ...createPeriodRecordConstraints(table),
    index().on(table.businessId, table.ncf).where(isNotNull(table.ncf)),
    index().on(table.businessId, table.documentNumber).where(isNotNull(table.documentNumber)),
  ],
);
