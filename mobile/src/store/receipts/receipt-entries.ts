import { isBlankDraft } from '@cuadre/core';
import type { AccountContext } from '../account-context.ts';
import { createEntry, getLocalReceipt, type OutboxEntry } from '../data/outbox-entry.ts';
import { commitEntries, openEntries } from '../records/outbox.ts';
import { blankDraftSlice } from './blank-draft-slice.ts';
import { selectBlankEntry } from './receipt-selectors.ts';

const { blankDraftChanged } = blankDraftSlice.actions;

function isBlankEntry(entry: OutboxEntry): boolean {
  return entry.localDraft !== null && isBlankDraft(getLocalReceipt(entry));
}

/** Like `openEntries`, but `ids` may name the blank draft. Requires the storage lock. */
export async function openReceiptEntries(
  context: AccountContext,
  ids: string[],
): Promise<OutboxEntry[]> {
  const state = context.getState();
  const blankEntries = ids.flatMap((id) => selectBlankEntry(state, id) ?? []);
  const storedIds = ids.filter((id) => !selectBlankEntry(state, id));
  return [...blankEntries, ...(await openEntries(context, 'receipts', storedIds))];
}

/** Like `commitEntries`, but a blank draft is held in memory only. Requires the storage lock. */
export async function commitReceiptEntries(
  context: AccountContext,
  entries: OutboxEntry[],
): Promise<void> {
  const blankEntry = entries.find(isBlankEntry);
  // A draft reaches its new location before it leaves the old one, so that Review stays mounted.
  if (blankEntry) context.dispatch(blankDraftChanged(blankEntry));
  await commitEntries(
    context,
    // An entry without operations deletes the stored one.
    entries.map((entry) => (entry === blankEntry ? createEntry(entry.base) : entry)),
  );
  const wasBlank = entries.some(({ base }) => selectBlankEntry(context.getState(), base.record.id));
  if (wasBlank && !blankEntry) context.dispatch(blankDraftChanged(null));
}
