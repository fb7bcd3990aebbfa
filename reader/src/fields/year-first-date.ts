import { countDaysBetween, type Day } from '@cuadre/core';
import { isYearEnd, type LabeledDate } from './date-labels.ts';

export const MAX_PLAUSIBLE_AGE_DAYS = 3 * 365;
const FIRST_SERIES_B_DAY = '2018-05-01';

export interface DateContext {
  today?: Day;
  ncf?: string;
}

export function predatesNcf(day: Day, ncf = ''): boolean {
  return /^[BE]/.test(ncf) && day < FIRST_SERIES_B_DAY;
}

function isPlausible(day: Day, { today, ncf }: DateContext): boolean {
  if (predatesNcf(day, ncf)) return false;
  return !today || (day <= today && countDaysBetween(day, today) <= MAX_PLAUSIBLE_AGE_DAYS);
}

/**
 * Some terminals print 20 September 2026 as "26/09/20". Returns the likelier reading of such a
 * date, which needs review, or undefined if nothing suggests that the year comes first.
 */
export function resolveYearPosition(
  { value, yearFirst }: LabeledDate,
  otherDates: LabeledDate[],
  context: DateContext,
): Day | undefined {
  if (!yearFirst || yearFirst === value || !isPlausible(yearFirst, context)) return undefined;
  // An NCF expires at a year's end, so "31/12/27" and "27/12/31" each show the document's order.
  const showsDayFirst = otherDates.some((other) =>
    other.yearFirst ? isYearEnd(other.value) : other.value === value,
  );
  if (showsDayFirst) return undefined;
  const showsYearFirst = otherDates.some((other) =>
    other.yearFirst ? isYearEnd(other.yearFirst) : other.value === yearFirst,
  );
  if (showsYearFirst || !isPlausible(value, context)) return yearFirst;
  return context.today && yearFirst > value ? value : undefined;
}
