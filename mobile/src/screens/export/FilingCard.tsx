import { formatMoney, ZERO, type Filing } from '@cuadre/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, NavyCard, NavyValueRow, Text } from '../../components/ui/index.ts';

const TOTAL_NAMES = ['amount', 'itbis', 'itbisWithheld', 'isrWithheld'] as const;

function getZeroMessageKey({
  form,
  consumerSummary,
}: Filing): 'summaryOnly' | 'optional' | 'required' {
  if (consumerSummary) return 'summaryOnly';
  return form === '609' ? 'optional' : 'required';
}

export function FilingCard({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const { form, totals, isZero } = filing;
  const totalNames = TOTAL_NAMES.filter((name) => totals[name] !== ZERO);
  return (
    <NavyCard>
      <View className="gap-1">
        <Text variant="overline" tone="inverse-muted">{`${form} · ${t(`forms.${form}`)}`}</Text>
        <Text variant="title" tone="inverse" className="pb-1">
          {isZero ? t('export.zero.title') : t('export.recordCount', { count: filing.recordCount })}
        </Text>
        {isZero && (
          <Text variant="small" tone="inverse-muted">
            {t(`export.zero.${getZeroMessageKey(filing)}`)}
          </Text>
        )}
        {totalNames.map((name) => (
          <NavyValueRow
            key={name}
            label={t(`export.totals.${name}`)}
            value={formatMoney(totals[name])}
          />
        ))}
      </View>
      {!isZero && (
        <View className="flex-row items-center gap-2 rounded-control bg-navy-raised px-3 py-2">
          <Icon icon={FileText} tone="inverse" size={16} />
          <Text variant="tag" tone="inverse" className="shrink">
            {filing.fileName}
          </Text>
        </View>
      )}
    </NavyCard>
  );
}
