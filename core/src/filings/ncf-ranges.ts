import type { ConsumerTotal } from '../records/consumer-total.ts';
import { getNcfType } from '../values/ncf.ts';
import { compareText } from '../values/text.ts';

type NcfRange = ConsumerTotal['ncfRanges'][number];

/** Returns null unless the ends are NCFs of one type, in order, that span at most `maxCount`. */
export function expandNcfRange({ first, last }: NcfRange, maxCount: number): string[] | null {
  const type = getNcfType(first);
  if (type === null || getNcfType(last) !== type) return null;
  const firstDigits = first.slice(type.length);
  const count = Number(last.slice(type.length)) - Number(firstDigits) + 1;
  if (count < 1 || count > maxCount) return null;
  return Array.from(
    { length: count },
    (_, offset) => type + String(Number(firstDigits) + offset).padStart(firstDigits.length, '0'),
  );
}

function mergeRanges(ranges: readonly NcfRange[]): NcfRange[] {
  const merged: NcfRange[] = [];
  for (const range of [...ranges].sort((left, right) => compareText(left.first, right.first))) {
    const previous = merged[merged.length - 1];
    if (!previous || previous.last < range.first) merged.push({ ...range });
    else if (previous.last < range.last) previous.last = range.last;
  }
  return merged;
}

/** Returns a binary search for whether a well-formed NCF lies in any of the inclusive `ranges`. */
export function createNcfRangeLookup(ranges: readonly NcfRange[]): (ncf: string) => boolean {
  const merged = mergeRanges(ranges);
  return (ncf) => {
    let [low, high] = [0, merged.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const range = merged[middle];
      if (!range || ncf < range.first) high = middle;
      else if (ncf > range.last) low = middle + 1;
      else return true;
    }
    return false;
  };
}
