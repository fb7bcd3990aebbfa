import {
  formatMoney,
  PAYMENT_COLUMN_LABELS,
  PAYMENT_COLUMNS,
  type ConsumerSummary,
} from '@cuadre/core';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton.tsx';
import { TwoColumns } from '../../components/TwoColumns.tsx';
import { Button, Card, Text, ValueRow } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

const AMOUNT_NAMES = ['amount', 'itbis', 'isc', 'otherTaxes', 'tip'] as const;

/** Copies the figure without symbol or separators, as the portal's fields take it. */
function CopyableRow({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <ValueRow
      label={label}
      value={typeof value === 'number' ? String(value) : formatMoney(value)}
      trailing={<CopyButton label={label} value={String(value)} />}
    />
  );
}

export function ConsumerSummaryCard({ summary }: { summary: ConsumerSummary | null }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Card title={t('export.summary.title')}>
      <Text variant="small" tone="secondary">
        {summary ? t('export.summary.message') : t('export.summary.empty')}
      </Text>
      {summary && (
        <TwoColumns
          first={
            <View className="gap-1">
              <CopyableRow
                label={t('consumerTotal.fields.invoiceCount')}
                value={summary.invoiceCount}
              />
              {AMOUNT_NAMES.map((name) => (
                <CopyableRow
                  key={name}
                  label={t(`consumerTotal.fields.${name}`)}
                  value={summary[name]}
                />
              ))}
            </View>
          }
          second={
            <View className="gap-1">
              {PAYMENT_COLUMNS.map((column) => (
                <CopyableRow
                  key={column}
                  label={PAYMENT_COLUMN_LABELS[column][language]}
                  value={summary.payments[column]}
                />
              ))}
            </View>
          }
        />
      )}
      <Button
        variant="secondary"
        isCompact
        icon={Store}
        label={t('export.summary.edit')}
        onPress={() => navigation.navigate('ConsumerTotal')}
      />
    </Card>
  );
}
