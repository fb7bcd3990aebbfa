import { isWellFormedNcf, normalizeNcf } from '../../values/ncf.ts';
import { hasAmount } from '../cells/amounts.ts';
import { normalizeWords } from '../cells/cell.ts';
import type { ColumnId } from '../columns/headings.ts';
import { AMOUNT_COLUMNS } from '../columns/required-columns.ts';
import type { RowReader } from './row-reader.ts';

const TOTAL_LABEL = /^(gran |grand |sub ?)?(total|totales|totals|suma|sumas)\b/;

/**
 * "empty" is a template's unused row, with only a line number and zeros. "other" is a total, a
 * repeated header or a footnote.
 */
export function getRowKind(reader: RowReader): 'invoice' | 'empty' | 'other' {
  const { cells } = reader.row;
  if (cells.some((cell) => isWellFormedNcf(normalizeNcf(String(cell))))) return 'invoice';

  const hasDigits = (columnId: ColumnId): boolean => /[1-9]/.test(reader.getText(columnId));
  const identifierCount = (['ncf', 'issueDate', 'taxId'] as const).filter(hasDigits).length;
  if (identifierCount > 1) return 'invoice';
  if (cells.some((cell) => TOTAL_LABEL.test(normalizeWords(cell)))) return 'other';

  if (AMOUNT_COLUMNS.some((columnId) => hasAmount(reader.getCell(columnId)))) {
    return identifierCount > 0 || reader.getCell('name') !== '' ? 'invoice' : 'other';
  }
  const hasText = cells.some((cell) => /[a-z]{3}/i.test(String(cell)));
  return hasText || identifierCount > 0 ? 'other' : 'empty';
}

export function isVoided(reader: RowReader): boolean {
  const status = normalizeWords(reader.getCell('status'));
  if (/^cancelad/.test(status)) return reader.askQuestion('canceledStatus', 'status') === 'voided';
  return (
    /^(anulad|nul[oa]\b|void|cancel)/.test(status) || /^anulad[oa]$/i.test(reader.getText('name'))
  );
}
