import { expect, test } from 'vitest';
import { formatTaxId, getTaxIdType, hasValidCheckDigit, normalizeTaxId } from './tax-id.ts';

test('normalizeTaxId removes separators', () => {
  expect(normalizeTaxId(' 1-31-24675-7 ')).toBe('131246757');
});

test.each([
  ['131246753', 'rnc'],
  ['00100000009', 'cedula'],
  ['1312467', null],
  ['13124675A', null],
])('the type of %s is %s', (taxId, expected) => {
  expect(getTaxIdType(taxId)).toBe(expected);
});

test.each([
  ['401506254', true],
  ['131246753', true],
  ['131246757', false],
  ['00100000009', true],
  ['00100000008', false],
])('hasValidCheckDigit(%s) is %s', (taxId, expected) => {
  expect(hasValidCheckDigit(taxId)).toBe(expected);
});

test.each([
  ['131246753', '1-31-24675-3'],
  ['00100000009', '001-0000000-9'],
  ['ESB123', 'ESB123'],
])('formats %s as %s', (taxId, expected) => {
  expect(formatTaxId(taxId)).toBe(expected);
});
