import { MAX_FIELD_LENGTH } from '../../regime/thresholds.ts';
import { formatTaxId, getTaxIdType, hasValidCheckDigit } from '../../values/tax-id.ts';
import { keepAlphanumeric } from '../../values/text.ts';
import {
  getInvoiceKind,
  isIssuedByBuyer,
  isReportedUnderFiler,
  isSmallConsumerSale,
} from '../classification.ts';
import { createError, createWarning } from '../describe-issue.ts';
import type { Issue } from '../issue.ts';
import type { Receipt } from '../receipt.ts';
import { findModifiedReceipt } from '../validation-context.ts';
import type { Rule } from './rule.ts';

const FIELD = 'counterpartyTaxId';

const checkMissingTaxId: Rule = (receipt, context) => {
  if (getInvoiceKind(receipt) !== 'consumer') return createError('taxIdMissing', FIELD);
  if (receipt.form === '606') return null;
  // When a note's invoice is not recorded, the note's own amount stands for the invoice's.
  const invoice = findModifiedReceipt(receipt, context) ?? { ...receipt, isConsumer: true };
  return isSmallConsumerSale(invoice) ? null : createError('buyerRequired', FIELD);
};

function checkPassport(passport: string): Issue | null {
  const { length } = keepAlphanumeric(passport);
  if (length > 0 && length <= MAX_FIELD_LENGTH.passport) return null;
  return createError('passportMalformed', FIELD, { maxLength: String(MAX_FIELD_LENGTH.passport) });
}

function checkDominicanTaxId(taxId: string, receipt: Receipt, filerTaxId: string): Issue | null {
  const type = getTaxIdType(taxId);
  if (type === null) return createError('taxIdMalformed', FIELD);
  if (type !== 'cedula' && getInvoiceKind(receipt) === 'informalPurchase') {
    return createError('cedulaRequired', FIELD);
  }
  if (taxId === filerTaxId) return createWarning('taxIdIsFiler', FIELD);
  return hasValidCheckDigit(taxId) ? null : createWarning('taxIdCheckDigit', FIELD);
}

export const checkCounterpartyTaxId: Rule = (receipt, context) => {
  const taxId = receipt.counterpartyTaxId;
  if (isReportedUnderFiler(receipt)) return null;
  if (taxId === null) return checkMissingTaxId(receipt, context);
  if (receipt.form === '607' && receipt.isPassport) return checkPassport(taxId);
  return checkDominicanTaxId(taxId, receipt, context.business.taxId);
};

export const checkPrintedFiler: Rule = (receipt, { business }) => {
  const { printedFilerTaxId, form } = receipt;
  if (printedFilerTaxId === null || printedFilerTaxId === business.taxId) return null;
  const code = form === '607' || isIssuedByBuyer(receipt) ? 'otherIssuer' : 'otherBuyer';
  return createWarning(code, 'printedFilerTaxId', { taxId: formatTaxId(printedFilerTaxId) });
};
