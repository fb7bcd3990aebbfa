import {
  compareMoney,
  formatMoney,
  negateMoney,
  ZERO,
  type ItbisEstimate,
  type Period,
} from '@cuadre/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, NavyCard, NavyValueRow, Text } from '../../components/ui/index.ts';
import { useDeadlineText } from '../../hooks/use-deadline-text.ts';

/** A longer figure would wrap on a small phone. */
const MAX_DISPLAY_LENGTH = 14;

export function EstimateCard({
  estimate,
  period,
}: {
  estimate: ItbisEstimate;
  period: Period;
}): ReactNode {
  const { t } = useTranslation();
  const deadlineText = useDeadlineText(period);
  const { balance, charged, deductible, withheldByCustomers } = estimate;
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
      <View className="max-w-full flex-row items-center gap-2 self-start rounded-full bg-navy-raised px-3 py-1.5">
        <Icon icon={CalendarClock} tone="inverse" size={16} />
        <Text variant="tag" tone="inverse" className="shrink">
          {deadlineText}
        </Text>
      </View>
    </NavyCard>
  );
}
