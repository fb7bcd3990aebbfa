import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import type { Cell } from '../cells/cell.ts';
import { findTable } from './find-table.ts';
import { SpreadsheetError } from './spreadsheet-error.ts';
import { listFilledRows, type Table } from './table.ts';
import { unpackWorkbook } from './unpack-workbook.ts';

function convertToCell(value: unknown): Cell {
  if (typeof value === 'number' && Number.isFinite(value)) return value;
  // The UTC fields of the Date hold what Excel shows.
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return value.toISOString().slice(0, 10);
  }
  return String(value ?? '');
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readXlsxFile(unpackWorkbook(bytes));
  } catch (cause) {
    if (cause instanceof SpreadsheetError) throw cause;
    throw new SpreadsheetError({ code: 'corruptWorkbook' }, { cause });
  }
}

/** Returns a table for each sheet that has a header. */
export async function readWorkbookTables(bytes: Uint8Array): Promise<Table[]> {
  const sheets = await readSheets(bytes);
  return sheets.flatMap(({ sheet, data }) => {
    const rows = listFilledRows(data.map((values) => values.map(convertToCell)));
    return findTable(rows, sheet) ?? [];
  });
}
