import { hasValidCheckDigit } from '../../values/tax-id.ts';
import type { Cell } from './cell.ts';

const CEDULA_LENGTH = 11;

/** Undoes a number format on an id: "130,999,996.00" becomes "130999996". */
export function removeNumberFormat(cell: Cell): string {
  const match = /^(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]0{1,2})?$/.exec(String(cell));
  return match?.[1]?.replace(/,/g, '') ?? String(cell);
}

/** Returns the cédula that `text` was if Excel dropped its leading zeros, or null. */
export function padCedula(text: string): string | null {
  return /^[1-9]\d{7,9}$/.test(text) ? text.padStart(CEDULA_LENGTH, '0') : null;
}

/**
 * Cédulas that start with 001 shrink to nine digits, like an RNC, so only the check digits tell
 * the two apart. About one RNC in ten passes both checks. Eight digits are more often an RNC that
 * lacks a digit than one of the rare cédulas that start with 000.
 */
export function detectLostZeros(text: string): 'certain' | 'possible' | 'none' {
  const cedula = padCedula(text);
  if (cedula === null || cedula.startsWith('000') || !hasValidCheckDigit(cedula)) return 'none';
  return hasValidCheckDigit(text) ? 'possible' : 'certain';
}
