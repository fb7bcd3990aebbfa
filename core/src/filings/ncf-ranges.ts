import type { ConsumerTotal } from '../records/consumer-total.ts';
import { compareText } from '../values/text.ts';

type NcfRange = ConsumerTotal['ncfRanges'][number];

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
