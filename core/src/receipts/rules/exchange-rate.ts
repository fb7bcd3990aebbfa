import { formatDay } from '../../values/day.ts';
import { createError, createWarning } from '../describe-issue.ts';
import { getExchangeRateDay, needsExchangeRate } from '../payment.ts';
import type { Rule } from './rule.ts';

export const checkExchangeRate: Rule = (receipt) => {
  if (!needsExchangeRate(receipt)) return null;
  if (receipt.exchangeRate === null) return createError('rateMissing', 'exchangeRate');
  if (receipt.isExchangeRateManual) return createWarning('rateManual', 'exchangeRate');

  const day = getExchangeRateDay(receipt);
  const rateDay = receipt.exchangeRateDate;
  if (day === null || rateDay === null || rateDay === day) return null;
  return createWarning(rateDay < day ? 'rateFromEarlierDay' : 'rateFromLaterDay', 'exchangeRate', {
    day: formatDay(day),
    rateDay: formatDay(rateDay),
  });
};
