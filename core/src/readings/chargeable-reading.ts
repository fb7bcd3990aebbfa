import type { Reading } from './reading.ts';

/** A name or a date alone can be read from any page. */
const CHARGEABLE_FIELDS = ['ncf', 'issuerTaxId', 'documentNumber', 'total'] as const;

/** Whether a reading found an invoice, and so counts against the quota. */
export function isChargeableReading(reading: Reading): boolean {
  return CHARGEABLE_FIELDS.some((fieldName) => reading.fields[fieldName] !== undefined);
}
