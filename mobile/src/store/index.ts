export { paywallOpened } from './activity-slice.ts';
export { findArchivedFiles } from './archive/receipt-files.ts';
export type { ReceiptFiles, ReceiptPage } from './archive/receipt-files.ts';
export { useReceiptFiles } from './archive/use-receipt-files.ts';
export * from './businesses/business-selectors.ts';
export * from './businesses/business-thunks.ts';
export { selectBatchProgress, selectExtraction } from './capture/capture-selectors.ts';
export * from './capture/capture-thunks.ts';
export * from './create-store.ts';
export * from './filings/export-thunks.ts';
export * from './filings/overview-selectors.ts';
export * from './hooks.ts';
export { selectIsPaywallRequested, selectUsage, type Usage } from './quota/usage.ts';
export * from './receipts/draft-moves.ts';
export * from './receipts/draft-selectors.ts';
export * from './receipts/receipt-selectors.ts';
export * from './receipts/receipt-thunks.ts';
export {
  selectConsumerTotals,
  selectExportJobs,
  selectVoidedNcfs,
} from './records/record-selectors.ts';
export { addRecords, deleteRecords, updateRecord } from './records/record-thunks.ts';
export * from './repair/repair-storage.ts';
export * from './session/account-thunks.ts';
export { updatePreferences } from './session/device-settings.ts';
export * from './session/session-selectors.ts';
export { restoreSession, signIn, signOut } from './session/sign-in.ts';
export * from './session/start-app.ts';
export * from './spreadsheets/export-thunks.ts';
export * from './spreadsheets/import-thunks.ts';
export type { Spreadsheets } from './spreadsheets/load-spreadsheets.ts';
export type { AppThunk, RootState } from './state.ts';
export {
  selectIsServerReachable,
  selectRefusedWrites,
  selectSyncStatus,
} from './sync/sync-selectors.ts';
export type { RefusedWrite } from './sync/sync-selectors.ts';
export * from './sync/sync-thunks.ts';
