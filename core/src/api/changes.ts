import * as z from 'zod';
import { usageCounterSchema } from '../records/usage-counter.ts';
import { userSchema } from '../records/user.ts';
import { COLLECTIONS } from './collections.ts';

export const changesQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
});

/** One page of the records with a revision above the cursor, deleted ones included. */
export const changesSchema = z.object({
  businesses: z.array(COLLECTIONS.businesses.resource),
  /** Without `status` and `issues`, which depend on other receipts and which the app derives. */
  receipts: z.array(COLLECTIONS.receipts.resource.omit({ status: true, issues: true })),
  voidedNcfs: z.array(COLLECTIONS.voidedNcfs.resource),
  consumerTotals: z.array(COLLECTIONS.consumerTotals.resource),
  exportJobs: z.array(COLLECTIONS.exportJobs.resource),
  user: userSchema,
  /** The current month's counter of each active business. */
  usage: z.array(usageCounterSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type Changes = z.infer<typeof changesSchema>;
