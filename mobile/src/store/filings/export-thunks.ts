import {
  createExportJobFields,
  isExportCurrent,
  listFilingExports,
  prepareFiling,
  type Filing,
  type FilingKey,
  type LedgerInput,
} from '@cuadre/core';
import { AppError } from '../../services/index.ts';
import { selectBusiness } from '../businesses/business-selectors.ts';
import { selectReceipts } from '../receipts/receipt-selectors.ts';
import {
  selectConsumerTotals,
  selectExportJobs,
  selectVoidedNcfs,
} from '../records/record-selectors.ts';
import { addRecords, updateRecord } from '../records/record-thunks.ts';
import { selectToday } from '../session/session-selectors.ts';
import type { AppThunk, RootState } from '../state.ts';

export function getLedgerInput(state: RootState, businessId: string): LedgerInput {
  const business = selectBusiness(state, businessId);
  if (!business) throw new AppError('not_found', `No business has the id ${businessId}`);
  return {
    business,
    receipts: selectReceipts(state, businessId),
    voidedNcfs: selectVoidedNcfs(state, businessId),
    consumerTotals: selectConsumerTotals(state, businessId),
    today: selectToday(state),
  };
}

export function prepareStoredFiling(state: RootState, businessId: string, key: FilingKey): Filing {
  return prepareFiling({
    ...getLedgerInput(state, businessId),
    form: key.form,
    period: key.period,
  });
}

/** Adds `filing` to the export history, unless it equals the latest export. */
export function recordExport(filing: Filing, businessId: string): AppThunk {
  return async (dispatch, getState) => {
    const [latestJob] = listFilingExports(selectExportJobs(getState(), businessId), filing);
    if (latestJob && isExportCurrent(latestJob, filing)) return;
    await dispatch(addRecords('exportJobs', [createExportJobFields(filing, businessId)]));
  };
}

/** Records that a filing with no rows was declared "en cero" on the portal. */
export function recordZeroDeclaration(filing: Filing, businessId: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const filedAt = services.clock.now().toISOString();
    await dispatch(
      addRecords('exportJobs', [{ ...createExportJobFields(filing, businessId), filedAt }]),
    );
  };
}

export function setExportFiled(jobId: string, isFiled: boolean): AppThunk {
  return (dispatch, _getState, { services }) => {
    const filedAt = isFiled ? services.clock.now().toISOString() : null;
    return dispatch(updateRecord('exportJobs', jobId, { filedAt }));
  };
}
