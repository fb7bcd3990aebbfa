import { multiplyMoney, roundMoney, type Money } from '@cuadre/core';

// The search for amounts compares thousands of sums, so it works in whole centavos.

export const CENTS_PER_PESO = 100;

export function convertToMoney(cents: number): Money {
  return roundMoney(`${cents}e-2`);
}

export function convertToCents(amount: Money): number {
  return Number(multiplyMoney(amount, String(CENTS_PER_PESO)));
}

export function sumCents(values: number[]): number {
  return values.reduce((sum, cents) => sum + cents, 0);
}

/** The sum of `values`, whose last one may already be the sum of the others. */
export function sumColumn(values: number[]): number {
  const sumAbove = sumCents(values.slice(0, -1));
  return sumAbove === values.at(-1) ? sumAbove : sumCents(values);
}
