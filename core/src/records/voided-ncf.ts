import type * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { voidReasonSchema } from '../regime/codes.ts';
import { daySchema } from '../values/day.ts';
import { createTextSchema } from '../values/text.ts';
import { periodRecordSchema } from './period-record.ts';

/** A row of the 608. It uses no quota. */
export const voidedNcfSchema = periodRecordSchema.extend({
  ncf: createTextSchema(LIMITS.identifierLength),
  issueDate: daySchema,
  reason: voidReasonSchema,
});
export type VoidedNcf = z.infer<typeof voidedNcfSchema>;

export const voidedNcfPatchSchema = voidedNcfSchema
  .omit({ id: true, businessId: true, createdAt: true })
  .partial();
