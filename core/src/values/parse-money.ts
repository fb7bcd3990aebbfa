import { moneySchema, roundMoney, type Money } from './money.ts';

const CURRENCY_MARK = /RD\s?\$|US\s?\$|DOP|USD|EUR|[$€]/gi;

/** Each pattern captures the integer part, then the decimals. No text matches two differently. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/**
 * Parses a typed amount: "RD$ 1,180.00", "27,80 €" or "1.234,56". A comma before three digits
 * groups thousands, as is usual in the Dominican Republic. Returns null for a negative amount and
 * for "1.234", which may have either three decimals or a thousands separator.
 */
export function parseMoney(text: string): Money | null {
  const amountText = text.replace(CURRENCY_MARK, '').trim();
  if (!/\d/.test(amountText)) return null;

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return null;

  const [, integerPart = '', decimals = ''] = match;
  const amount = roundMoney(`0${integerPart.replace(/\D/g, '')}.${decimals}0`);
  return moneySchema.safeParse(amount).success ? amount : null;
}
