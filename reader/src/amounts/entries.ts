import { countLetters, hasDecimalAmount } from '../layout/fold-text.ts';
import type { Row } from '../layout/rows.ts';
import { getCell, getText, listCells, type Span } from '../layout/spans.ts';
import {
  classifyAmountLabel,
  isItemHeading,
  TOTALS_ROLES,
  type AmountRole,
} from './amount-roles.ts';
import { findPrintedAmounts, hasCurrencySign, type PrintedAmount } from './printed-amounts.ts';

/** Words, and the amounts that follow them on their row. Either part may be missing. */
export interface Entry {
  label?: Span;
  role?: AmountRole;
  amounts: PrintedAmount[];
}

const MIN_DECIMAL_ROW_COUNT = 3;
/** More letters than this make a sentence or a product's name. */
const MAX_LABEL_LETTER_COUNT = 45;
const CURRENCY_MARK =
  /(R[D0O] ?\$|(?<!CA)RD[S58]?|\bR[0O]?S|US ?[$D]|\bUS[S58]|DOP|\bEUR)(?![A-Z])/g;

const ROLES_BY_RATE: Partial<Record<string, AmountRole>> = {
  '18%': 'itbis',
  '16%': 'itbis',
  '10%': 'tip',
};

function findRateRole(text: string): AmountRole | undefined {
  return ROLES_BY_RATE[text.replace(/[\s:]/g, '')];
}

export function isLabel(span: Span): boolean {
  const text = getText(span).replace(CURRENCY_MARK, '');
  return countLetters(text) >= 2 || findRateRole(text) !== undefined;
}

function isTotalsLabel(text: string): boolean {
  return !hasDecimalAmount(text) && TOTALS_ROLES.includes(classifyAmountLabel(text));
}

/** A whole number is usually a quantity or a code, unless it is marked or labeled as money, or ends its row. */
function isLikelyMoney({ decimalCount, span }: PrintedAmount): boolean {
  const { row, start, end } = span;
  if (decimalCount > 0 || hasCurrencySign(span)) return true;
  if (/[A-Z]/.test(row.text.charAt(start - 1) + row.text.charAt(start))) return false;
  if (getText(span).includes(',')) return true;
  const label = listCells(row).findLast((cell) => cell.end < start);
  const isAlone = getText(getCell(span)) === getText(span);
  if (isAlone && label && isTotalsLabel(getText(label))) return true;
  return /^\W*$/.test(row.text.slice(end)) && !/\d[.,]\d/.test(row.text);
}

function createEntry(label: Span): Entry {
  const text = getText(label).replace(CURRENCY_MARK, ' ');
  const role = countLetters(text) > MAX_LABEL_LETTER_COUNT ? undefined : classifyAmountLabel(text);
  return { label, role: role ?? findRateRole(text), amounts: [] };
}

function listLabels(row: Row, start: number, end: number): Span[] {
  return listCells(row)
    .map((cell) => ({ row, start: Math.max(cell.start, start), end: Math.min(cell.end, end) }))
    .filter(isLabel);
}

/** On a narrow or curved page, the headings of the items take more than one row. */
function isInItemHeading(rows: Row[], { index, text }: Row): boolean {
  if (/\d\d/.test(text)) return isItemHeading(text);
  return rows.slice(Math.max(0, index - 1), index + 2).some((row) => isItemHeading(row.text));
}

function splitIntoEntries(row: Row, isDecimalUsual: boolean): Entry[] {
  const entries: Entry[] = [{ amounts: [] }];
  let position = 0;
  for (const amount of findPrintedAmounts(row, isDecimalUsual).filter(isLikelyMoney)) {
    entries.push(...listLabels(row, position, amount.span.start).map(createEntry));
    entries.at(-1)?.amounts.push(amount);
    position = amount.span.end;
  }
  return [...entries, ...listLabels(row, position, row.text.length).map(createEntry)];
}

export function listEntriesByRow(rows: Row[]): Entry[][] {
  const isDecimalUsual =
    rows.filter(({ text }) => hasDecimalAmount(text)).length >= MIN_DECIMAL_ROW_COUNT;
  return rows.map((row) =>
    isInItemHeading(rows, row) ? [] : splitIntoEntries(row, isDecimalUsual),
  );
}
