import { CONSUMER_ROW_THRESHOLD } from '../../regime/thresholds.ts';
import { compareMoney } from '../../values/money.ts';
import { getTotalAmount } from '../amounts.ts';
import { isConsumerPurchase, isNote, isSmallConsumerSale } from '../classification.ts';
import { createError, createWarning } from '../describe-issue.ts';
import { findModifiedReceipt } from '../validation-context.ts';
import { getNetAmountField } from './amounts.ts';
import type { Rule } from './rule.ts';

export const checkConsumerPurchase: Rule = (receipt) => {
  if (!isConsumerPurchase(receipt)) return null;
  return receipt.isConsumer
    ? createWarning('consumerPurchase', 'ncf')
    : createWarning('consumerPurchaseNote', 'modifiedNcf');
};

/** A note is left out of the 606 and Annex A only when it names the consumer invoice itself. */
export const checkNoteOnConsumerNote: Rule = (receipt, context) => {
  const modified = findModifiedReceipt(receipt, context);
  return modified?.modifiedNcf && isNote(modified) && isConsumerPurchase(modified)
    ? createError('modifiedNcfIsConsumerNote', 'modifiedNcf', { ncf: modified.modifiedNcf })
    : null;
};

export const checkConsumerSale: Rule = (receipt) =>
  isSmallConsumerSale(receipt) ? createWarning('consumerSale', 'ncf') : null;

/** DGII has not confirmed whether the threshold is measured before or after taxes. */
export const checkConsumerThreshold: Rule = (receipt) =>
  isSmallConsumerSale(receipt) && compareMoney(getTotalAmount(receipt), CONSUMER_ROW_THRESHOLD) >= 0
    ? createWarning('consumerSaleNearThreshold', getNetAmountField(receipt))
    : null;
