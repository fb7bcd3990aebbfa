import { CURRENCY_LABELS } from '@cuadre/core';
import { hasDecimalAmount } from '../layout/fold-text.ts';
import type { Row } from '../layout/rows.ts';
import { getCell, getText, listCellsInColumn, type Span } from '../layout/spans.ts';
import { CONFIDENCE, type Finding } from './finding.ts';

/** What marks a currency besides its ISO code. A bare "$" marks none. */
const SYMBOL_PATTERNS: Record<string, string> = {
  DOP: 'RD ?[$S]|PESOS? DOMINICANO',
  USD: 'U\\.?S\\.? ?\\$|US[S58](?![A-Z])|U\\$S|DOLAR(ES)?\\b|US DOLLAR',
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

/** In line heights: the subtotal, a discount and the taxes lie between a heading and the total. */
const MAX_HEADING_DISTANCE = 8;

/** Returns undefined unless `texts` name exactly one currency. */
function findOnlyCurrency(texts: string[]): string | undefined {
  const currencies = CURRENCY_PATTERNS.filter(({ pattern }) =>
    texts.some((text) => pattern.test(text)),
  );
  return currencies.length === 1 ? currencies[0]?.code : undefined;
}

/** Totals in two currencies stand in two columns, each under the name of its currency. */
function findColumnCurrency(rows: Row[], totalSpan: Span): string | undefined {
  const heading = listCellsInColumn(rows, totalSpan, 'above', MAX_HEADING_DISTANCE).find(
    (cell) => !hasDecimalAmount(getText(cell)),
  );
  return heading && findOnlyCurrency([getText(heading)]);
}

function findTotalCurrency(rows: Row[], totalSpan: Span): string | undefined {
  return (
    findOnlyCurrency([getText(getCell(totalSpan))]) ??
    findOnlyCurrency([totalSpan.row.text]) ??
    findColumnCurrency(rows, totalSpan)
  );
}

/** The currency that is printed beside the total, declared, or printed in one of `relatedSpans`. */
export function findStatedCurrency(
  rows: Row[],
  totalSpan: Span | undefined,
  relatedSpans: Span[] = [],
): Finding | undefined {
  const value =
    (totalSpan && findTotalCurrency(rows, totalSpan)) ??
    findOnlyCurrency(
      rows.map(({ text }) => text).filter((text) => CURRENCY_STATEMENT.test(text)),
    ) ??
    findOnlyCurrency(relatedSpans.map((span) => getText(getCell(span))));
  return value === undefined ? undefined : { value, confidence: CONFIDENCE.corroborated };
}

/** The currency that is printed beside other amounts, if there is only one. */
export function findImpliedCurrency(rows: Row[]): Finding | undefined {
  const amountRows = rows.filter(({ text }) => hasDecimalAmount(text) && !/TASA|RATE/.test(text));
  const value = findOnlyCurrency(amountRows.map(({ text }) => text));
  return value === undefined ? undefined : { value, confidence: CONFIDENCE.trusted };
}
