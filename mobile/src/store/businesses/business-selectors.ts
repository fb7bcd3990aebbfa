import { getPeriod, type Business, type Period } from '@cuadre/core';
import { createSelector } from '@reduxjs/toolkit';
import { ACCOUNT_SCOPE } from '../data/records.ts';
import { selectView } from '../records/record-selectors.ts';
import { selectToday } from '../session/session-selectors.ts';
import type { RootState } from '../state.ts';

/** The user's own business first, then the clients by name. */
export const selectBusinesses = createSelector(
  [(state: RootState) => selectView(state, ACCOUNT_SCOPE).businesses],
  (businesses): Business[] =>
    [...businesses].sort(
      (first, second) =>
        Number(first.isClient) - Number(second.isClient) ||
        first.name.localeCompare(second.name, 'es'),
    ),
);

export function selectBusiness(state: RootState, businessId: string): Business | undefined {
  return selectBusinesses(state).find(({ id }) => id === businessId);
}

export function selectActiveBusiness(state: RootState): Business | null {
  const businesses = selectBusinesses(state);
  const { businessId } = state.data.selection;
  return businesses.find(({ id }) => id === businessId) ?? businesses[0] ?? null;
}

/** The last period used for the active business, else its default period. */
export function selectActivePeriod(state: RootState): Period {
  const business = selectActiveBusiness(state);
  if (!business) return getPeriod(selectToday(state));
  return state.data.selection.periodsByBusiness[business.id] ?? business.defaultPeriod;
}

function selectIsBusinessLoaded(state: RootState, businessId: string): boolean {
  return businessId in state.data.views;
}

export function selectAreAllBusinessesLoaded(state: RootState): boolean {
  return selectBusinesses(state).every(({ id }) => selectIsBusinessLoaded(state, id));
}
