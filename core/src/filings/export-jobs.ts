import { compareByCreation } from '../receipts/validation-context.ts';
import { serializeSummary } from '../records/consumer-total.ts';
import type { ExportJob } from '../records/export-job.ts';
import type { FilingKey } from './entries.ts';
import type { Filing } from './prepare-filing.ts';

export function createExportJobFields(
  filing: Filing,
  businessId: string,
): Omit<ExportJob, 'id' | 'createdAt'> {
  const { form, period, recordCount, layoutVersion, content, consumerSummary } = filing;
  if (filing.isBlocked) throw new Error(`Filing ${filing.fileName} is blocked and has no content`);
  return {
    businessId,
    form,
    period,
    recordCount,
    layoutVersion,
    content,
    consumerSummary,
    filePath: filing.fileName,
    filedAt: null,
  };
}

/** Returns the exports of one form and period, newest first. */
export function listFilingExports(
  exportJobs: readonly ExportJob[],
  { form, period }: FilingKey,
): ExportJob[] {
  return exportJobs
    .filter((job) => job.form === form && job.period === period)
    .sort((left, right) => compareByCreation(right, left));
}

/** Whether exporting now would give what `job` gave. */
export function isExportCurrent(job: ExportJob, filing: Filing): boolean {
  return (
    !filing.isBlocked &&
    job.content === filing.content &&
    serializeSummary(job.consumerSummary) === serializeSummary(filing.consumerSummary)
  );
}

export type ExportState = 'exported' | 'filed' | 'needsCorrection';

/** Returns null when nothing was filed and the latest export, if any, is out of date. */
export function getExportState(
  filing: Filing,
  exportJobs: readonly ExportJob[],
): ExportState | null {
  const jobs = listFilingExports(exportJobs, filing);
  const filedJob = jobs.find(({ filedAt }) => filedAt !== null);
  if (filedJob) return isExportCurrent(filedJob, filing) ? 'filed' : 'needsCorrection';
  return jobs[0] && !filing.isZero && isExportCurrent(jobs[0], filing) ? 'exported' : null;
}
