import { isNotNull, sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { periodRecordColumns } from './columns.ts';
import { createPeriodRecordConstraints } from './period-record-constraints.ts';

export const receipts = pgTable(
  'receipts',
  {
    ...periodRecordColumns,
    ncf: text('ncf').generatedAlwaysAs(sql`fields ->> 'ncf'`),
    /** Equals `getDocumentKey(fields)` on a 609 that has a `documentNumber`. */
    documentKey: text('document_key').generatedAlwaysAs(
      sql`upper(regexp_replace(fields ->> 'documentNumber', '[^A-Za-z0-9]', '', 'g'))`,
    ),
  },
  (table) => [
    ...createPeriodRecordConstraints(table),
    index().on(table.businessId, table.ncf).where(isNotNull(table.ncf)),
    index().on(table.businessId, table.documentKey).where(isNotNull(table.documentKey)),
  ],
);
