import { isIssuedByFiler } from '../receipts/classification.ts';
import { createError, createWarning } from '../receipts/describe-issue.ts';
import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { Receipt } from '../receipts/receipt.ts';
import { checkIssueDate } from '../receipts/rules/dates.ts';
import { getLocationParams } from '../receipts/rules/duplicates.ts';
import { checkNcfFormat } from '../receipts/rules/ncf.ts';
import { collectIssues } from '../receipts/validate-receipt.ts';
import { compareByCreation } from '../receipts/validation-context.ts';
import type { VoidedNcf } from '../records/voided-ncf.ts';
import type { Day } from '../values/day.ts';
import { isElectronicNcf, normalizeNcf } from '../values/ncf.ts';

export type ValidatedVoidedNcf = VoidedNcf & Pick<ValidatedReceipt, 'status' | 'issues'>;

/** Validates one business's voided NCFs of every period, and returns them oldest first. */
export function validateVoidedNcfs(input: {
  voidedNcfs: readonly VoidedNcf[];
  receipts: readonly Receipt[];
  today: Day;
}): ValidatedVoidedNcf[] {
  if (input.voidedNcfs.length === 0) return [];
  const records = input.voidedNcfs
    .map((record) => ({ ...record, ncf: normalizeNcf(record.ncf) }))
    .sort(compareByCreation);
  const earliestByNcf = new Map([...records].reverse().map((record) => [record.ncf, record]));
  const issuedByNcf = new Map(
    input.receipts.filter(isIssuedByFiler).map((receipt) => [receipt.ncf, receipt]),
  );

  return records.map((record) => {
    const earliest = earliestByNcf.get(record.ncf) ?? record;
    const issued = issuedByNcf.get(record.ncf);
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
