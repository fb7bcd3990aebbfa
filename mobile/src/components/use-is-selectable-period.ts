import { getPeriod, getToday, type Period } from '@cuadre/core';

/** DGII's current file layouts apply from May 2018. */
const FIRST_PERIOD: Period = '201805';

export function useIsSelectablePeriod(): (period: Period) => boolean {
  return (period) => period >= FIRST_PERIOD && period <= getPeriod(getToday(new Date()));
}
