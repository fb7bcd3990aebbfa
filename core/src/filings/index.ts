export type { AnnexASourceBox } from '../regime/annex-a-map.ts';
export { annexA, type AnnexA, type BoxAmounts } from './annex-a.ts';
export { listOverlappingImports } from './consumer-imports.ts';
export { findTypedConsumerTotal } from './consumer-summary.ts';
export { applySign, type FilingKey } from './entries.ts';
export * from './export-jobs.ts';
export { listFilingReceipts } from './filing-receipts.ts';
export { estimateItbis } from './itbis-estimate.ts';
export type { LedgerInput } from './ledger.ts';
export * from './month-overview.ts';
export * from './ncf-ranges.ts';
export {
  prepareFiling,
  prepareMonthFilings,
  type Filing,
  type FilingRecord,
} from './prepare-filing.ts';
export * from './typed-total.ts';
export * from './voided-ncfs.ts';
