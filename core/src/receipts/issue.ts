import * as z from 'zod';
import { receiptSchema } from './receipt.ts';

const issueSchema = z.object({
  code: z.string(),
  /** The property that the user changes to resolve the issue. */
  field: z.string(),
  severity: z.enum(['error', 'warning']),
  /** In Spanish. `describeIssue` gives the other languages. */
  message: z.string(),
  /** The values that the message quotes. */
  params: z.record(z.string(), z.string()).optional(),
});
export type Issue = z.infer<typeof issueSchema>;

export const validatedReceiptSchema = receiptSchema.extend({
  status: z.enum(['draft', 'valid', 'warning', 'error']),
  issues: z.array(issueSchema),
});
export type ValidatedReceipt = z.infer<typeof validatedReceiptSchema>;
export type ReceiptStatus = ValidatedReceipt['status'];
