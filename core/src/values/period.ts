import * as z from 'zod';
import type { Day } from './day.ts';

/** A calendar month as DGII writes it, such as "202701". Periods sort as strings. */
export type Period = string;

export const periodSchema = z
  .string()
  .regex(/^(19|20)\d{2}(0[1-9]|1[0-2])$/, 'Expected a period as YYYYMM: "202701"');

export function getPeriod(day: Day): Period {
  return day.slice(0, 4) + day.slice(5, 7);
}

export function getFirstDay(period: Period): Day {
  return `${period.slice(0, 4)}-${period.slice(4)}-01`;
}

export function addMonths(period: Period, monthCount: number): Period {
  const firstDay = new Date(getFirstDay(period));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getPeriod(firstDay.toISOString());
}

/** The result is negative when `end` is before `start`. */
export function countMonthsBetween(start: Period, end: Period): number {
  const getMonthIndex = (period: Period): number =>
    Number(period.slice(0, 4)) * 12 + Number(period.slice(4));
  return getMonthIndex(end) - getMonthIndex(start);
}

/** Formats "202701" as "01/2027". */
export function formatNumericPeriod(period: Period): string {
  return `${period.slice(4)}/${period.slice(0, 4)}`;
}
