import { hasDecimalAmount } from '../layout/fold-text.ts';
import type { Row } from '../layout/rows.ts';
import {
  findHeading,
  getDistanceBelow,
  getText,
  isLeftOf,
  isRecognized,
  listCellsInColumn,
  type Span,
} from '../layout/spans.ts';
import { classifyAmountLabel, type AmountRole, type RoleWeights } from './amount-roles.ts';
import { isLabel, type Entry } from './entries.ts';
import { hasCurrencySign, type PrintedAmount } from './printed-amounts.ts';

export interface LabeledAmount extends PrintedAmount {
  /** From 0 to 1: how firmly the layout ties the amount to a label of each role. */
  roles: RoleWeights;
}

/** Where the amounts lie against their labels. */
export type Alignment = 'level' | 'raised' | 'lowered';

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
const MIN_MISALIGNED_DISTANCE = 0.4;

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

function isAboveAmount(rows: Row[], label: Span): boolean {
  const [cell] = listCellsInColumn(rows, label, 'below', MAX_NEARBY_DISTANCE);
  return (
    cell !== undefined &&
    hasDecimalAmount(getText(cell)) &&
    !isLabel(cell) &&
    !isLeftOf(label, cell)
  );
}

interface Neighbor extends Entry {
  label: Span;
  /** How far the amount lies below `label`, in line heights. */
  distance: number;
}

/** The entries of adjacent rows whose labels are to the left of `span`. */
function listNeighbors(entriesByRow: Entry[][], span: Span): Neighbor[] {
  const { index, pageIndex } = span.row;
  return entriesByRow
    .slice(Math.max(0, index - NEARBY_ROW_COUNT), index + NEARBY_ROW_COUNT + 1)
    .flat()
    .flatMap(({ label, role, amounts }) =>
      label && label.row !== span.row && label.row.pageIndex === pageIndex && isLeftOf(label, span)
        ? [{ label, role, amounts, distance: getDistanceBelow(label, span) }]
        : [],
    )
    .filter(({ distance }) => Math.abs(distance) <= MAX_NEARBY_DISTANCE);
}

function listNearbyLinks(rows: Row[], neighbors: Neighbor[], { span }: PrintedAmount): Link[] {
  return neighbors.flatMap(({ label, role, amounts, distance }): Link[] => {
    if (!role) return [];
    if (amounts.length === 0 && !isAboveAmount(rows, label)) {
      return [[role, LINK_WEIGHTS.nearbyUnusedLabel - Math.abs(distance) / 10]];
    }
    return isRecognized(span) ? [[role, LINK_WEIGHTS.nearbyUsedLabel]] : [];
  });
}

function findRole(entry: Entry, neighbors: Neighbor[], alignment: Alignment): Entry['role'] {
  if (alignment === 'level') return entry.role;
  const direction = alignment === 'lowered' ? 1 : -1;
  return neighbors
    .filter(({ role, distance }) => role && distance * direction >= MIN_MISALIGNED_DISTANCE)
    .sort((a, b) => Math.abs(a.distance) - Math.abs(b.distance))[0]?.role;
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
export function labelAmounts(
  rows: Row[],
  entriesByRow: Entry[][],
  alignment: Alignment,
): LabeledAmount[] {
  return entriesByRow.flat().flatMap((entry) =>
    entry.amounts.map((amount) => {
      const neighbors = listNeighbors(entriesByRow, amount.span);
      const links = [
        ...listRowLinks({ ...entry, role: findRole(entry, neighbors, alignment) }, amount),
        ...listNearbyLinks(rows, neighbors, amount),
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
