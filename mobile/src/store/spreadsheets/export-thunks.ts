import {
  annexA,
  prepareMonthFilings,
  type Business,
  type Filing,
  type Period,
  type Receipt,
} from '@cuadre/core';
import type { MonthReport } from '@cuadre/core/spreadsheets';
import { getFileName, MIME_TYPES } from '../../services/index.ts';
import { findArchivedFiles } from '../archive/receipt-files.ts';
import { selectBusinesses } from '../businesses/business-selectors.ts';
import { loadAllBusinesses } from '../businesses/business-thunks.ts';
import { getLedgerInput, recordExport } from '../filings/export-thunks.ts';
import { selectMonthOverview } from '../filings/overview-selectors.ts';
import { selectReceipts } from '../receipts/receipt-selectors.ts';
import type { AppThunk, RootState } from '../state.ts';
import { syncNow } from '../sync/sync-thunks.ts';
import { loadSpreadsheets } from './load-spreadsheets.ts';

export type BusinessReport = MonthReport & { business: Business };

/** Resolves to whether the user accepts the reports' warnings. */
export type ConfirmWarnings = (reports: readonly BusinessReport[]) => Promise<boolean>;

export function shareFilingWorkbook(filing: Filing, business: Business): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const receipts = selectReceipts(getState(), business.id);
    const { createWorkbook } = await loadSpreadsheets();
    await services.sharing.shareFile({
      fileName: `Formato_${filing.form}_${business.taxId}_${filing.period}.xlsx`,
      mimeType: MIME_TYPES.xlsx,
      content: await createWorkbook({
        business,
        period: filing.period,
        filings: [filing],
        receipts,
      }),
    });
  };
}

export interface MonthInvoices {
  /** Paths in this device's archive. */
  paths: string[];
  /** The captured receipts whose files are on another device, or lost. */
  receiptsWithoutFile: Receipt[];
}

export function findMonthInvoices(
  receipts: readonly Receipt[],
  period: Period,
): AppThunk<Promise<MonthInvoices>> {
  return async (dispatch) => {
    const capturedReceipts = receipts
      .filter((receipt) => receipt.period === period && receipt.awaiting === null)
      .filter(({ sourceType }) => sourceType !== 'manual' && sourceType !== 'import');
    const files = await dispatch(findArchivedFiles(capturedReceipts));
    const idsWithFile = new Set(files.map(({ receiptId }) => receiptId));
    return {
      paths: files.map(({ path }) => path),
      receiptsWithoutFile: capturedReceipts.filter(({ id }) => !idsWithFile.has(id)),
    };
  };
}

interface MonthPackageOptions {
  business: Business;
  period: Period;
  includesInvoices: boolean;
  confirmWarnings: ConfirmWarnings;
}

/** Resolves to whether the package was shared. It is a copy to keep, so it records no export. */
export function shareMonthPackage({
  business,
  period,
  includesInvoices,
  confirmWarnings,
}: MonthPackageOptions): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const [{ createMonthPackage }] = await Promise.all([loadSpreadsheets(), dispatch(syncNow())]);
    const receipts = selectReceipts(getState(), business.id);
    const month = { ...getLedgerInput(getState(), business.id), period };
    const report = { business, period, filings: prepareMonthFilings(month) };
    if (!(await confirmWarnings([report]))) return false;

    const { paths, receiptsWithoutFile } = await dispatch(
      findMonthInvoices(includesInvoices ? receipts : [], period),
    );
    const invoiceFiles = paths.map((path) => ({
      fileName: getFileName(path),
      readBytes: () => services.archive.readFile(path),
    }));
    const annex = annexA(month);
    await services.sharing.shareFile({
      fileName: `Paquete_${business.taxId}_${period}.zip`,
      mimeType: MIME_TYPES.zip,
      content: createMonthPackage(
        { ...report, receipts, annex, invoiceFiles, receiptsWithoutFile },
        services.clock.now(),
      ),
    });
    return true;
  };
}

function prepareReadyReport(state: RootState, business: Business, period: Period): BusinessReport {
  const { forms } = selectMonthOverview(state, business, period);
  const filings = prepareMonthFilings({ ...getLedgerInput(state, business.id), period }).filter(
    ({ form, isBlocked }) => forms[form].state === 'ready' && !isBlocked,
  );
  return { business, period, filings };
}

type ExportResult =
  { status: 'exported'; filingCount: number } | { status: 'canceled' | 'nothingReady' };

/** Shares one ZIP with the ready forms of every business, and records each as exported. */
export function exportReadyFilings(options: {
  period: Period;
  confirmWarnings: ConfirmWarnings;
}): AppThunk<Promise<ExportResult>> {
  const { period, confirmWarnings } = options;
  return async (dispatch, getState, { services }) => {
    const [{ createFilingsPackage }] = await Promise.all([loadSpreadsheets(), dispatch(syncNow())]);
    await dispatch(loadAllBusinesses());
    const state = getState();
    const reports = selectBusinesses(state)
      .map((business) => prepareReadyReport(state, business, period))
      .filter(({ filings }) => filings.length > 0);
    if (reports.length === 0) return { status: 'nothingReady' };
    if (!(await confirmWarnings(reports))) return { status: 'canceled' };

    await services.sharing.shareFile({
      fileName: `Formatos_DGII_${period}.zip`,
      mimeType: MIME_TYPES.zip,
      content: createFilingsPackage(reports, services.clock.now()),
    });
    for (const { business, filings } of reports) {
      for (const filing of filings) await dispatch(recordExport(filing, business.id));
    }
    return { status: 'exported', filingCount: reports.flatMap(({ filings }) => filings).length };
  };
}
