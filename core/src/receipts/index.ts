export * from './amounts.ts';
export * from './apply-patch.ts';
export * from './archive-path.ts';
export * from './build-receipt.ts';
export * from './issue.ts';
export * from './receipt.ts';
export * from './classification.ts';
export { describeIssue } from './describe-issue.ts';
export type { IssueCode } from './messages/es.ts';
export * from './payment.ts';
export { validateReceipt, validateReceipts } from './validate-receipt.ts';
export {
  compareByCreation,
  createValidationContext,
  type ValidationContext,
} from './validation-context.ts';
export * from './labels.ts';
export * from './edit-receipt.ts';
