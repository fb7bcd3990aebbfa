import { moneySchema, roundMoney, ZERO, type Money } from '../../values/money.ts';
import { isBlank, type Cell } from './cell.ts';
import { parseCurrency } from './codes.ts';

export type DecimalMark = '.' | ',';

export interface AmountReadings {
  /** The absolute value under each decimal mark, or null where the text is invalid with that mark. */
  values: Record<DecimalMark, Money | null>;
  isNegative: boolean;
  /** The currency that the cell names, if any. */
  currency: string | null;
}

const PLAIN_AMOUNT = /^(?:0|[1-9]\d{0,12})([.,])\d\d$/;
const CURRENCY_MARK = /(RD|US)\s?\$|DOP|USD|EUR|[$€£]/i;
const NEGATIVE_AMOUNT = /^[-\u2212\u2013](.+)$|^(.+)-$|^\((.+)\)$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d+))?E([+-]?\d{1,2})$/i;
const DIGIT_GROUP_SEPARATOR = /(\d)[\s'\u2019](?=\d{3}(?!\d))/g;

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** Excel displays 15 significant digits, which hides the binary error of a formula's result. */
const EXCEL_PRECISION = 15;

function roundToStorable(decimalText: string): Money | null {
  const amount = roundMoney(decimalText);
  return moneySchema.safeParse(amount).success ? amount : null;
}

function convertNumber(value: number): Money | null {
  const fixedText = value.toFixed(2);
  const needsNoRounding = Number(fixedText) === value && PLAIN_AMOUNT.test(fixedText);
  return needsNoRounding ? fixedText : roundToStorable(value.toPrecision(EXCEL_PRECISION));
}

function parseNumber(text: string, decimalMark: DecimalMark): Money | null {
  const match = NUMBER_PATTERNS[decimalMark].exec(text);
  if (!match) return null;
  const [, integerPart = '', decimals = ''] = match;
  return roundToStorable(`0${integerPart.replace(/\D/g, '')}.${decimals}0`);
}

/** Expands scientific notation only if it still has the centavos: "1.18E+05" was rounded for display. */
function expandExponent(text: string): string {
  const [, decimals = '', exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  const isExact = exponent !== undefined && decimals.length - Number(exponent) >= 2;
  return isExact ? roundMoney(text.replace(',', '.')) : text;
}

function createExactReadings(amount: Money | null, isNegative: boolean): AmountReadings {
  return { values: { '.': amount, ',': amount }, isNegative, currency: null };
}

/** Unlike a typed amount, a cell can be negative and can have any number of decimals. */
export function parseAmountCell(cell: Cell): AmountReadings {
  if (typeof cell === 'number') return createExactReadings(convertNumber(Math.abs(cell)), cell < 0);

  // Most cells need neither cleaning nor rounding.
  const plainMark = PLAIN_AMOUNT.exec(cell)?.[1];
  if (plainMark) {
    const values = { '.': null, ',': null, [plainMark]: cell.replace(',', '.') };
    return { values, isNegative: false, currency: null };
  }

  const signedText = cell.replace(CURRENCY_MARK, '').trim();
  // Excel's accounting format writes zero as "RD$ -".
  if (isBlank(signedText)) return createExactReadings(ZERO, false);

  const negatedText = NEGATIVE_AMOUNT.exec(signedText)?.slice(1).join('');
  const unsignedText = (negatedText ?? signedText.replace(/^\+/, '')).trim();
  const text = expandExponent(unsignedText.replace(DIGIT_GROUP_SEPARATOR, '$1'));
  return {
    values: { '.': parseNumber(text, '.'), ',': parseNumber(text, ',') },
    isNegative: negatedText !== undefined,
    currency: parseCurrency(CURRENCY_MARK.exec(cell)?.[0] ?? ''),
  };
}

/** Whether `cell` holds an amount other than zero. */
export function hasAmount(cell: Cell): boolean {
  return Object.values(parseAmountCell(cell).values).some((value) => value && value !== ZERO);
}

/** Returns each decimal mark that some cell requires. */
export function listDecimalMarks(cells: readonly Cell[]): DecimalMark[] {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    const { values } = parseAmountCell(cell);
    if (values['.'] !== null && values[','] === null) marks.add('.');
    if (values[','] !== null && values['.'] === null) marks.add(',');
  }
  return [...marks];
}
