import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { timestampSchema } from '../values/day.ts';
import { periodSchema } from '../values/period.ts';
import { normalizeTaxId, taxIdSchema } from '../values/tax-id.ts';
import { createTextSchema, idSchema } from '../values/text.ts';

/** What a business sells, which selects the Annex A box of its purchases. */
export const salesActivitySchema = z.enum(['both', 'goods', 'services', 'partlyExempt', 'exempt']);
export type SalesActivity = z.infer<typeof salesActivitySchema>;

export const businessSchema = z.object({
  id: idSchema,
  name: createTextSchema(LIMITS.nameLength).trim().min(1),
  taxId: z.string().overwrite(normalizeTaxId).pipe(taxIdSchema),
  defaultPeriod: periodSchema,
  isClient: z.boolean(),
  sells: salesActivitySchema,
  createdAt: timestampSchema,
});
export type Business = z.infer<typeof businessSchema>;

/** The part of a business that the tax rules use. An absent `sells` means "both". */
export type Filer = Pick<Business, 'taxId'> & Partial<Pick<Business, 'sells'>>;

export const businessInputSchema = businessSchema.extend({
  isClient: z.boolean().default(false),
  sells: salesActivitySchema.default('both'),
  createdAt: timestampSchema.optional(),
});

export const businessPatchSchema = businessSchema
  .omit({ id: true, isClient: true, createdAt: true })
  .partial();
export type BusinessPatch = z.infer<typeof businessPatchSchema>;
