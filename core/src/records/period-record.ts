import * as z from 'zod';
import { timestampSchema } from '../values/day.ts';
import { periodSchema } from '../values/period.ts';
import { idSchema } from '../values/text.ts';

/** The fields of any record that belongs to one business and one month. */
export const periodRecordSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  period: periodSchema,
  createdAt: timestampSchema,
});
