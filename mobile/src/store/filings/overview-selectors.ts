import { getMonthOverview, type Business, type MonthOverview, type Period } from '@cuadre/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectReceipts } from '../receipts/receipt-selectors.ts';
import {
  selectConsumerTotals,
  selectExportJobs,
  selectVoidedNcfs,
} from '../records/record-selectors.ts';
import { selectToday } from '../session/session-selectors.ts';
import type { RootState } from '../state.ts';

/** Every mounted screen that shows a month shares one computation of it. */
export const selectMonthOverview = createSelector(
  [
    (_state: RootState, business: Business) => business,
    (_state: RootState, _business: Business, period: Period) => period,
    (state: RootState, { id }: Business) => selectReceipts(state, id),
    (state: RootState, { id }: Business) => selectVoidedNcfs(state, id),
    (state: RootState, { id }: Business) => selectConsumerTotals(state, id),
    (state: RootState, { id }: Business) => selectExportJobs(state, id),
    selectToday,
  ],
  (business, period, receipts, voidedNcfs, consumerTotals, exportJobs, today): MonthOverview =>
    getMonthOverview({ business, period, receipts, voidedNcfs, consumerTotals, exportJobs, today }),
);
