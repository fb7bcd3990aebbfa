import { buildReceipt } from './build-receipt.ts';
import type { Receipt, ReceiptFields, ReceiptPatch } from './receipt.ts';

/**
 * A patched field loses its evidence. The app and the server both derive that from the patch, so
 * that `fieldEvidence` is not sent and two devices' edits to different fields do not conflict.
 */
export function applyReceiptPatch(receipt: ReceiptFields, patch: ReceiptPatch): Receipt {
  const fieldEvidence = Object.fromEntries(
    Object.entries(receipt.fieldEvidence).filter(([fieldName]) => !(fieldName in patch)),
  );
  return buildReceipt({ ...receipt, fieldEvidence, ...patch });
}
