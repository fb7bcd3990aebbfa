import Papa from 'papaparse';
import { findHeader, findTable, MAX_TITLE_ROW_COUNT } from './find-table.ts';
import { SpreadsheetError } from './spreadsheet-error.ts';
import { listFilledRows, type Table, type TableRow } from './table.ts';

const DELIMITERS = [',', ';', '\t', '|'];

/** Programs write `="001"` or `'001` so that Excel keeps the leading zeros. */
function cleanField(field: string): string {
  return field.trim().replace(/^=?"(.*)"$|^'/, '$1');
}

function createRows(records: readonly string[][]): TableRow[] {
  return listFilledRows(records.map((fields) => fields.map(cleanField)));
}

/** The delimiter is the one that splits a row into headings: titles and decimal commas skew a count. */
function findDelimiter(text: string): string | undefined {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROW_COUNT });
    return findHeader(createRows(data)).columnCount;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

/** An unquoted delimiter in a name or an amount shifts the rest of its row. */
function markMisalignedRows({ headings, rows }: Table): TableRow[] {
  const hasTrailingDelimiters = rows.every(({ cells }) => cells.length > headings.length);
  return rows.map(({ number, cells }) => {
    const extraCells = cells.slice(headings.length);
    const isMisaligned = extraCells.some((cell) => cell !== '' || !hasTrailingDelimiters);
    return { number, cells, isMisaligned };
  });
}

/** `text` must use "\n" line endings. Returns null when it has no header. */
export function readCsvTable(text: string): Table | null {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findDelimiter(text) });
  const table = findTable(createRows(data), '');
  if (table === null) return null;

  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const params = { rowNumber: (quoteError.row ?? 0) + 1 };
    throw new SpreadsheetError({ code: 'unbalancedQuotes', params });
  }
  return { ...table, rows: markMisalignedRows(table) };
}
