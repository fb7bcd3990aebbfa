import { LIMITS } from '../../limits.ts';
import type { ReceiptPatch } from '../../receipts/receipt.ts';
import { getNcfKind } from '../../regime/ncf-types.ts';
import { formatTaxId } from '../../values/tax-id.ts';
import { normalizeWords } from '../cells/cell.ts';
import { ID_TYPE, parseIdType } from '../cells/codes.ts';
import { detectLostZeros, padCedula, removeNumberFormat } from '../cells/tax-ids.ts';
import type { RowContext } from './read-values.ts';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+?\d+$/i;
/** Cash registers write "000000000" or "Consumidor final" for an unidentified buyer. */
const NO_TAX_ID = /^[^1-9]*$/;
const COMPANY_SUFFIX = /\b(s ?r ?l|s ?a ?s?|e ?i ?r ?l|c por a|inc|ltd)$/;

function restoreLeadingZeros(
  text: string,
  idType: string | undefined,
  context: RowContext,
): string {
  const { reader, conventions, ncf } = context;
  const cedula = padCedula(text);
  if (cedula === null || idType === ID_TYPE.rnc) return text;
  if (idType === ID_TYPE.cedula) return cedula;

  const lostZeros = detectLostZeros(text);
  if (lostZeros === 'none') return text;
  if (COMPANY_SUFFIX.test(normalizeWords(reader.getCell('name')))) return text;

  const params = { value: text, cedula: formatTaxId(cedula) };
  if (lostZeros === 'certain' || getNcfKind(ncf) === 'informalPurchase') {
    reader.remarks.push({ code: 'zerosRestored', params });
    return cedula;
  }
  if (conventions.hasLostZeros) reader.remarks.push({ code: 'zerosPossiblyLost', params });
  return text;
}

export function readCounterparty(context: RowContext): ReceiptPatch {
  const { reader } = context;
  const counterpartyName = reader.getText('name', LIMITS.nameLength) || undefined;
  const text = removeNumberFormat(reader.getText('taxId'));
  if (NO_TAX_ID.test(text)) return { counterpartyName };
  if (SCIENTIFIC_NOTATION.test(text)) reader.reportProblem('truncatedTaxId', 'taxId');

  const idType = reader.parseText('taxIdType', parseIdType);
  const isPassport = idType === ID_TYPE.passport;
  const counterpartyTaxId = isPassport ? text : restoreLeadingZeros(text, idType, context);
  return { counterpartyName, counterpartyTaxId, isPassport };
}
