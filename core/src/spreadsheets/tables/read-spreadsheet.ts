import { ensureString } from 'ensure-string';
import { LIMITS } from '../../limits.ts';
import { hasRequiredColumns } from '../columns/required-columns.ts';
import { detectForm } from './find-table.ts';
import { readCsvTable } from './read-csv.ts';
import { readDgiiTable } from './read-dgii-file.ts';
import { readWorkbookTables } from './read-workbook.ts';
import { SpreadsheetError, type FileProblem } from './spreadsheet-error.ts';
import type { Table } from './table.ts';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of an .xls file, and of an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Many billing programs write an HTML table or Excel 2003 XML, and name the file .xls. */
const MARKUP_TABLE_START =
  /^\s*(<\?xml[^>]*>\s*)?<(!doctype html|html|meta|style|div|table|\?mso-application|Workbook)\b/i;

/** Leaves room for empty and total rows. The preview applies the exact limit to invoice rows. */
const MAX_LINE_COUNT = LIMITS.rowsPerImport * 10;

export type SpreadsheetResult =
  { status: 'read'; tables: [Table, ...Table[]] } | { status: 'rejected'; problem: FileProblem };

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function readTextTables(bytes: Uint8Array): Table[] {
  const lines = ensureString(bytes).split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw new SpreadsheetError({ code: 'tooManyRows' });
  const text = lines.join('\n');
  if (MARKUP_TABLE_START.test(text)) throw new SpreadsheetError({ code: 'legacyWorkbook' });
  const table = readDgiiTable(text) ?? readCsvTable(text);
  return table ? [table] : [];
}

async function readTables(bytes: Uint8Array): Promise<Table[]> {
  if (bytes.length > LIMITS.fileBytes) throw new SpreadsheetError({ code: 'tooLarge' });
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new SpreadsheetError({ code: 'legacyWorkbook' });
  }
  return hasSignature(bytes, ZIP_SIGNATURE) ? readWorkbookTables(bytes) : readTextTables(bytes);
}

/**
 * Reads an XLSX, CSV or DGII TXT file, by its content. `fileName` only suggests the form. The
 * tables that have the required columns come first.
 */
export async function readSpreadsheet(
  bytes: Uint8Array,
  fileName: string,
): Promise<SpreadsheetResult> {
  try {
    const tables = await readTables(bytes);
    const [firstTable, ...otherTables] = tables
      .filter(({ rows }) => rows.length > 0)
      .map((table) => ({ ...table, form: table.form ?? detectForm([fileName]) }))
      .sort((left, right) => Number(hasRequiredColumns(right)) - Number(hasRequiredColumns(left)));
    if (firstTable) return { status: 'read', tables: [firstTable, ...otherTables] };
    return {
      status: 'rejected',
      problem: { code: tables.length > 0 ? 'noRows' : 'headerMissing' },
    };
  } catch (error) {
    if (error instanceof SpreadsheetError) return { status: 'rejected', problem: error.problem };
    throw error;
  }
}
