import { CURRENCY_LABELS } from '@cuadre/core';
import { hasDecimalAmount } from '../layout/fold-text.ts';
import type { Row } from '../layout/rows.ts';
import type { Span } from '../layout/spans.ts';
import { CONFIDENCE, type Finding } from './finding.ts';

/** What marks a currency besides its ISO code. A bare "$" marks none. */
const SYMBOL_PATTERNS: Record<string, string> = {
  DOP: 'RD ?[$S]|PESOS? DOMINICANO',
  USD: 'U\\.?S\\.? ?\\$|U\\$S|DOLAR(ES)?\\b|US DOLLAR',
  EUR: '€|EUROS?\\b',
  GBP: '£',
  CAD: 'CA\\$',
  MXN: 'MX\\$',
};

const CURRENCY_PATTERNS = Object.keys(CURRENCY_LABELS).map((code) => ({
  code,
  pattern: new RegExp(`(?<![A-Z])(${code}(?![A-Z])|${SYMBOL_PATTERNS[code] ?? `${code}\\$`})`),
}));
const CURRENCY_STATEMENT = /MONEDA|DIVISA|VALORES EN|EXPRESADOS? EN|CURRENCY|AMOUNTS (ARE )?IN/;

/** Returns undefined unless `rows` name exactly one currency. */
function findOnlyCurrency(rows: Row[]): string | undefined {
  const currencies = CURRENCY_PATTERNS.filter(({ pattern }) =>
    rows.some(({ text }) => pattern.test(text)),
  );
  return currencies.length === 1 ? currencies[0]?.code : undefined;
}

/** The currency that is printed beside the total, or declared for the whole invoice. */
export function findStatedCurrency(rows: Row[], totalSpan: Span | undefined): Finding | undefined {
  const value =
    findOnlyCurrency(totalSpan ? [totalSpan.row] : []) ??
    findOnlyCurrency(rows.filter(({ text }) => CURRENCY_STATEMENT.test(text)));
  return value === undefined ? undefined : { value, confidence: CONFIDENCE.corroborated };
}

/** The currency that is printed beside other amounts, if there is only one. */
export function findImpliedCurrency(rows: Row[]): Finding | undefined {
  const amountRows = rows.filter(({ text }) => hasDecimalAmount(text) && !/TASA|RATE/.test(text));
  const value = findOnlyCurrency(amountRows);
  return value === undefined ? undefined : { value, confidence: CONFIDENCE.trusted };
}
