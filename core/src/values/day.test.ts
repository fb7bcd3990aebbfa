import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  addDays,
  countDaysBetween,
  formatDay,
  formatTimestamp,
  getToday,
  parseDay,
} from './day.ts';
import { addMonths } from './period.ts';

test.each([
  ['2027-01-07T03:59:59Z', '2027-01-06'],
  ['2027-01-07T04:00:00Z', '2027-01-07'],
])('at %s the day in Santo Domingo is %s', (instant, expected) => {
  expect(getToday(new Date(instant))).toBe(expected);
});

test.each(['07/01/2027', '7-1-27', '7.1.2027', '07012027', '2027-01-07', ' 2027/1/7 '])(
  'parses "%s" as 7 January',
  (text) => {
    expect(parseDay(text)).toBe('2027-01-07');
  },
);

test.each(['', '29/02/2027', '31/04/2027', '01/13/2027', '07/01/202', '01/01/0001'])(
  'rejects "%s"',
  (text) => {
    expect(parseDay(text)).toBeNull();
  },
);

const dayOffset = fc.integer({ min: -20_000, max: 20_000 });

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dayOffset, (offset) => {
      expect(countDaysBetween('2027-01-07', addDays('2027-01-07', offset))).toBe(offset);
    }),
  );
});

test('parseDay inverts formatDay', () => {
  fc.assert(
    fc.property(dayOffset, (offset) => {
      const day = addDays('2027-01-07', offset);
      expect(parseDay(formatDay(day))).toBe(day);
    }),
  );
});

test.each([
  ['202612', 1, '202701'],
  ['202701', -13, '202512'],
])('%s plus %i months is %s', (period, monthCount, expected) => {
  expect(addMonths(period, monthCount)).toBe(expected);
});

test.each(['America/Santo_Domingo', 'America/New_York', 'Pacific/Auckland'])(
  'computes days and months alike on a device in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(addMonths('202612', 4)).toBe('202704');
    expect(addDays('2027-03-01', 61)).toBe('2027-05-01');
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  },
);

test("formats an instant in Santo Domingo's time", () => {
  expect(formatTimestamp('2027-01-07T02:05:00.000Z')).toBe('06/01/2027 22:05');
});
