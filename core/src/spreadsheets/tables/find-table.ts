import { LIMITS } from '../../limits.ts';
import { periodSchema, type Period } from '../../values/period.ts';
import { getTaxIdType, normalizeTaxId } from '../../values/tax-id.ts';
import { sanitizeText } from '../../values/text.ts';
import { normalizeWords, type Cell } from '../cells/cell.ts';
import { countKnownColumns } from '../columns/match-columns.ts';
import { IMPORT_FORMS, type ImportForm, type Table, type TableRow } from './table.ts';

export const MAX_TITLE_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 200;
const MIN_KNOWN_COLUMN_COUNT = 2;

const FORM_KEYWORDS: Record<ImportForm, RegExp> = {
  606: /\b(606|compras?|gastos?|proveedor|suplidor|purchases?|expenses?|supplier|vendor)\b/,
  607: /\b(607|ventas?|ingresos?|clientes?|sales?(?! tax)|income|customer|client)\b/,
};

/** Returns the row that names the most columns; the first one when several tie. */
export function findHeader(rows: readonly TableRow[]): { index: number; columnCount: number } {
  const counts = rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .map(({ cells }) => countKnownColumns(cells.slice(0, MAX_COLUMN_COUNT)));
  const columnCount = Math.max(0, ...counts);
  return { index: counts.indexOf(columnCount), columnCount };
}

/** Returns the form of the first of `texts` that suggests exactly one. */
export function detectForm(texts: readonly string[]): ImportForm | null {
  const candidates = texts
    .map(normalizeWords)
    .map((words) => IMPORT_FORMS.filter((form) => FORM_KEYWORDS[form].test(words)));
  return candidates.find((forms) => forms.length === 1)?.[0] ?? null;
}

function findFilerTaxId(title: string): string | null {
  const taxId = normalizeTaxId(/\bRNC\D{0,15}(\d[\d-]+)/i.exec(title)?.[1] ?? '');
  return getTaxIdType(taxId) && taxId;
}

function findPeriod(title: string): Period | null {
  const digits = /\bperiodo? (\d{6})\b/.exec(normalizeWords(title))?.[1];
  return periodSchema.safeParse(digits).data ?? null;
}

/** DGII's 606 template has one heading over two columns: the month as AAAAMM, then the day. */
function joinSplitDates(cells: readonly Cell[], dayColumnIndexes: readonly number[]): Cell[] {
  const joinedCells = [...cells];
  for (const index of dayColumnIndexes) {
    const [month, day] = [String(cells[index - 1]), String(cells[index])];
    if (/^20\d{4}$/.test(month) && /^\d{1,2}$/.test(day)) {
      joinedCells.splice(index - 1, 2, month + day.padStart(2, '0'), '');
    }
  }
  return joinedCells;
}

function listDayColumnIndexes(headings: readonly string[]): number[] {
  const words = headings.map(normalizeWords);
  return [...words.keys()].filter(
    (index) => /^(|dd|dia)$/.test(words[index] ?? '') && /fecha/.test(words[index - 1] ?? ''),
  );
}

/** Returns null when no row looks like a header. */
export function findTable(rows: readonly TableRow[], name: string): Table | null {
  const { index, columnCount } = findHeader(rows);
  if (columnCount < MIN_KNOWN_COLUMN_COUNT) return null;

  const headings = (rows[index]?.cells ?? [])
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => sanitizeText(String(cell), LIMITS.nameLength).replace(/\s+/g, ' '));
  const title = rows
    .slice(0, index)
    .flatMap(({ cells }) => cells.filter((cell) => cell !== ''))
    .join(' ');
  const dayColumnIndexes = listDayColumnIndexes(headings);
  return {
    name,
    isDgiiFile: false,
    form: detectForm([headings.join(' '), name, title]),
    filerTaxId: findFilerTaxId(title),
    period: findPeriod(title),
    headings,
    rows: rows
      .slice(index + 1)
      .map((row) => ({ ...row, cells: joinSplitDates(row.cells, dayColumnIndexes) })),
  };
}
