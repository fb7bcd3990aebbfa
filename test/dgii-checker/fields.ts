// The checker imports nothing from the product, so that a fault in one cannot hide in the other.

/** A row's fields by DGII's field number, which starts at 1. */
export type Row = (fieldNumber: number) => string;

/** Pairs of a failed condition and its description. */
export type Findings = [hasFailed: boolean, description: string][];

export interface Format {
  maxRowCount: number;
  fields: ((value: string) => boolean)[];
  /** Runs only on a row whose fields are well formed. */
  checkRow(row: Row, header: { taxId: string; period: string }): Findings;
  /** Two rows with one key are duplicates. */
  getRowKey(row: Row): string;
}

export const matchesPattern = (pattern: RegExp) => (value: string) => pattern.test(value);

export const allowEmpty = (isValid: (value: string) => boolean) => (value: string) =>
  value === '' || isValid(value);

export const isCodeUpTo = (lastCode: number) => (value: string) =>
  /^\d{1,2}$/.test(value) && Number(value) >= 1 && Number(value) <= lastCode;

export const isTaxId = matchesPattern(/^(\d{9}|\d{11})$/);
export const isAmount = matchesPattern(/^\d{1,9}\.\d{2}$/);
export const isOptionalAmount = allowEmpty(isAmount);
export const isNcf = matchesPattern(/^(B(0[1-4]|1[1-7])\d{8}|E(3[1-4]|41|4[3-7])\d{10})$/);
export const isNoteNcf = matchesPattern(/^(B0|E3)[34]/);
export const isCreditNoteNcf = matchesPattern(/^(B0|E3)4/);
export const isConsumerNcf = matchesPattern(/^(B0|E3)2/);

export function isDate(value: string) {
  const isoDate = value.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  return isoDate !== value && new Date(isoDate).toJSON()?.startsWith(isoDate) === true;
}

export const getMonth = (date: string) => date.slice(0, 6);

export const parseCents = (amount: string) => Number(amount.replace('.', ''));

export const sumCents = (row: Row, ...fieldNumbers: number[]) =>
  fieldNumbers.reduce((sum, fieldNumber) => sum + parseCents(row(fieldNumber)), 0);
