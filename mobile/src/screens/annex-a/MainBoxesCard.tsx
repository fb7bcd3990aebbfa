import { ANNEX_A_LABELS, formatMoney, type AnnexA, type BoxAmounts } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton.tsx';
import { NavyCard, Text } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';

const COLUMNS = ['goods', 'services'] as const;

function MainBox({ box, amounts }: { box: '50' | '51'; amounts: BoxAmounts }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('annexA.box', { box });
  return (
    <View role="group" aria-label={title} className="-mb-2">
      <View className="gap-1 pb-1">
        <Text role="heading" aria-level={2} variant="overline" tone="inverse-muted">
          {title}
        </Text>
        <Text variant="title" tone="inverse">
          {formatMoney(amounts.total)}
        </Text>
        <Text variant="caption" tone="inverse-muted">
          {ANNEX_A_LABELS[box][language]}
        </Text>
      </View>
      {COLUMNS.map((column) => (
        <View key={column} className="flex-row items-center gap-3">
          <Text variant="small" tone="inverse" className="flex-1">
            {t(`annexA.columns.${column}`)}
          </Text>
          <Text variant="label" tone="inverse" isNumeric>
            {formatMoney(amounts[column])}
          </Text>
          <CopyButton
            tone="inverse"
            label={`${title}, ${t(`annexA.columns.${column}`)}`}
            value={amounts[column]}
          />
        </View>
      ))}
    </View>
  );
}

export function MainBoxesCard({ boxes }: Pick<AnnexA, 'boxes'>): ReactNode {
  return (
    <NavyCard>
      <MainBox box="50" amounts={boxes[50]} />
      <View className="h-px bg-navy-raised" />
      <MainBox box="51" amounts={boxes[51]} />
    </NavyCard>
  );
}
