import { formatMoney, type FormOverview, type Money, type ReceiptForm } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavyCard, Text } from '../../components/ui/index.ts';

function Total({ label, amount }: { label: string; amount: Money }): ReactNode {
  return (
    <View className="grow gap-1">
      <Text variant="overline" tone="inverse-muted">
        {label}
      </Text>
      <Text variant="subheading" tone="inverse">
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

export function ListTotals({
  form,
  overview,
}: {
  form: ReceiptForm;
  overview: FormOverview;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <NavyCard className="flex-row flex-wrap">
      <Total label={t('formList.amount')} amount={overview.amount} />
      {form !== '609' && <Total label={t('home.formItbis')} amount={overview.itbis} />}
    </NavyCard>
  );
}
