import { compareByCreation } from '../receipts/validation-context.ts';
import { serializeSummary, type ConsumerTotal } from '../records/consumer-total.ts';
import type { Period } from '../values/period.ts';
import { compareText } from '../values/text.ts';

// The import preview skips the NCFs that it knows, so only devices that have not synchronized can
// import one NCF twice.

interface ConsumerImports {
  counted: ConsumerTotal[];
  /** Each shares an NCF with an earlier import. A total cannot be split, so none of it counts. */
  overlapping: ConsumerTotal[];
}

function serializeImport(total: ConsumerTotal): string {
  const ranges = total.ncfRanges.map(({ first, last }) => first + last);
  return [total.period, serializeSummary(total), ...ranges].join();
}

/** Keeps the earliest of identical imports. The result is oldest first. */
function listDistinctImports(consumerTotals: readonly ConsumerTotal[]): ConsumerTotal[] {
  const imports = consumerTotals.filter(({ source }) => source === 'import');
  const importByKey = new Map<string, ConsumerTotal>();
  for (const total of imports.sort(compareByCreation)) {
    const key = serializeImport(total);
    if (!importByKey.has(key)) importByKey.set(key, total);
  }
  return [...importByKey.values()];
}

/** Returns the indexes of the imports that share an NCF with one at a lower index. */
function findOverlappingIndexes(imports: readonly ConsumerTotal[]): Set<number> {
  const ranges = imports
    .flatMap(({ ncfRanges }, importIndex) => ncfRanges.map((range) => ({ ...range, importIndex })))
    .sort((left, right) => compareText(left.first, right.first));
  const overlappingIndexes = new Set<number>();
  let openRanges: typeof ranges = [];
  for (const range of ranges) {
    openRanges = openRanges.filter(({ last }) => last >= range.first);
    for (const { importIndex } of openRanges) {
      overlappingIndexes.add(Math.max(importIndex, range.importIndex));
    }
    openRanges.push(range);
  }
  return overlappingIndexes;
}

/** `consumerTotals` are one business's, of every period. */
export function classifyConsumerImports(consumerTotals: readonly ConsumerTotal[]): ConsumerImports {
  const imports = listDistinctImports(consumerTotals);
  const overlappingIndexes = findOverlappingIndexes(imports);
  return {
    counted: imports.filter((_, index) => !overlappingIndexes.has(index)),
    overlapping: imports.filter((_, index) => overlappingIndexes.has(index)),
  };
}

/** Lists the imports that block the 607 of `period`. */
export function listOverlappingImports(
  consumerTotals: readonly ConsumerTotal[],
  period: Period,
): ConsumerTotal[] {
  const { overlapping } = classifyConsumerImports(consumerTotals);
  return overlapping.filter((total) => total.period === period);
}
