import type { ValidatedReceipt } from '@cuadre/core';
import { selectBusinesses } from '../businesses/business-selectors.ts';
import type { RootState } from '../state.ts';
import { selectReceipts } from './receipt-selectors.ts';

/**
 * The drafts of every period, in one business or in all loaded ones. The array is new on each call,
 * so a subscriber compares it with `shallowEqual`.
 */
export function selectDrafts(state: RootState, businessId?: string): ValidatedReceipt[] {
  const businessIds =
    businessId === undefined ? selectBusinesses(state).map(({ id }) => id) : [businessId];
  return businessIds.flatMap((id) =>
    selectReceipts(state, id).filter(({ awaiting }) => awaiting !== null),
  );
}
