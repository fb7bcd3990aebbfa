import { PAYMENT_METHOD } from '../../regime/codes.ts';
import { getNcfKind } from '../../regime/ncf-types.ts';
import { compareMoney, formatMoney, ZERO, type Money } from '../../values/money.ts';
import { getTaxIdType } from '../../values/tax-id.ts';
import { getNetAmount } from '../amounts.ts';
import { isConsumerPurchase } from '../classification.ts';
import { createError, createWarning } from '../describe-issue.ts';
import type { IssueCode } from '../messages/es.ts';
import { isPaidInMonthOfIssue, isPaymentDateReported } from '../payment.ts';
import type { Receipt } from '../receipt.ts';
import { isLateCreditNote, type ValidationContext } from '../validation-context.ts';
import type { Rule } from './rule.ts';

function getReportedItbis(receipt: Receipt, context: ValidationContext): Money {
  return isLateCreditNote(receipt, context) ? ZERO : receipt.itbis;
}

export const checkItbisWithheldLimit: Rule = (receipt, context) => {
  if (receipt.itbisWithheld === ZERO) return null;
  const itbis = getReportedItbis(receipt, context);
  if (compareMoney(receipt.itbisWithheld, itbis) <= 0) return null;
  return createError('itbisWithheldAboveBilled', 'itbisWithheld', { itbis: formatMoney(itbis) });
};

export const checkIsrWithheldLimit: Rule = (receipt) => {
  if (receipt.isrWithheld === ZERO) return null;
  const amount = getNetAmount(receipt);
  if (amount === ZERO || compareMoney(receipt.isrWithheld, amount) <= 0) return null;
  return createError('isrWithheldAboveAmount', 'isrWithheld', { amount: formatMoney(amount) });
};

export const checkIsrWithholdingType: Rule = ({ isrWithheld, isrWithholdingType }) => {
  if (isrWithholdingType === null) {
    return isrWithheld === ZERO ? null : createError('isrTypeMissing', 'isrWithholdingType');
  }
  return isrWithheld === ZERO ? createError('isrAmountMissing', 'isrWithheld') : null;
};

function findWithholdingRequirement(receipt: Receipt): IssueCode | null {
  if (getNcfKind(receipt.ncf) === 'informalPurchase') return 'itbisWithholdingForInformalPurchase';
  if (receipt.amountServices === ZERO || receipt.paymentDate === null) return null;
  if (getTaxIdType(receipt.counterpartyTaxId ?? '') === 'cedula')
    return 'itbisWithholdingForPerson';
  return isPaymentDateReported(receipt) && !isPaidInMonthOfIssue(receipt)
    ? 'itbisWithholdingForEarlierServices'
    : null;
}

/** The portal raises these alerts only on a row with a payment date; otherwise they only warn. */
export const checkRequiredItbisWithholding: Rule = (receipt, context) => {
  const { paymentDate, paymentMethod, itbisWithheld } = receipt;
  const isPaid = paymentDate !== null || paymentMethod !== PAYMENT_METHOD.credit;
  if (!isPaid || itbisWithheld !== ZERO || getReportedItbis(receipt, context) === ZERO) return null;
  const code = isConsumerPurchase(receipt) ? null : findWithholdingRequirement(receipt);
  if (code === null) return null;
  return isPaymentDateReported(receipt)
    ? createError(code, 'itbisWithheld')
    : createWarning(code, 'itbisWithheld');
};

/** All the ITBIS of a type 11 is withheld, but the portal accepts any amount above zero. */
export const checkPartialItbisWithholding: Rule = ({ ncf, itbis, itbisWithheld }) =>
  itbisWithheld !== ZERO &&
  getNcfKind(ncf) === 'informalPurchase' &&
  compareMoney(itbisWithheld, itbis) < 0
    ? createWarning('itbisWithholdingForInformalPurchase', 'itbisWithheld')
    : null;
