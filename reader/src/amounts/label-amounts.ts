import { countLetters, hasDecimalAmount } from '../layout/fold-text.ts';
import type { Row } from '../layout/rows.ts';
import {
  findHeading,
  getDistanceBelow,
  getText,
  isLeftOf,
  isRecognized,
  listCells,
  type Span,
} from '../layout/spans.ts';
import {
  classifyAmountLabel,
  isItemHeading,
  type AmountRole,
  type RoleWeights,
} from './amount-roles.ts';
import { findPrintedAmounts, hasCurrencySign, type PrintedAmount } from './printed-amounts.ts';

export interface LabeledAmount extends PrintedAmount {
  /** From 0 to 1: how firmly the layout ties the amount to a label of each role. */
  roles: RoleWeights;
}

/** Words, and the amounts that follow them on their row. Either part may be missing. */
interface Entry {
  label?: Span;
  role?: AmountRole;
  amounts: PrintedAmount[];
}

const LINK_WEIGHTS = {
  lastInRow: 1,
  earlierInRow: 0.5,
  heading: 0.8,
  /** On curved paper and preprinted forms, a value may be level with the next label. */
  nearbyUnusedLabel: 0.7,
  nearbyUsedLabel: 0.3,
};
/** A bare whole number, or one with three decimals, is often a quantity or a misreading. */
const UNUSUAL_SHAPE_FACTOR = 0.6;
const MAX_NEARBY_DISTANCE = 1.4;
const NEARBY_ROW_COUNT = 2;
const MIN_DECIMAL_ROW_COUNT = 3;
/** More letters than this make a sentence or a product's name. */
const MAX_LABEL_LETTER_COUNT = 45;
const CURRENCY_MARK = /(R[D0O] ?\$|(?<!CA)RD[S58]?|\bR[0O]?S|US ?[$D]|DOP|\bEUR)(?![A-Z])/g;

const ROLES_BY_RATE: Partial<Record<string, AmountRole>> = {
  '18%': 'itbis',
  '16%': 'itbis',
  '10%': 'tip',
};

function findRateRole(text: string): AmountRole | undefined {
  return ROLES_BY_RATE[text.replace(/[\s:]/g, '')];
}

function isLabel(span: Span): boolean {
  const text = getText(span).replace(CURRENCY_MARK, '');
  return countLetters(text) >= 2 || findRateRole(text) !== undefined;
}

/** A whole number is usually a quantity or a code, unless it is marked as money or ends its row. */
function isLikelyMoney({ decimalCount, span }: PrintedAmount): boolean {
  const { row, start, end } = span;
  if (decimalCount > 0 || hasCurrencySign(span)) return true;
  if (/[A-Z]/.test(row.text.charAt(start - 1) + row.text.charAt(start))) return false;
  return (
    getText(span).includes(',') || (/^\W*$/.test(row.text.slice(end)) && !/\d[.,]\d/.test(row.text))
  );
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

type Link = [AmountRole, number];

function listRowLinks({ role, amounts }: Entry, amount: PrintedAmount): Link[] {
  if (!role) return [];
  if (amount === amounts.at(-1)) return [[role, LINK_WEIGHTS.lastInRow]];
  const isTotalsRow = role === 'total' || role === 'grandTotal' || role === 'subtotal';
  return [
    [role, LINK_WEIGHTS.earlierInRow],
    ['itbisColumn', isTotalsRow ? 1 : 0],
  ];
}

function listNearbyLinks(entriesByRow: Entry[][], { span }: PrintedAmount): Link[] {
  const { index, pageIndex } = span.row;
  return entriesByRow
    .slice(Math.max(0, index - NEARBY_ROW_COUNT), index + NEARBY_ROW_COUNT + 1)
    .flat()
    .flatMap(({ label, role, amounts }): Link[] => {
      if (!label || !role || label.row === span.row || label.row.pageIndex !== pageIndex) return [];
      const distance = Math.abs(getDistanceBelow(label, span));
      if (distance > MAX_NEARBY_DISTANCE || !isLeftOf(label, span)) return [];
      if (amounts.length === 0) return [[role, LINK_WEIGHTS.nearbyUnusedLabel - distance / 10]];
      return isRecognized(span) ? [[role, LINK_WEIGHTS.nearbyUsedLabel]] : [];
    });
}

function listHeadingLinks(rows: Row[], entriesByRow: Entry[][], { span }: PrintedAmount): Link[] {
  const heading = findHeading(rows, span);
  if (!heading) return [];
  const isUnusedLabel = entriesByRow[heading.row.index]?.some(
    ({ label, amounts }) =>
      label && amounts.length === 0 && label.start < heading.end && label.end > heading.start,
  );
  const role = isUnusedLabel && classifyAmountLabel(getText(heading));
  return role ? [[role, LINK_WEIGHTS.heading]] : [];
}

function combineLinks(links: Link[], { decimalCount, span }: PrintedAmount): RoleWeights {
  const roles: RoleWeights = {};
  const isUsualShape = decimalCount === 0 ? hasCurrencySign(span) : decimalCount !== 3;
  const factor = isUsualShape ? 1 : UNUSUAL_SHAPE_FACTOR;
  for (const [role, weight] of links) roles[role] = Math.max(roles[role] ?? 0, weight * factor);
  return roles;
}

/** Finds every amount, and the labels that it may belong to. */
export function labelAmounts(rows: Row[]): LabeledAmount[] {
  const isDecimalUsual =
    rows.filter(({ text }) => hasDecimalAmount(text)).length >= MIN_DECIMAL_ROW_COUNT;
  const entriesByRow = rows.map((row) =>
    isInItemHeading(rows, row) ? [] : splitIntoEntries(row, isDecimalUsual),
  );
  return entriesByRow.flat().flatMap((entry) =>
    entry.amounts.map((amount) => {
      const links = [
        ...listRowLinks(entry, amount),
        ...listNearbyLinks(entriesByRow, amount),
        ...listHeadingLinks(rows, entriesByRow, amount),
      ];

      return { ...amount, roles: combineLinks(links, amount) };
    }),
  );
}

/** The amounts that clearly have one of `roles`, in reading order. */
export function listAmountsWithRole(
  amounts: LabeledAmount[],
  ...roles: AmountRole[]
): LabeledAmount[] {
  return amounts.filter((amount) => {
    const bestWeight = Math.max(...Object.values(amount.roles));
    return (
      bestWeight > LINK_WEIGHTS.earlierInRow &&
      roles.some((role) => amount.roles[role] === bestWeight)
    );
  });
}

export function listDistinctValues(amounts: LabeledAmount[], ...roles: AmountRole[]): number[] {
  const values = listAmountsWithRole(amounts, ...roles).map(({ cents }) => cents);
  return [...new Set(values)].filter((cents) => cents > 0);
}
