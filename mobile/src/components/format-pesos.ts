import { formatMoney, needsExchangeRate, type Money, type Receipt } from '@cuadre/core';

/** Without its exchange rate, a receipt's pesos are unknown rather than zero. */
export function formatPesos(amount: Money, receipt: Receipt): string {
  return needsExchangeRate(receipt) && receipt.exchangeRate === null ? '—' : formatMoney(amount);
}
