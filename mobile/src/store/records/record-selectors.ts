import type { ConsumerTotal, ExportJob, VoidedNcf } from '@cuadre/core';
import { EMPTY_VIEW, type ScopeView } from '../data/views.ts';
import type { RootState } from '../state.ts';

/** Empty until the scope is loaded. */
export function selectView(state: RootState, scope: string): ScopeView {
  return state.data.views[scope] ?? EMPTY_VIEW;
}

export function selectVoidedNcfs(state: RootState, businessId: string): VoidedNcf[] {
  return selectView(state, businessId).voidedNcfs;
}

export function selectConsumerTotals(state: RootState, businessId: string): ConsumerTotal[] {
  return selectView(state, businessId).consumerTotals;
}

export function selectExportJobs(state: RootState, businessId: string): ExportJob[] {
  return selectView(state, businessId).exportJobs;
}
