import { createDay, type Day } from '@cuadre/core';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { matchSpans, type Span, type SpanMatch } from '../layout/spans.ts';

/** "03/04/2026" has both readings. A date with only one has it in either property. */
export interface DateCandidate {
  dayFirst: Day | null;
  monthFirst: Day | null;
  /** The reading of "26/04/03" as 3 April 2026. Null unless both ends have two digits. */
  yearFirst: Day | null;
  span: Span;
  /** Whether a separator is missing, so that only a label shows this to be a date. */
  isDamaged: boolean;
}

const classifyMonth = createClassifier({
  1: 'ENERO, ENE, JANUARY, JAN',
  2: 'FEBRERO, FEB, FEH, FEBRUARY',
  3: 'MARZO, MAR, MZO, NAR, MARCH',
  4: 'ABRIL, ABR, APRIL, APR',
  5: 'MAYO, MAY, NAY',
  6: 'JUNIO, JUN, JUNE',
  7: 'JULIO, JUL, JULY',
  8: 'AGOSTO, AGO, A9O, AUGUST, AUG',
  9: 'SEPTIEMBRE, SEP, SEPT, SET, 8EP, SEPTEMBER',
  10: 'OCTUBRE, OCT, OCTOBER',
  11: 'NOVIEMBRE, NOV, NOY, MOV, NOVEMBER',
  12: 'DICIEMBRE, DIC, DECEMBER, DEC',
});

const DAY = '(?<day>[0-3]?\\d)';
const MONTH = '(?<month>[0-3]?\\d)';
const MONTH_NAME = '(?<monthName>[A-Z058][A-Z0189][A-Z08][A-Z0]{0,7}?)';
const FULL_YEAR = '(?<year>20[0-4]\\d)';
/** OCR often drops the space between the year and the time. */
const YEAR = '(?<year>20[0-4]\\d|[0-4]\\d(?=\\D|$|\\d\\d?[:.-]\\d\\d|\\d{4}:))';
const GAP = "[\\s.,/'-]{0,3}";

function compilePatterns(sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(source, 'g'));
}

const YEAR_FIRST = `(?<!\\d)${FULL_YEAR}[/.-](?<isoMonth>[01]?\\d)[/.-]${DAY}`;
const NUMERIC_PATTERNS = compilePatterns([
  YEAR_FIRST,
  `(?<!\\d)${DAY} ?[/-] ?${MONTH} ?[/-] ?${YEAR}(?!\\d-\\d)`,
  `(?<![\\d.,])${DAY}\\.${MONTH}\\.${YEAR}`,
  `(?<day>[0-3]\\d)[/.-]${MONTH}[/.-]${FULL_YEAR}`,
  `(?<day>[0-3]\\d)/${MONTH}/${YEAR}`,
]);
const DAY_AND_MONTH_NAME = `(?<!\\d)${DAY}(?:E?RO|°)?${GAP}(?:DIAS DEL MES )?(?:DE ?)?${MONTH_NAME}${GAP}(?:DEL? ?)?(?:ANO )?`;
const NAMED_MONTH_PATTERNS = compilePatterns([
  `${DAY_AND_MONTH_NAME}${YEAR}`,
  `${DAY_AND_MONTH_NAME}2[.,]0(?<year>[0-4]\\d)(?![.,]?\\d)`,
  `(?<![A-Z])${MONTH_NAME}${GAP}${DAY}(?:ST|ND|RD|TH)?${GAP}(?:DEL? ?)?${FULL_YEAR}`,
  `(?<![A-Z])${MONTH_NAME}${GAP}${DAY}[,/-] ?${YEAR}`,
  `(?<!\\d)${FULL_YEAR}[/-]${MONTH_NAME}[/-]${DAY}`,
]);
const DAMAGED_PATTERNS = compilePatterns([
  `(?<!\\d)(?<day>[0-3]\\d)[\\s/.,:17-]{0,2}?(?<month>[01]\\d)[\\s/.,:17-]{0,2}${FULL_YEAR}`,
  `(?<!\\d)${DAY}[\\s/-]${MONTH}[\\s17]?${FULL_YEAR}`,
  `(?<!\\d)${FULL_YEAR}(?<isoMonth>[01]\\d)(?<day>[0-3]\\d)(?!\\d)`,
  `(?<!\\d)${DAY}[\\s/17]${MONTH}[\\s/]${YEAR}`,
  `(?<!\\d)${DAY}/(?<month>[01]\\d)[17.,:]?${YEAR}`,
  `(?<![\\d/])(?<day>[0-3]\\d)(?<month>[01]\\d)/${YEAR}`,
  `(?<![\\d.,])${DAY}[.,:](?<month>[01]\\d)/${YEAR}`,
  `(?<!\\d)${DAY}[/-]${MONTH}[/-](?:2[.,])?0(?<year>[1-4]\\d)(?!\\d)`,
]);

function readDate({ span, groups }: SpanMatch, isDamaged: boolean): DateCandidate {
  const year = Number(groups.year) + (groups.year?.length === 2 ? 2000 : 0);
  const day = Number(groups.day);
  const month = Number(groups.month ?? groups.isoMonth ?? classifyMonth(groups.monthName ?? ''));
  const dayFirst = createDay(year, month, day);
  const monthFirst = groups.month === undefined ? dayFirst : createDay(year, day, month);
  const isReversible = groups.year?.length === 2 && groups.day?.length === 2;
  const yearFirst = isReversible ? createDay(2000 + day, month, year - 2000) : null;
  return { dayFirst, monthFirst, yearFirst, span, isDamaged };
}

/** A slashed zero is read as 6, 8 or 9, with which no day, month or century starts. */
function restoreZeros(text: string): string {
  return text.replace(/\d\d[/-]\d\d[/-]2\d{3}/g, (date) =>
    date.replace(/(?<=^|^...|^.{7})[689]/g, '0'),
  );
}

function isOnCalendar({ dayFirst, monthFirst }: DateCandidate): boolean {
  return dayFirst !== null || monthFirst !== null;
}

function findRowDates(row: Row): DateCandidate[] {
  const matchDates = (patterns: RegExp[], text: string, isDamaged: boolean): DateCandidate[] =>
    patterns
      .flatMap((pattern) => matchSpans(row, pattern, text))
      .map((match) => readDate(match, isDamaged));
  const dates = [
    ...matchDates(NUMERIC_PATTERNS, row.numericText, false),
    ...matchDates(NAMED_MONTH_PATTERNS, row.text, false).filter(isOnCalendar),
    ...matchDates(NAMED_MONTH_PATTERNS, row.numericText, false).filter(isOnCalendar),
    ...matchDates(DAMAGED_PATTERNS, restoreZeros(row.numericText), true).filter(isOnCalendar),
  ];

  // Where patterns overlap, the stricter one comes first.
  return dates
    .filter(
      (date) =>
        dates.find(({ span }) => span.start < date.span.end && span.end > date.span.start) === date,
    )
    .filter(isOnCalendar)
    .sort((a, b) => a.span.start - b.span.start);
}

export function findDateCandidates(rows: Row[]): DateCandidate[] {
  return rows.flatMap(findRowDates);
}
