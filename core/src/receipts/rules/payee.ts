import { findCountry } from '../../regime/countries.ts';
import { MAX_FIELD_LENGTH } from '../../regime/thresholds.ts';
import { foldToFileText, keepAlphanumeric } from '../../values/text.ts';
import { createError } from '../describe-issue.ts';
import type { Issue } from '../issue.ts';
import type { InvoiceField } from '../receipt.ts';
import type { Rule } from './rule.ts';

// Each text is checked as the 609 will carry it.

function checkLength(text: string, field: InvoiceField, maxLength: number): Issue | null {
  return text.length > maxLength
    ? createError('textTooLong', field, { maxLength: String(maxLength) })
    : null;
}

export const checkPayeeName: Rule = ({ counterpartyName }) =>
  keepAlphanumeric(foldToFileText(counterpartyName ?? '')) === ''
    ? createError('payeeNameMissing', 'counterpartyName')
    : null;

export const checkPayeeId: Rule = ({ counterpartyTaxId }) => {
  const payeeId = foldToFileText(counterpartyTaxId ?? '');
  if (payeeId === '') return createError('payeeIdMissing', 'counterpartyTaxId');
  return checkLength(payeeId, 'counterpartyTaxId', MAX_FIELD_LENGTH.payeeId);
};

export const checkCountry: Rule = ({ country }) => {
  if (country === null) return createError('countryMissing', 'country');
  return findCountry(country) ? null : createError('countryNotListed', 'country');
};

export const checkServiceDetail: Rule = ({ serviceDetail }) =>
  serviceDetail === null ? createError('serviceDetailMissing', 'serviceDetail') : null;

/** A B17 or E47 stands for a missing invoice number. */
export const checkDocumentNumber: Rule = ({ documentNumber, ncf }) => {
  const reportedNumber = keepAlphanumeric(documentNumber ?? ncf ?? '');
  if (reportedNumber === '') return createError('documentNumberMissing', 'documentNumber');
  return checkLength(reportedNumber, 'documentNumber', MAX_FIELD_LENGTH.documentNumber);
};
