import {
  foreignKey,
  index,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { businesses } from './businesses.ts';
import type { periodRecordColumns } from './columns.ts';

export function createPeriodRecordConstraints(
  table: Record<keyof typeof periodRecordColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({ columns: [table.businessId], foreignColumns: [businesses.id] }).onDelete(
      'cascade',
    ),
    index().on(table.userId, table.revision),
    index().on(table.businessId, table.period, table.id),
  ];
}
