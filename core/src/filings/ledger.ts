import { buildReceipt } from '../receipts/build-receipt.ts';
import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { Receipt, ReceiptInput } from '../receipts/receipt.ts';
import { validateReceipt } from '../receipts/validate-receipt.ts';
import { createValidationContext, type ValidationContext } from '../receipts/validation-context.ts';
import type { Filer } from '../records/business.ts';
import type { ConsumerTotal } from '../records/consumer-total.ts';
import type { VoidedNcf } from '../records/voided-ncf.ts';
import type { Day } from '../values/day.ts';
import { validateVoidedNcfs, type ValidatedVoidedNcf } from './voided-ncfs.ts';

/** A business's records of any number of periods. */
export interface LedgerInput<ReceiptType = ReceiptInput> {
  /** With an `id`, the records of other businesses are ignored. */
  business: Filer & { id?: string };
  receipts: readonly ReceiptType[];
  voidedNcfs?: readonly VoidedNcf[];
  consumerTotals?: readonly ConsumerTotal[];
  today: Day;
}

/** The validated records of one business. */
export interface Ledger {
  context: ValidationContext;
  receipts: readonly ValidatedReceipt[];
  voidedNcfs: readonly ValidatedVoidedNcf[];
  consumerTotals: readonly ConsumerTotal[];
}

export function filterByBusiness<Item extends { businessId?: string }>(
  records: readonly Item[] = [],
  { id }: LedgerInput['business'],
): Item[] {
  return records.filter(({ businessId = id }) => id === undefined || businessId === id);
}

function indexRecords(
  input: LedgerInput<unknown>,
  receipts: readonly Receipt[],
): Omit<Ledger, 'receipts'> {
  const { business, today } = input;
  const voidedNcfs = filterByBusiness(input.voidedNcfs, business);
  const consumerTotals = filterByBusiness(input.consumerTotals, business);
  return {
    context: createValidationContext({ business, receipts, today }),
    voidedNcfs: validateVoidedNcfs({ voidedNcfs, receipts, consumerTotals, today }),
    consumerTotals,
  };
}

/** Trusts the `status` and `issues` of the receipts. */
export function createLedger(input: LedgerInput<ValidatedReceipt>): Ledger {
  const receipts = filterByBusiness(input.receipts, input.business);
  return { ...indexRecords(input, receipts), receipts };
}

/** Validates afresh, against all the receipts, those that `isRelevant` selects, and keeps only those. */
export function validateLedger(
  input: LedgerInput,
  isRelevant: (receipt: Receipt) => boolean,
): Ledger {
  const receipts = filterByBusiness(input.receipts, input.business).map(buildReceipt);
  const indexed = indexRecords(input, receipts);
  return {
    ...indexed,
    receipts: receipts
      .filter(isRelevant)
      .map((receipt) => validateReceipt(receipt, indexed.context)),
  };
}

/** Whether a record is reviewed and free of errors. Only these reach a file or a total. */
export function isReportable({ status }: Pick<ValidatedReceipt, 'status'>): boolean {
  return status === 'valid' || status === 'warning';
}
