import {
  getMonthOverview,
  type Business,
  type FilingState,
  type MonthOverview,
} from '@cuadre/core';
import { createSelector } from '@reduxjs/toolkit';
import {
  selectActivePeriod,
  selectBusinesses,
  selectConsumerTotals,
  selectExportJobs,
  selectReceipts,
  selectToday,
  selectVoidedNcfs,
  type RootState,
} from '../../store/index.ts';

export interface BoardRow {
  business: Business;
  forms: MonthOverview['forms'];
}

const selectBoardRow = createSelector(
  [
    (_state: RootState, business: Business) => business,
    (state: RootState, { id }: Business) => selectReceipts(state, id),
    (state: RootState, { id }: Business) => selectVoidedNcfs(state, id),
    (state: RootState, { id }: Business) => selectConsumerTotals(state, id),
    (state: RootState, { id }: Business) => selectExportJobs(state, id),
    selectActivePeriod,
    selectToday,
  ],
  (business, receipts, voidedNcfs, consumerTotals, exportJobs, period, today): BoardRow => {
    const records = { receipts, voidedNcfs, consumerTotals, exportJobs };
    return { business, forms: getMonthOverview({ business, period, today, ...records }).forms };
  },
);

/** The array is new on each call, but a row keeps its identity until its business changes. */
export function selectBoardRows(state: RootState): BoardRow[] {
  return selectBusinesses(state).map((business) => selectBoardRow(state, business));
}

function listStates({ forms }: BoardRow): FilingState[] {
  return Object.values(forms).map(({ state }) => state);
}

export function countReadyForms(rows: BoardRow[]): number {
  return rows.flatMap(listStates).filter((state) => state === 'ready').length;
}

export function isMonthFiled(row: BoardRow): boolean {
  const states = listStates(row).filter((state) => state !== 'empty');
  return states.length > 0 && states.every((state) => state === 'filed');
}
