import {
  formatMoney,
  PAYMENT_COLUMN_LABELS,
  PAYMENT_COLUMNS,
  ZERO,
  type ConsumerSummary,
} from '@cuadre/core';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton.tsx';
import { Button, Card, Divider, Text, ValueRow } from '../../components/ui/index.ts';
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

function SummaryFigures({ summary }: { summary: ConsumerSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { invoiceCount, payments } = summary;
  return (
    <View className="gap-1">
      <CopyableRow label={t('consumerTotal.fields.invoiceCount')} value={invoiceCount} />
      {AMOUNT_NAMES.filter((name) => summary[name] !== ZERO).map((name) => (
        <CopyableRow key={name} label={t(`consumerTotal.fields.${name}`)} value={summary[name]} />
      ))}
      <Divider />
      {PAYMENT_COLUMNS.filter((column) => payments[column] !== ZERO).map((column) => (
        <CopyableRow
          key={column}
          label={PAYMENT_COLUMN_LABELS[column][language]}
          value={payments[column]}
        />
      ))}
    </View>
  );
}

export function ConsumerSummaryCard({ summary }: { summary: ConsumerSummary | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card title={t('export.summary.title')}>
      <Text variant="small" tone="secondary">
        {summary ? t('export.summary.message') : t('export.summary.empty')}
      </Text>
      {summary && <SummaryFigures summary={summary} />}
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
