import { isIssuedByFiler } from '../receipts/classification.ts';
import { createError, createWarning } from '../receipts/describe-issue.ts';
import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { Receipt } from '../receipts/receipt.ts';
import { checkIssueDate } from '../receipts/rules/dates.ts';
import { getLocationParams } from '../receipts/rules/duplicates.ts';
import { checkNcfFormat } from '../receipts/rules/ncf.ts';
import { collectIssues } from '../receipts/validate-receipt.ts';
import { compareByCreation } from '../receipts/validation-context.ts';
import type { ConsumerTotal } from '../records/consumer-total.ts';
import type { VoidedNcf } from '../records/voided-ncf.ts';
import type { Day } from '../values/day.ts';
import { isElectronicNcf, isWellFormedNcf, normalizeNcf } from '../values/ncf.ts';
import { createNcfRangeLookup } from './ncf-ranges.ts';

export type ValidatedVoidedNcf = VoidedNcf & Pick<ValidatedReceipt, 'status' | 'issues'>;

interface VoidedNcfInput {
  voidedNcfs: readonly VoidedNcf[];
  receipts: readonly Receipt[];
  consumerTotals?: readonly ConsumerTotal[];
  today: Day;
}

type IssuedNcfLookup = (ncf: string) => Pick<Receipt, 'form' | 'period'> | undefined;

/** Returns a search for where one of the filer's own NCFs is reported: in a receipt or an import. */
function createIssuedNcfLookup({ receipts, consumerTotals = [] }: VoidedNcfInput): IssuedNcfLookup {
  const receiptByNcf = new Map(
    receipts.filter(isIssuedByFiler).map((receipt) => [receipt.ncf, receipt]),
  );
  const imports = consumerTotals.map(({ period, ncfRanges }) => ({
    form: '607' as const,
    period,
    hasNcf: createNcfRangeLookup(ncfRanges),
  }));
  return (ncf) =>
    receiptByNcf.get(ncf) ?? imports.find(({ hasNcf }) => isWellFormedNcf(ncf) && hasNcf(ncf));
}

/** Validates one business's voided NCFs of every period, and returns them oldest first. */
export function validateVoidedNcfs(input: VoidedNcfInput): ValidatedVoidedNcf[] {
  if (input.voidedNcfs.length === 0) return [];
  const records = input.voidedNcfs
    .map((record) => ({ ...record, ncf: normalizeNcf(record.ncf) }))
    .sort(compareByCreation);
  const earliestByNcf = new Map([...records].reverse().map((record) => [record.ncf, record]));
  const findIssuedNcf = createIssuedNcfLookup(input);

  return records.map((record) => {
    const earliest = earliestByNcf.get(record.ncf) ?? record;
    const issued = findIssuedNcf(record.ncf);
    const results = [
      record.ncf === '' ? createError('ncfMissing', 'ncf') : checkNcfFormat(record.ncf, 'ncf'),
      earliest === record
        ? null
        : createError('duplicate', 'ncf', getLocationParams({ ...earliest, form: '608' })),
      issued ? createError('voidedNcfInUse', 'ncf', getLocationParams(issued)) : null,
      isElectronicNcf(record.ncf) ? createWarning('voidedNcfElectronic', 'ncf') : null,
      checkIssueDate(record, input),
    ];
    return { ...record, ...collectIssues(results) };
  });
}
