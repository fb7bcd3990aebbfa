import type { Period } from '../../values/period.ts';
import type { Cell } from '../cells/cell.ts';

export const IMPORT_FORMS = ['606', '607'] as const;
export type ImportForm = (typeof IMPORT_FORMS)[number];

export interface TableRow {
  /** The row number that Excel shows, from 1. */
  number: number;
  cells: Cell[];
  /** The row's field count differs from the header's, so its cells may be in the wrong columns. */
  isMisaligned?: boolean;
}

/** The rows under one header: a CSV file, a DGII file or one sheet of a workbook. */
export interface Table {
  /** The sheet's name, or "" for a text file. */
  name: string;
  /** A 606 or 607 TXT, whose form, filer and columns are certain. */
  isDgiiFile: boolean;
  /** The form, filer and period that the file states or suggests. */
  form: ImportForm | null;
  filerTaxId: string | null;
  period: Period | null;
  headings: string[];
  rows: TableRow[];
}

/** Numbers the rows of `grid` and drops the empty ones. */
export function listFilledRows(grid: readonly Cell[][]): TableRow[] {
  return grid
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

/** Returns the column's heading or, without one, its letters in Excel. */
export function getColumnName({ headings }: Table, columnIndex: number): string {
  return headings[columnIndex] || getColumnLetters(columnIndex);
}
