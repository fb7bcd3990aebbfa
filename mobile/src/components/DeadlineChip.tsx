import { getDeadline, type MonthOverview, type Period } from '@cuadre/core';
import { clsx } from 'clsx';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeadlineText } from '../hooks/use-deadline-text.ts';
import { selectToday, useAppSelector } from '../store/index.ts';
import { Icon, Text } from './ui/index.ts';

export function isMonthFiled({ forms }: MonthOverview): boolean {
  const usedForms = Object.values(forms).filter(({ state }) => state !== 'empty');
  return usedForms.length > 0 && usedForms.every(({ state }) => state === 'filed');
}

/** The deadline of `period` until it is filed, inside a `NavyCard`. */
export function DeadlineChip({ period, isFiled }: { period: Period; isFiled: boolean }): ReactNode {
  const { t } = useTranslation();
  const deadlineText = useDeadlineText(period);
  const { daysLeft } = getDeadline(period, useAppSelector(selectToday));
  const isUrgent = !isFiled && daysLeft <= 0;
  const tone = isUrgent ? 'warning' : 'inverse';
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-2 rounded-full px-3 py-1.5',
        isUrgent ? 'bg-warning-fill' : 'bg-navy-raised',
      )}
    >
      <Icon icon={isFiled ? BadgeCheck : CalendarClock} tone={tone} size={16} />
      <Text variant="tag" tone={tone} className="shrink">
        {isFiled ? t('deadline.filed') : deadlineText}
      </Text>
    </View>
  );
}
