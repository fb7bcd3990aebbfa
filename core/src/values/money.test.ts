import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney, multiplyMoney, roundMoney, subtractMoney, sumMoney } from './money.ts';
import { parseMoney } from './parse-money.ts';
import { parseRate, roundRate } from './rate.ts';

const centavos = fc.bigInt({ min: 0n, max: 10n ** 14n });
const convertToMoney = (value) => `${value / 100n}.${String(value % 100n).padStart(2, '0')}`;

describe('arithmetic', () => {
  test('rounds half up where floating point rounds down', () => {
    expect(multiplyMoney('10.35', '59.10')).toBe('611.69');
  });

  test('never yields a negative zero', () => {
    expect(roundMoney('-0.001')).toBe('0.00');
  });

  test('a sum equals the sum of its centavos', () => {
    fc.assert(
      fc.property(fc.array(centavos), (values) => {
        const expected = convertToMoney(values.reduce((sum, value) => sum + value, 0n));
        expect(sumMoney(values.map(convertToMoney))).toBe(expected);
      }),
    );
  });
});

describe('formatMoney', () => {
  test('groups thousands', () => {
    expect(formatMoney('1235910.00')).toBe('RD$ 1,235,910.00');
  });

  test('puts the sign before the symbol', () => {
    expect(formatMoney(subtractMoney('100.00', '350.50'))).toBe('-RD$ 250.50');
  });
});

describe('parseMoney', () => {
  test.each([
    ['RD$ 1,180.00', '1180.00'],
    ['RD$1,180.00', '1180.00'],
    ['27,80 €', '27.80'],
    ['1.234,56', '1234.56'],
    ['1.234.567', '1234567.00'],
    ['1 234,5', '1234.50'],
    ['1,180', '1180.00'],
    ['180.', '180.00'],
    ['.5', '0.50'],
  ])('parses %s as %s', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each(['', '.', 'abc', '-5', '1.234', '0,125', '1,23,456', '1e3', '١٢', '9'.repeat(14)])(
    'rejects "%s"',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  test('inverts formatMoney', () => {
    fc.assert(
      fc.property(centavos.map(convertToMoney), (amount) => {
        expect(parseMoney(formatMoney(amount))).toBe(amount);
      }),
    );
  });
});

describe('rates', () => {
  test.each([
    ['54.474899999999998', '54.4749'],
    ['59.1', '59.10'],
    ['60', '60.00'],
  ])('rounds %s to %s', (value, expected) => {
    expect(roundRate(value)).toBe(expected);
  });

  test.each([
    ['59,1', '59.10'],
    ['0', null],
    ['-1', null],
  ])('parses %s as %s', (text, expected) => {
    expect(parseRate(text)).toBe(expected);
  });
});
