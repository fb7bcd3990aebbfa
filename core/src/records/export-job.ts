import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { filingFormSchema } from '../regime/forms.ts';
import { timestampSchema } from '../values/day.ts';
import { createTextSchema } from '../values/text.ts';
import { consumerSummarySchema } from './consumer-total.ts';
import { periodRecordSchema } from './period-record.ts';

/** A file as it was exported, kept so that it can be shared again and compared with later changes. */
export const exportJobSchema = periodRecordSchema.extend({
  form: filingFormSchema,
  recordCount: z.int().min(0).max(1_000_000),
  /** DGII's file name. */
  filePath: z.string().regex(/^DGII_F_60[6-9]_(\d{9}|\d{11})_\d{6}\.TXT$/),
  layoutVersion: createTextSchema(LIMITS.identifierLength),
  /** Empty for a month that was declared "en cero". */
  content: createTextSchema(LIMITS.jsonBytes),
  /** 607: the figures to type on the portal beside the file. */
  consumerSummary: consumerSummarySchema.nullable().default(null),
  /** When the user marked it as filed on DGII's portal. */
  filedAt: timestampSchema.nullable(),
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export const exportJobPatchSchema = exportJobSchema.pick({ filedAt: true }).partial();

export type ExportedFiling = Pick<ExportJob, 'businessId' | 'form' | 'period'>;

export function isFilingExported(
  { businessId, form, period }: ExportedFiling,
  exportJobs: readonly ExportedFiling[],
): boolean {
  return exportJobs.some(
    (job) => job.businessId === businessId && job.form === form && job.period === period,
  );
}
