import { formatDay, getTotalAmount, type ValidatedReceipt } from '@cuadre/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createSearchMatcher } from '../../components/ui/search.ts';
import type { ReceiptFilter } from '../../navigation/routes.ts';

const getSearchText = weakMapMemoize((receipt: ValidatedReceipt): string => {
  const { counterpartyName, counterpartyTaxId, ncf, documentNumber, issueDate } = receipt;
  return [
    counterpartyName,
    counterpartyTaxId,
    ncf,
    documentNumber,
    issueDate && formatDay(issueDate),
    getTotalAmount(receipt),
  ].join(' ');
});

export function searchReceipts(receipts: ValidatedReceipt[], query: string): ValidatedReceipt[] {
  if (query.trim() === '') return receipts;
  const isMatch = createSearchMatcher(query);
  return receipts.filter((receipt) => isMatch(getSearchText(receipt)));
}

export function filterByStatus(
  receipts: ValidatedReceipt[],
  filter: ReceiptFilter,
): ValidatedReceipt[] {
  return filter === 'all' ? receipts : receipts.filter(({ status }) => status === filter);
}
