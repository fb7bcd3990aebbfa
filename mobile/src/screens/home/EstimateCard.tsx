import {
  compareMoney,
  formatMoney,
  negateMoney,
  ZERO,
  type MonthOverview,
  type Period,
} from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeadlineChip, isMonthFiled } from '../../components/DeadlineChip.tsx';
import { NavyCard, NavyValueRow, Text } from '../../components/ui/index.ts';

/** A longer figure would wrap on a small phone. */
const MAX_DISPLAY_LENGTH = 14;

export function EstimateCard({
  overview,
  period,
}: {
  overview: MonthOverview;
  period: Period;
}): ReactNode {
  const { t } = useTranslation();
  const { balance, charged, deductible, withheldByCustomers } = overview.estimate;
  const isCredit = compareMoney(balance, ZERO) < 0;
  const figure = formatMoney(isCredit ? negateMoney(balance) : balance);

  return (
    <NavyCard>
      <View className="gap-1">
        <Text variant="overline" tone="inverse-muted">
          {isCredit ? t('home.estimate.credit') : t('home.estimate.due')}
        </Text>
        <Text variant={figure.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'} tone="inverse">
          {figure}
        </Text>
      </View>
      <View className="gap-1">
        <NavyValueRow label={t('home.estimate.charged')} value={formatMoney(charged)} />
        <NavyValueRow
          label={t('home.estimate.deductible')}
          value={formatMoney(negateMoney(deductible))}
        />
        {withheldByCustomers !== ZERO && (
          <NavyValueRow
            label={t('home.estimate.withheld')}
            value={formatMoney(negateMoney(withheldByCustomers))}
          />
        )}
      </View>
      <View className="flex-row">
        <DeadlineChip period={period} isFiled={isMonthFiled(overview)} />
      </View>
    </NavyCard>
  );
}
