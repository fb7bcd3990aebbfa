import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import * as z from 'zod';

/** A calendar day with no time zone, such as "2027-01-07". Days sort as strings. */
export type Day = string;

// The Dominican Republic observes no daylight saving time.
const SANTO_DOMINGO_UTC_OFFSET_HOURS = -4;
// A `Day` parses as midnight in UTC, where every day is this long.
const HOURS_PER_DAY = 24;

export const daySchema = z.iso.date().regex(/^(19|20)/, 'Expected a year from 1900 to 2099');

/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso
  .datetime()
  .max(24)
  .regex(/^(19|20)/, 'Expected a year from 1900 to 2099');

function getUtcDay(date: Date): Day {
  return date.toISOString().slice(0, 10);
}

/** Returns the day in Santo Domingo at the instant `now`, whatever the device's time zone. */
export function getToday(now: Date): Day {
  return getUtcDay(addHours(now, SANTO_DOMINGO_UTC_OFFSET_HOURS));
}

/** Returns null when the calendar has no such day. `month` starts at 1. */
export function createDay(year: number, month: number, dayOfMonth: number): Day | null {
  const day = [year, month, dayOfMonth].map((part) => String(part).padStart(2, '0')).join('-');
  return daySchema.safeParse(day).success ? day : null;
}

export function addDays(day: Day, dayCount: number): Day {
  return getUtcDay(addHours(new Date(day), dayCount * HOURS_PER_DAY));
}

/** The result is negative when `end` is before `start`. */
export function countDaysBetween(start: Day, end: Day): number {
  return differenceInHours(new Date(end), new Date(start)) / HOURS_PER_DAY;
}

/** Formats "2027-01-07" as "07/01/2027". */
export function formatDay(day: Day): string {
  return day.split('-').reverse().join('/');
}

/** Formats an ISO 8601 instant in Santo Domingo's time, as "07/01/2027 14:05". */
export function formatTimestamp(timestamp: string): string {
  const shifted = addHours(new Date(timestamp), SANTO_DOMINGO_UTC_OFFSET_HOURS);
  return `${formatDay(getUtcDay(shifted))} ${shifted.toISOString().slice(11, 16)}`;
}

const TYPED_DAY_PATTERNS = [
  /^(?<day>\d{1,2})[-/. ](?<month>\d{1,2})[-/. ](?<year>\d{4}|\d{2})$/,
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4})$/,
];

/** Parses a typed date, day first ("7/1/27", "07012027") or year first ("2027-01-07"). */
export function parseDay(text: string): Day | null {
  const parts = TYPED_DAY_PATTERNS.map((pattern) => pattern.exec(text.trim())?.groups).find(
    Boolean,
  );
  if (!parts) return null;
  const year = parts.year?.length === 2 ? 2000 + Number(parts.year) : Number(parts.year);
  return createDay(year, Number(parts.month), Number(parts.day));
}
