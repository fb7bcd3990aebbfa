import { keepAlphanumeric } from '../values/text.ts';
import type { Receipt } from './receipt.ts';

export type ArchiveExtension = 'jpg' | 'pdf' | 'xml';
type ArchivedFields = Pick<Receipt, 'businessId' | 'period' | 'form' | 'ncf' | 'counterpartyTaxId'>;

// Upper case, because two names that differ only by case collide on some file systems.
function sanitizeNamePart(text: string | null): string {
  return keepAlphanumeric(text ?? '').toUpperCase();
}

/** `copyNumber` starts at 1; a later copy of the same name gets the suffix `_2`, `_3` and so on. */
export function getArchivePath(
  receipt: ArchivedFields,
  extension: ArchiveExtension,
  copyNumber = 1,
): string {
  const { businessId, period, form } = receipt;
  const ncf = sanitizeNamePart(receipt.ncf) || 'SIN-NCF';
  const taxId = sanitizeNamePart(receipt.counterpartyTaxId) || 'SIN-RNC';
  const suffix = copyNumber > 1 ? `_${copyNumber}` : '';
  return `receipts/${businessId}/${period}/${period}_${form}_${ncf}_${taxId}${suffix}.${extension}`;
}
