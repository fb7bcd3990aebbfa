import type { Receipt } from '../receipts/receipt.ts';
import { findModifiedReceipt, type ValidationContext } from '../receipts/validation-context.ts';
import { ANNEX_A_MAP, type BoxRoute } from '../regime/annex-a-map.ts';

/** A note with no use of its own follows the invoice that it modifies. */
export function getBoxRoute(purchase: Receipt, context: ValidationContext): BoxRoute {
  const modified = findModifiedReceipt(purchase, context);
  // A credit note can modify a debit note.
  const original = modified && findModifiedReceipt(modified, context);
  const use = purchase.itbisUse ?? modified?.itbisUse ?? original?.itbisUse;
  return use
    ? ANNEX_A_MAP.routeByUse[use]
    : ANNEX_A_MAP.routeByActivity[context.business.sells ?? 'both'];
}
