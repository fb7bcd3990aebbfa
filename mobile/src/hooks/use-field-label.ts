import { getStatedAmounts, ZERO, type InvoiceField, type Receipt } from '@cuadre/core';
import { useTranslation } from 'react-i18next';

function isNetAmountSplit(receipt: Receipt): boolean {
  const { amountGoods, amountServices } = getStatedAmounts(receipt);
  return amountGoods !== ZERO && amountServices !== ZERO;
}

/** Returns a function that names a receipt's field as Review labels it. */
export function useFieldLabel(): (field: InvoiceField, receipt: Receipt) => string {
  const { t } = useTranslation();
  return (field, receipt) => {
    const { form, isPassport } = receipt;
    const isNetAmount = field === 'amountGoods' || field === 'amountServices';
    if (isNetAmount && !isNetAmountSplit(receipt)) return t('review.netAmount');
    if (field === 'counterpartyTaxId' && form === '609') return t('review.foreignTaxId');
    if (field === 'counterpartyTaxId' && form === '607' && isPassport) return t('review.passport');
    if (field === 'printedFilerTaxId' && form === '607') return t('review.issuerTaxId');
    return t(`review.fields.${field}`);
  };
}
