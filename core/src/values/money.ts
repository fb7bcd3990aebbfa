import Big from 'big.js';
import * as z from 'zod';

/** A decimal string with exactly two decimals, such as "1180.00". */
export type Money = string;

export const ZERO: Money = '0.00';

/** The only rounding of money in the project: half up, to the centavo. */
export function roundMoney(value: Big.BigSource): Money {
  const rounded = new Big(value).round(2, Big.roundHalfUp);
  return rounded.eq(0) ? ZERO : rounded.toFixed(2);
}

/** A stored amount. It is never negative: a credit note carries positive amounts. */
export const moneySchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,12})\.\d{2}$/, 'Expected a decimal string with two decimals: "1180.00"');

export function sumMoney(amounts: readonly Money[]): Money {
  const terms = amounts.filter((amount) => amount !== ZERO);
  if (terms.length <= 1) return terms[0] ?? ZERO;
  return roundMoney(terms.reduce((sum, term) => sum.plus(term), new Big(0)));
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return roundMoney(new Big(minuend).minus(subtrahend));
}

export function multiplyMoney(amount: Money, factor: string): Money {
  return roundMoney(new Big(amount).times(factor));
}

export function negateMoney(amount: Money): Money {
  return subtractMoney(ZERO, amount);
}

/** Returns `amount` × `part` ÷ `whole`. Throws when `whole` is zero. */
export function prorateMoney(amount: Money, part: Money, whole: Money): Money {
  return roundMoney(new Big(amount).times(part).div(whole));
}

export function compareMoney(left: Money, right: Money): -1 | 0 | 1 {
  return new Big(left).cmp(right);
}

export function isWithinTolerance(left: Money, right: Money, tolerance: Money): boolean {
  return new Big(left).minus(right).abs().lte(tolerance);
}

/** Formats "5910.00" as "5,910.00". */
export function formatAmount(amount: Money): string {
  return amount.replace(/\d(?=(\d{3})+\.)/g, '$&,');
}

const CURRENCY_SYMBOLS: Record<string, string> = { DOP: 'RD$', USD: 'US$', EUR: '€' };

/** Formats "5910.00" as "RD$ 5,910.00". */
export function formatMoney(amount: Money, currency = 'DOP'): string {
  const sign = amount.startsWith('-') ? '-' : '';
  const symbol = CURRENCY_SYMBOLS[currency] ?? currency;
  return `${sign}${symbol} ${formatAmount(amount.slice(sign.length))}`;
}
