import { formatMoney, type ConsumerSummary } from '@cuadre/core';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/ui/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

export function ConsumerSalesRow({ summary }: { summary: ConsumerSummary | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const description = summary
    ? `${t('common.receiptCount', { count: summary.invoiceCount })} · ${formatMoney(summary.amount)}`
    : t('formList.consumerTotalHint');

  return (
    <RowGroup>
      <Row
        icon={Store}
        title={t('formList.consumerTotal')}
        description={description}
        onPress={() => navigation.navigate('ConsumerTotal')}
      />
    </RowGroup>
  );
}
