import { FIRST_PERIOD, getPeriod, type Period } from '@cuadre/core';
import { selectToday, useAppSelector } from '../store/index.ts';

export function useIsSelectablePeriod(): (period: Period) => boolean {
  const currentPeriod = getPeriod(useAppSelector(selectToday));
  return (period) => period >= FIRST_PERIOD && period <= currentPeriod;
}
