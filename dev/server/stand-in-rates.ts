import type { RateSource } from '@cuadre/backend';
import { addDays, type Day } from '@cuadre/core';

const RATES = { USD: '59.10', EUR: '68.45', CAD: '42.80', GBP: '78.25' };
const HISTORY_DAYS = 365;

function isWeekday(day: Day): boolean {
  const dayOfWeek = new Date(day).getUTCDay();
  return dayOfWeek >= 1 && dayOfWeek <= 5;
}

/** Constant rates for the past year. Like the Banco Central, it publishes none on weekends. */
export const standInRateSource: RateSource = {
  name: 'stand-in rates',
  async fetchRates(today) {
    return Array.from({ length: HISTORY_DAYS }, (_, index) => addDays(today, -index))
      .filter(isWeekday)
      .flatMap((date) => Object.entries(RATES).map(([base, rate]) => ({ base, date, rate })));
  },
};
