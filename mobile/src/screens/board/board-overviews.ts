import type { FilingState, MonthOverview } from '@cuadre/core';
import {
  selectActivePeriod,
  selectBusinesses,
  selectMonthOverview,
  type RootState,
} from '../../store/index.ts';

/** The array is new on each call, but an overview keeps its identity until its business changes. */
export function selectAllOverviews(state: RootState): MonthOverview[] {
  const period = selectActivePeriod(state);
  return selectBusinesses(state).map((business) => selectMonthOverview(state, business, period));
}

function listStates({ forms }: MonthOverview): FilingState[] {
  return Object.values(forms).map(({ state }) => state);
}

export function countReadyForms(overviews: MonthOverview[]): number {
  return overviews.flatMap(listStates).filter((state) => state === 'ready').length;
}
