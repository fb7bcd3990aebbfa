import type { ImportRow } from '@cuadre/core/spreadsheets';
import type { StatusTone } from '../../components/ui/index.ts';

export type RowStatus =
  ImportRow['outcome'] | 'newWithError' | 'newWithWarning' | 'overQuota' | 'unanswered';

export const ROW_STATUS_TONES: Record<RowStatus, StatusTone> = {
  new: 'valid',
  newWithWarning: 'warning',
  newWithError: 'error',
  overQuota: 'warning',
  consumer: 'info',
  payment: 'info',
  recorded: 'neutral',
  skipped: 'neutral',
  rejected: 'error',
  unanswered: 'pending',
};

export interface PreviewRow extends ImportRow {
  status: RowStatus;
}

/** Whether the user should check the row because of this remark. */
export function isWarningRemark({ code }: ImportRow['remarks'][number]): boolean {
  return (
    code === 'zerosRestored' || code === 'zerosPossiblyLost' || code === 'recordedWithOtherTotal'
  );
}

function needsAttention({ issues, problems, remarks }: ImportRow): boolean {
  return issues.length > 0 || problems.length > 0 || remarks.some(isWarningRemark);
}

/** The first `allowedCount` new rows fit the quota. */
export function addRowStatuses(rows: readonly ImportRow[], allowedCount: number): PreviewRow[] {
  const overQuotaRows = new Set(
    rows.filter(({ outcome }) => outcome === 'new').slice(allowedCount),
  );
  const getStatus = (row: ImportRow): RowStatus => {
    if (row.problems.some(({ code }) => code === 'unanswered')) return 'unanswered';
    if (row.outcome !== 'new') return row.outcome;
    if (overQuotaRows.has(row)) return 'overQuota';
    if (row.issues.some(({ severity }) => severity === 'error')) return 'newWithError';
    return needsAttention(row) ? 'newWithWarning' : 'new';
  };
  return rows.map((row) => ({ ...row, status: getStatus(row) }));
}

export const ROW_FILTERS = [
  { name: 'all', test: () => true },
  { name: 'attention', test: needsAttention },
  { name: 'new', test: ({ outcome }) => outcome === 'new' || outcome === 'payment' },
  { name: 'consumer', test: ({ outcome }) => outcome === 'consumer' },
  { name: 'omitted', test: ({ outcome }) => outcome === 'recorded' || outcome === 'skipped' },
] as const satisfies readonly { name: string; test: (row: ImportRow) => boolean }[];

export type RowFilterName = (typeof ROW_FILTERS)[number]['name'];
