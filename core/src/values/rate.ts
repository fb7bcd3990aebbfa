import Big from 'big.js';
import * as z from 'zod';

/** Pesos for one unit of a foreign currency, with two to four decimals: "59.10", "62.9854". */
export type Rate = string;

export const rateSchema = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,6}(\.\d{1,4})?$/, 'Expected a positive decimal string: "59.10"');

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code: "USD"');

export function roundRate(value: Big.BigSource): Rate {
  return new Big(value).toFixed(4, Big.roundHalfUp).replace(/0{1,2}$/, '');
}

/** Parses a typed rate with a decimal point or comma. Returns null unless it is positive. */
export function parseRate(text: string): Rate | null {
  const rateText = text.trim().replace(',', '.').replace(/\.$/, '');
  return rateSchema.safeParse(rateText).success ? roundRate(rateText) : null;
}
