import type { Row } from '../layout/rows.ts';
import { getText, isRecognized, matchSpans, type Span } from '../layout/spans.ts';

export interface PrintedAmount {
  cents: number;
  /** The digits as they were read, without separators. */
  digits: string;
  decimalCount: number;
  span: Span;
}

const NUMBER = new RegExp(
  [
    // Two amounts that OCR joined: "80.86530.00".
    /[\d,]+\.\d\d(?=[\d,]{2,}\.\d\d(?![\d.]))/,
    // A colon for the decimal point, where it cannot be a time: "RD$25:00" and "1,180:00".
    /(?:(?<=\$ ?)\d{1,2}|(?<![\d/.:-])(?:\d{1,3}[,:]?)?\d{3}|(?<![\d:])0):\d\d(?![\d:])/,
    // A space or a dash for the decimal point, in a cell that holds nothing else: "359 95".
    /(?<=^|[\t$] ?)\d{1,3}(?:[.,]?\d{3})?[ -]\d\d(?=\t|$)/,
    // Other punctuation or a space for the comma, at the start of a cell: "1 180.00".
    /(?<=^|[\t$:] ?)[1-9]\d{0,2}(?:[ :;']\d{3})+[.,]\d\d(?!\d)/,
    // Digits with separators, beside which OCR may put a space.
    /(?:(?<![\dA-Z.])\.(?=\d\d(?![\d.,])))?\d+(?:[.,]\d+|(?<![.,]\d\d)(?:[.,] | [.,]|[.,]{2})\d{2,3}(?!\d))*/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
/** Marks a number as a rate, a time, a date, a phone number, a code or a card's last digits. */
const NON_AMOUNT_SUFFIX = /^(\s?%|[:/-]\d)/;
const NON_AMOUNT_PREFIX = /(\d[:/-]|[#*X·•]{2,} ?|#|(VISA|CARD|AMEX|ENDING IN)[ -]*)$/;

/** Each captures the integer part and the decimals. A comma and a point are read as each other. */
const AMOUNT_SHAPES = [
  /^(\d{1,3}(?:[.,]\d{3})+|\d{0,9})[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:\.\d{3}){2,}|[1-9]\d{0,6}|0)()$/,
  /^(\d{1,3}(?:,\d{3})+|\d{1,9})\.(\d{3,4})$/,
  // The decimal point was lost.
  /^(\d{1,3}(?:[.,]\d{3})+)(\d{2})$/,
];
/** "$ 285.000", in a currency without cents. */
const POINT_GROUPED_SHAPE = /^([1-9]\d{0,2}\.\d{3})()$/;
const MAX_CENTS = 1e13;

export function hasCurrencySign({ row, start }: Span): boolean {
  return /[$€£] ?$/.test(row.text.slice(Math.max(0, start - 2), start));
}

function readAmount(span: Span, isDecimalUsual: boolean): PrintedAmount | undefined {
  const { numericText } = span.row;
  if (NON_AMOUNT_SUFFIX.test(numericText.slice(span.end))) return undefined;

  const text = numericText
    .slice(span.start, span.end)
    .replace(/\D+/g, (separator) => (separator.includes(',') ? ',' : '.'));
  const shapes =
    !isDecimalUsual && hasCurrencySign(span)
      ? [POINT_GROUPED_SHAPE, ...AMOUNT_SHAPES]
      : AMOUNT_SHAPES;
  const match = shapes.map((shape) => shape.exec(text)).find(Boolean);
  if (!match) return undefined;
  const [, integerPart = '', decimals = ''] = match;
  if (decimals === '' && NON_AMOUNT_PREFIX.test(numericText.slice(0, span.start))) return undefined;

  const digits = text.replace(/\D/g, '');
  // Five digits of pesos would have a comma, so OCR has lost the decimal point.
  const hasLostPoint = isDecimalUsual && isRecognized(span) && /^\d{5,}$/.test(text);
  const cents = hasLostPoint
    ? Number(digits)
    : Math.round(Number(`0${integerPart.replace(/\D/g, '')}.${decimals}0e2`));
  return cents < MAX_CENTS ? { cents, digits, decimalCount: decimals.length, span } : undefined;
}

/** OCR reads the "$" of "RD$" and "US$" as 5 or 8. */
function skipMisreadDollarSign(span: Span): Span {
  const { row, start } = span;
  const isMisread = isRecognized(span) && /(R[D0O]|\bUS)[58]\d$/.test(row.text.slice(0, start + 2));
  return isMisread ? { ...span, start: start + 1 } : span;
}

/** Whether OCR text such as "2500" was taken for whole pesos. */
export function mayLackDecimalPoint({ span, cents, digits }: PrintedAmount): boolean {
  return isRecognized(span) && /^\d{4,}$/.test(getText(span)) && cents !== Number(digits);
}

/** OCR has lost the point of "2500" if the page also shows "25.00". */
export function restoreDecimalPoints<Amount extends PrintedAmount>(amounts: Amount[]): Amount[] {
  const decimalDigits = new Set(
    amounts.filter(({ decimalCount }) => decimalCount === 2).map(({ digits }) => digits),
  );
  return amounts.map((amount) =>
    isRecognized(amount.span) && decimalDigits.has(getText(amount.span))
      ? { ...amount, cents: Number(amount.digits) }
      : amount,
  );
}

/** `isDecimalUsual` says that the document prints its amounts with decimals. */
export function findPrintedAmounts(row: Row, isDecimalUsual: boolean): PrintedAmount[] {
  return matchSpans(row, NUMBER, row.numericText).flatMap(
    ({ span }) => readAmount(skipMisreadDollarSign(span), isDecimalUsual) ?? [],
  );
}
