import * as z from 'zod';

/** A company's RNC has 9 digits; a person's cédula has 11. */
export const taxIdTypeSchema = z.enum(['rnc', 'cedula']);
export type TaxIdType = z.infer<typeof taxIdTypeSchema>;

export const taxIdSchema = z.string().regex(/^(\d{9}|\d{11})$/, 'Expected 9 or 11 digits');

const RNC_WEIGHTS = [7, 9, 8, 6, 5, 4, 3, 2];

/** Removes separators only, so that any other stray character still fails validation. */
export function normalizeTaxId(text: string): string {
  return text.replace(/[\s.\-\u2010-\u2015]/g, '');
}

export function getTaxIdType(taxId: string): TaxIdType | null {
  if (/^\d{9}$/.test(taxId)) return 'rnc';
  if (/^\d{11}$/.test(taxId)) return 'cedula';
  return null;
}

function hasValidRncCheckDigit(rnc: string): boolean {
  const weightedSum = RNC_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(rnc[index]),
    0,
  );
  const remainder = weightedSum % 11;
  const checkDigit = remainder < 2 ? 2 - remainder : 11 - remainder;
  return Number(rnc[8]) === checkDigit;
}

function hasValidLuhnCheckDigit(cedula: string): boolean {
  const luhnSum = [...cedula].reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return luhnSum % 10 === 0;
}

/** A few registered numbers fail this check, so a failure is never more than a warning. */
export function hasValidCheckDigit(taxId: string): boolean {
  const type = getTaxIdType(taxId);
  if (type === null) return false;
  return type === 'rnc' ? hasValidRncCheckDigit(taxId) : hasValidLuhnCheckDigit(taxId);
}

/** Formats an RNC as "1-31-24675-7" and a cédula as "001-0000000-1". Other text is unchanged. */
export function formatTaxId(taxId: string): string {
  return taxId
    .replace(/^(\d)(\d{2})(\d{5})(\d)$/, '$1-$2-$3-$4')
    .replace(/^(\d{3})(\d{7})(\d)$/, '$1-$2-$3');
}
