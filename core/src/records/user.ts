import * as z from 'zod';
import { planIdSchema } from '../plans/plans.ts';
import { timestampSchema } from '../values/day.ts';
import { idSchema } from '../values/text.ts';

export const userSchema = z.object({
  /** Also the account token that ties a store purchase to this user. */
  id: idSchema,
  authSubject: z.string(),
  email: z.string(),
  plan: planIdSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
