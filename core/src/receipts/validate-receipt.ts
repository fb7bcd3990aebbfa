import { RECEIPT_TEMPLATE } from './build-receipt.ts';
import type { Issue, ReceiptStatus, ValidatedReceipt } from './issue.ts';
import type { Receipt } from './receipt.ts';
import { RULES_BY_FORM } from './rules/index.ts';
import {
  createValidationContext,
  type ValidationContext,
  type ValidationInput,
} from './validation-context.ts';

const VALIDATED_TEMPLATE: ValidatedReceipt = { ...RECEIPT_TEMPLATE, status: 'draft', issues: [] };

/** Drops the rules that passed, puts errors before warnings and derives the status. */
export function collectIssues(results: readonly (Issue | null)[]): {
  status: Exclude<ReceiptStatus, 'draft'>;
  issues: Issue[];
} {
  const issues = results
    .filter((issue) => issue !== null)
    .sort((left, right) => Number(right.severity === 'error') - Number(left.severity === 'error'));
  return { status: issues[0]?.severity ?? 'valid', issues };
}

/** `receipt` may be absent from `context`, or be an edited copy of a receipt in it. */
export function validateReceipt(receipt: Receipt, context: ValidationContext): ValidatedReceipt {
  const { status, issues } = collectIssues(
    RULES_BY_FORM[receipt.form].map((rule) => rule(receipt, context)),
  );
  return {
    ...VALIDATED_TEMPLATE,
    ...receipt,
    status: receipt.awaiting === null ? status : 'draft',
    issues,
  };
}

export function validateReceipts(input: ValidationInput): ValidatedReceipt[] {
  const context = createValidationContext(input);
  return input.receipts.map((receipt) => validateReceipt(receipt, context));
}
