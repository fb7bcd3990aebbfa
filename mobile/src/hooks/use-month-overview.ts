import type { MonthOverview, Period } from '@cuadre/core';
import { selectMonthOverview, useAppSelector } from '../store/index.ts';
import { useActiveBusiness } from './use-active-month.ts';

export function useMonthOverview(period: Period): MonthOverview {
  const business = useActiveBusiness();
  return useAppSelector((state) => selectMonthOverview(state, business, period));
}
