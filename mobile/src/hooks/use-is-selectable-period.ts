import { getPeriod, type Period } from '@cuadre/core';
import { selectToday, useAppSelector } from '../store/index.ts';

/** DGII's current file layouts apply from May 2018. */
const FIRST_PERIOD: Period = '201805';

export function useIsSelectablePeriod(): (period: Period) => boolean {
  const currentPeriod = getPeriod(useAppSelector(selectToday));
  return (period) => period >= FIRST_PERIOD && period <= currentPeriod;
}
