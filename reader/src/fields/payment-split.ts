import {
  PAYMENT_METHOD,
  sumMoney,
  ZERO_PAYMENT_SPLIT,
  type Money,
  type PaymentSplit,
} from '@cuadre/core';
import type { Findings } from './finding.ts';

export interface Payment {
  means: keyof PaymentSplit | 'creditNote';
  amount: Money;
}

export type PaymentFindings = Pick<Findings, 'paymentMethod' | 'paymentSplit'>;

function splitByColumn(payments: Payment[]): PaymentSplit {
  const split = { ...ZERO_PAYMENT_SPLIT };
  for (const { means, amount } of payments) {
    const column = means === 'creditNote' ? 'other' : means;
    split[column] = sumMoney([split[column], amount]);
  }
  return split;
}

export function describePayments(payments: Payment[], confidence: number): PaymentFindings {
  const [means, ...otherMeans] = new Set(payments.map((payment) => payment.means));
  if (otherMeans.length > 0) {
    return {
      paymentMethod: { value: PAYMENT_METHOD.mixed, confidence },
      paymentSplit: { value: splitByColumn(payments), confidence },
    };
  }
  // The 606 has no code for these two, so the user chooses.
  if (means === undefined || means === 'giftVoucher' || means === 'other') return {};
  return { paymentMethod: { value: PAYMENT_METHOD[means], confidence } };
}
