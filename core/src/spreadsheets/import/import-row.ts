import type { Issue } from '../../receipts/issue.ts';
import type { Receipt, ReceiptPatch } from '../../receipts/receipt.ts';
import type { Business } from '../../records/business.ts';
import type { ConsumerTotal } from '../../records/consumer-total.ts';
import type { Day } from '../../values/day.ts';
import type { Period } from '../../values/period.ts';
import type { ImportForm } from '../tables/table.ts';
import type { RowProblem, RowRemark } from './notices.ts';
import type { MappedTable } from './row-reader.ts';

export interface ImportInput extends MappedTable {
  form: ImportForm;
  /** The period of every row. With null, each row goes to the month of its date. */
  period: Period | null;
  /** The month that the user is working on. It takes the rows that have no date. */
  activePeriod: Period;
  business: Pick<Business, 'id' | 'taxId' | 'sells'>;
  /** The business's records of every period, oldest first. */
  receipts: readonly Receipt[];
  consumerTotals: readonly ConsumerTotal[];
  today: Day;
}

export type RowOutcome =
  /** Becomes a receipt and uses quota, even with errors: those are corrected in the app. */
  | 'new'
  /** A small consumer sale, added to the month's consumer total. */
  | 'consumer'
  /** Adds a payment with a withholding to a receipt that is already recorded. */
  | 'payment'
  | 'recorded'
  /** A total, a voided invoice or a repeat of an earlier row. */
  | 'skipped'
  /** Must be corrected in the file. */
  | 'rejected';

export interface ImportedPayment {
  receiptId: string;
  patch: ReceiptPatch;
}

export interface ImportRow {
  number: number;
  outcome: RowOutcome;
  /** The first cells of a row that has no `receipt`; otherwise empty. */
  excerpt: string;
  /** For a payment, the recorded receipt with the payment applied. Otherwise its id is temporary. */
  receipt: Receipt | null;
  payment?: ImportedPayment;
  issues: Issue[];
  problems: RowProblem[];
  remarks: RowRemark[];
}

export function listReceipts(rows: readonly ImportRow[], ...outcomes: RowOutcome[]): Receipt[] {
  return rows.flatMap(({ outcome, receipt }) =>
    receipt && outcomes.includes(outcome) ? receipt : [],
  );
}
