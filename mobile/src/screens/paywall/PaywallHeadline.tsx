import { addMonths, formatDay, getFirstDay, getPeriod, PLANS } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavyCard, Text } from '../../components/ui/index.ts';
import { selectToday, useAppSelector } from '../../store/index.ts';

export type PaywallTopic = 'quota' | 'clients' | 'plans';

export function PaywallHeadline({ topic }: { topic: PaywallTopic }): ReactNode {
  const { t } = useTranslation();
  const nextPeriod = addMonths(getPeriod(useAppSelector(selectToday)), 1);
  const values = { ...PLANS.accountant, date: formatDay(getFirstDay(nextPeriod)) };
  return (
    <NavyCard>
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading" tone="inverse">
          {t(`paywall.headline.${topic}.title`, values)}
        </Text>
        <Text variant="small" tone="inverse-muted">
          {t(`paywall.headline.${topic}.message`, values)}
        </Text>
      </View>
    </NavyCard>
  );
}
