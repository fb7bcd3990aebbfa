import { getDraftGroup, groupDrafts, type ValidatedReceipt } from '@cuadre/core';
import { useState } from 'react';
import type { RouteParams } from '../../navigation/routes.ts';
import { selectDrafts, useAppStore } from '../../store/index.ts';

export interface QueuePosition {
  index: number;
  count: number;
  /** Both wrap around. */
  previousId: string;
  nextId: string;
}

function findPosition(
  receipt: ValidatedReceipt,
  drafts: readonly ValidatedReceipt[],
): QueuePosition | null {
  const ids = groupDrafts(drafts)[getDraftGroup(receipt)].map(({ id }) => id);
  const index = ids.indexOf(receipt.id);
  const [previousId, nextId] = [ids.at(index - 1), ids[(index + 1) % ids.length]];
  if (index === -1 || ids.length === 1 || !previousId || !nextId) return null;
  return { index, count: ids.length, previousId, nextId };
}

/**
 * The receipt's position within its group of the review queue, or null when it is alone there. It
 * is taken once, because correcting a draft moves it to another group.
 */
export function useQueuePosition(
  receipt: ValidatedReceipt,
  params: RouteParams['Review'],
): QueuePosition | null {
  const store = useAppStore();
  const [position] = useState(() =>
    params.from === 'queue'
      ? findPosition(receipt, selectDrafts(store.getState(), params.businessId))
      : null,
  );
  return position;
}
