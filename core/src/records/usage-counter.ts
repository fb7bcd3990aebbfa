import * as z from 'zod';
import { periodSchema } from '../values/period.ts';
import { idSchema } from '../values/text.ts';

export const usageCounterSchema = z.object({
  businessId: idSchema,
  /** The calendar month of capture, not the period that the receipts belong to. */
  period: periodSchema,
  /** `limit - count` is what remains, allowing for the account's monthly total too. */
  count: z.int(),
  limit: z.int(),
});
export type UsageCounter = z.infer<typeof usageCounterSchema>;
