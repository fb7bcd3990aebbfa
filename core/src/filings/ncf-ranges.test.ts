import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createNcf } from '../../../test/filings/records.ts';
import { createNcfRangeLookup, expandNcfRange } from './ncf-ranges.ts';

const typeArbitrary = fc.constantFrom('B02', 'E32');
const rangeArbitrary = fc
  .tuple(typeArbitrary, fc.nat(60), fc.nat(15))
  .map(([type, start, length]) => ({
    first: createNcf(type, start),
    last: createNcf(type, start + length),
  }));

it('agrees with a linear search, even when ranges overlap', () => {
  fc.assert(
    fc.property(fc.array(rangeArbitrary), typeArbitrary, fc.nat(80), (ranges, type, sequence) => {
      const ncf = createNcf(type, sequence);
      const expected = ranges.some(({ first, last }) => first <= ncf && ncf <= last);
      expect(createNcfRangeLookup(ranges)(ncf)).toBe(expected);
    }),
    { numRuns: 1000 },
  );
});

it.each([
  ['B0200000099', 'B0200000101', ['B0200000099', 'B0200000100', 'B0200000101']],
  ['E320000000007', 'E320000000007', ['E320000000007']],
  ['B0200000099', 'B0200000102', null],
  ['B0200000099', 'B0200000098', null],
  ['B0100000099', 'B0200000100', null],
  ['B02099', 'B02100', null],
])('expands %s to %s, with a maxCount of 3, as %j', (first, last, expected) => {
  expect(expandNcfRange({ first, last }, 3)).toEqual(expected);
});
