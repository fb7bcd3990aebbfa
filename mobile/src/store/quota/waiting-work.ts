import { readDocuments, runWithStorageLock, type AccountContext } from '../account-context.ts';
import { getLocalRecord, isUncreated, type OutboxEntry } from '../data/outbox-entry.ts';
import { getScope } from '../data/records.ts';
import { writeEntries } from '../records/outbox.ts';
import { selectOutboxEntries } from '../sync/sync-selectors.ts';
import { selectServerAllowance } from './usage.ts';

/** A refused move is left to the user: it needs room in the month of capture, not in this one. */
function isWaitingForQuota(entry: OutboxEntry): boolean {
  if (entry.refusalCode === 'quota_exceeded') return isUncreated(entry) && !entry.isCharged;
  return entry.localDraft?.extractionStatus === 'waitingForQuota';
}

function resumeEntry(entry: OutboxEntry): OutboxEntry {
  if (entry.localDraft === null) return { ...entry, refusalCode: null };
  return { ...entry, localDraft: { ...entry.localDraft, extractionStatus: 'queued' } };
}

/** Resumes, oldest first, as many of the entries that wait for quota as there is now room for. */
export async function resumeWaitingWork(context: AccountContext): Promise<void> {
  const state = context.getState();
  const allowances = new Map<string, number>();
  const resumableIds: string[] = [];
  for (const entry of selectOutboxEntries(state).filter(isWaitingForQuota)) {
    const businessId = getScope(getLocalRecord(entry));
    const allowance = allowances.get(businessId) ?? selectServerAllowance(state, businessId);
    allowances.set(businessId, allowance - 1);
    if (allowance > 0) resumableIds.push(entry.base.record.id);
  }
  if (resumableIds.length === 0) return;
  await runWithStorageLock(context, async () => {
    const entries = await readDocuments(context, 'outbox', resumableIds);
    await writeEntries(context, [...entries.values()].filter(isWaitingForQuota).map(resumeEntry));
  });
}
