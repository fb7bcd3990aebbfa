import * as z from 'zod';
import { daySchema, timestampSchema } from '../values/day.ts';
import { currencySchema, rateSchema } from '../values/rate.ts';

export const exchangeRateSchema = z.object({
  /** The day of publication, which may be earlier than the day requested. */
  date: daySchema,
  base: currencySchema,
  quote: z.literal('DOP'),
  rate: rateSchema,
  fetchedAt: timestampSchema,
});
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;
