import {
  formatMoney,
  getStatedAmounts,
  getStatedCurrency,
  getTotalAmount,
  needsExchangeRate,
  ZERO,
} from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPesos } from '../../../components/format-pesos.ts';
import { ValueRow } from '../../../components/ui/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';

export const OTHER_CHARGE_FIELDS = ['isc', 'otherTaxes', 'tip'] as const;
export const WITHHELD_FIELDS = ['itbisWithheld', 'isrWithheld'] as const;

/** The total in pesos, with the amounts that are edited under "Más detalles". */
export function TotalRows(): ReactNode {
  const { t } = useTranslation();
  const { receipt } = useReceiptEditor();
  const amounts = getStatedAmounts(receipt);
  return (
    <View className="gap-2 rounded-control bg-subtle p-3">
      {OTHER_CHARGE_FIELDS.filter((field) => amounts[field] !== ZERO).map((field) => (
        <ValueRow
          key={field}
          label={t(`review.fields.${field}`)}
          value={formatMoney(amounts[field], getStatedCurrency(receipt))}
        />
      ))}
      <ValueRow
        isTotal
        label={needsExchangeRate(receipt) ? t('review.totalInPesos') : t('review.total')}
        value={formatPesos(getTotalAmount(receipt), receipt)}
      />
      {WITHHELD_FIELDS.filter((field) => receipt[field] !== ZERO).map((field) => (
        <ValueRow
          key={field}
          label={t(`review.fields.${field}`)}
          value={formatMoney(receipt[field])}
        />
      ))}
    </View>
  );
}
