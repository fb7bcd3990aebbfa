import { addDays, createDay, getToday, parseDay, type Day } from '../../values/day.ts';
import { getPeriod, type Period } from '../../values/period.ts';
import { normalizeWords, type Cell } from './cell.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The day under each order, or null where the text is invalid in that order. */
export type DateReadings = Record<DateOrder, Day | null>;

const EXCEL_EPOCH: Day = '1899-12-30';
/** Excel's serial numbers for 2000-01-01 and 2099-12-31. */
const EXCEL_SERIAL_RANGE = { min: 36_526, max: 73_050 };

const MONTH_PATTERNS = 'ene|jan feb mar abr|apr may jun jul ago|aug sep|set oct nov dic|dec'
  .split(' ')
  .map((prefixes) => new RegExp(`^(${prefixes})`));

const TIME_SUFFIX = /(T|,? )\d{1,2}:\d{2}.*$/i;
/** Midnight is excluded, because programs write a plain date as midnight UTC. */
const UTC_INSTANT = /^\d{4}-\d{2}-\d{2}T(?!00:00:00)[\d:.]+Z$/;

function parseSerialNumber(text: string): Day | null {
  if (!/^\d{5}([.,]\d+)?$/.test(text)) return null;
  const serialNumber = Number(text.slice(0, 5));
  const { min, max } = EXCEL_SERIAL_RANGE;
  return serialNumber >= min && serialNumber <= max ? addDays(EXCEL_EPOCH, serialNumber) : null;
}

function parseDgiiDate(text: string): Day | null {
  const match = /^(20\d{2})(\d{2})(\d{2})$/.exec(text);
  return match && createDay(Number(match[1]), Number(match[2]), Number(match[3]));
}

function parseUtcInstant(text: string): Day | null {
  return UTC_INSTANT.test(text) && !Number.isNaN(Date.parse(text))
    ? getToday(new Date(text))
    : null;
}

/** Parses "15-dic-26", "martes, 15 de diciembre de 2026", "Dec 15, 2026" and "2026-Dec-15". */
function parseNamedMonth(text: string): Day | null {
  if (!/[a-z]{3}/i.test(text)) return null;
  const words = normalizeWords(text).split(' ');
  // The last match is the month: a leading "mar" or "martes" is a weekday.
  const month = words
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter(Boolean)
    .pop();
  const numbers = words.filter((word) => /^\d/.test(word));
  if (month === undefined || numbers.length !== 2) return null;
  return parseDay(`${numbers[0]}/${month}/${numbers[1]}`);
}

function swapDayAndMonth(text: string): string {
  return text
    .replace(/^(\d{1,2})(\D)(\d{1,2})/, '$3$2$1')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$2$1$3');
}

export function parseDateCell(cell: Cell): DateReadings {
  const text = String(cell).replace(TIME_SUFFIX, '').trim();
  const day =
    parseUtcInstant(String(cell)) ??
    parseSerialNumber(text) ??
    parseDgiiDate(text) ??
    parseNamedMonth(text);
  return { dayFirst: day ?? parseDay(text), monthFirst: day ?? parseDay(swapDayAndMonth(text)) };
}

/**
 * Returns the order that `dates` require. When either order is valid for all of them,
 * the Dominican order applies only if it puts every date in `expectedPeriod`.
 */
export function detectDateOrder(
  dates: readonly DateReadings[],
  expectedPeriod: Period,
): DateOrder | null {
  const readings = dates.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const requiresDayFirst = readings.some(({ monthFirst }) => monthFirst === null);
  const requiresMonthFirst = readings.some(({ dayFirst }) => dayFirst === null);
  if (requiresMonthFirst) return requiresDayFirst ? null : 'monthFirst';

  const fitsPeriod = readings.every(
    ({ dayFirst }) => dayFirst !== null && getPeriod(dayFirst) === expectedPeriod,
  );
  return requiresDayFirst || fitsPeriod ? 'dayFirst' : null;
}
