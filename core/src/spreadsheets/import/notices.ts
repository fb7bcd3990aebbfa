import type { DateOrder } from '../cells/dates.ts';
import type { FileProblem } from '../tables/spreadsheet-error.ts';

/** The app has a message for each code, which quotes `params`. */
interface Notice<Code extends string> {
  code: Code;
  params?: Record<string, string | number>;
}

/** Prevents importing the whole table. */
export type ImportBlocker = Notice<
  | 'ncfColumnMissing'
  | 'dateColumnMissing'
  | 'amountColumnMissing'
  | 'duplicateColumn'
  | 'otherFiler'
  | 'tooManyRows'
>;

export type ImportWarning = Notice<
  | 'ignoredAmounts'
  | 'itbisColumnMissing'
  | 'paymentColumnMissing'
  | 'otherFiler'
  | 'typedTotalExists'
>;

/** Prevents importing one row. */
export type RowProblem = Notice<
  | 'misaligned'
  | 'ncfMissing'
  | 'invalidAmount'
  | 'itbisIsRate'
  | 'negativeAmount'
  | 'currencyMismatch'
  | 'foreignWithholding'
  | 'netAmountMismatch'
  | 'taxesAboveTotal'
  | 'partialItbisUse'
  | 'invalidDate'
  | 'invalidValue'
  | 'truncatedTaxId'
  | 'conflictingRows'
  | 'unanswered'
>;

export type RowRemark = Notice<
  | 'zerosRestored'
  | 'zerosPossiblyLost'
  | 'notInvoice'
  | 'voided'
  | 'repeated'
  | 'recorded'
  | 'recordedWithOtherTotal'
  | 'inConsumerTotal'
  | 'withholdingAdded'
  | 'reportedAgain'
>;

export type ImportNotice = FileProblem | ImportBlocker | ImportWarning | RowProblem | RowRemark;

/** The user's answers to what a file leaves ambiguous. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  /** What the separator in "1.500" stands for. */
  separator?: 'thousands' | 'decimals';
  /** What a column named only "Monto" holds. */
  amountBasis?: 'beforeTaxes' | 'withTaxes';
  /** In Dominican usage an invoice that is "cancelada" may be either. */
  canceledStatus?: 'paid' | 'voided';
  /** Whether an earlier month's invoice, now paid with a withholding, was reported in that month. */
  earlierInvoice?: 'reported' | 'notReported';
}

/** An ambiguity, with a cell that shows it. */
export interface ImportQuestion {
  id: keyof ImportAnswers;
  rowNumber: number;
  column: string;
  value: string;
}
