import { INVOICE_AMOUNT_FIELDS } from './amounts.ts';
import { buildReceipt } from './build-receipt.ts';
import type { Receipt, ReceiptFields, ReceiptPatch } from './receipt.ts';

/** The evidence of a foreign amount is stored under the name of its amount in pesos. */
function listPatchedFields(receipt: ReceiptFields, patch: ReceiptPatch): string[] {
  const previousAmounts = receipt.foreignAmounts ?? receipt;
  const nextAmounts = patch.foreignAmounts ?? previousAmounts;
  const changedAmounts = INVOICE_AMOUNT_FIELDS.filter(
    (name) => nextAmounts[name] !== previousAmounts[name],
  );
  // An amount that only moves out of `foreignAmounts` is still the one that was read.
  const movedAmounts: string[] = INVOICE_AMOUNT_FIELDS.filter(
    (name) => patch.foreignAmounts === null && patch[name] === receipt.foreignAmounts?.[name],
  );
  return [...Object.keys(patch), ...changedAmounts].filter((name) => !movedAmounts.includes(name));
}

/**
 * A patched field loses its evidence. The app and the server both derive that from the patch, so
 * that `fieldEvidence` is not sent and two devices' edits to different fields do not conflict.
 */
export function applyReceiptPatch(receipt: ReceiptFields, patch: ReceiptPatch): Receipt {
  const patchedFields = listPatchedFields(receipt, patch);
  const fieldEvidence = Object.fromEntries(
    Object.entries(receipt.fieldEvidence).filter(([name]) => !patchedFields.includes(name)),
  );
  return buildReceipt({ ...receipt, fieldEvidence, ...patch });
}
