import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { storeIdSchema } from '../plans/subscriptions.ts';
import { userSchema } from '../records/user.ts';
import { receiptFormSchema } from '../regime/forms.ts';
import { daySchema } from '../values/day.ts';
import { periodSchema } from '../values/period.ts';
import { currencySchema } from '../values/rate.ts';
import { idSchema } from '../values/text.ts';

/** `GET /usage` */
export const usageQuerySchema = z.object({ businessId: idSchema, period: periodSchema });

/** `GET /rates` */
export const rateQuerySchema = z.object({ date: daySchema, base: currencySchema.default('USD') });

const mediaIdSchema = z.string().regex(/^[\w.-]{1,128}$/);

/** The answer of `POST /media`. */
export const mediaSchema = z.object({ id: mediaIdSchema });

/** `POST /extract`: multipart fields beside a `file`, or JSON with `mediaIds`. */
export const extractRequestSchema = z.object({
  businessId: idSchema,
  receiptId: idSchema,
  form: receiptFormSchema.default('606'),
  mediaIds: z.array(mediaIdSchema).min(1).max(LIMITS.photosPerReceipt).optional(),
});
export type ExtractRequest = z.infer<typeof extractRequestSchema>;

/** `POST /purchases`. It names no plan: only the store's answer decides that. */
export const purchaseRequestSchema = z.object({
  store: storeIdSchema,
  /** Apple's transaction id or Google's purchase token. */
  token: z.string().regex(/^\w[\w.:-]{0,2047}$/),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseResponseSchema = z.object({ user: userSchema });
