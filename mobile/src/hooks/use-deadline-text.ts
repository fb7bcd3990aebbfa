import { formatDay, getDeadline, type Period } from '@cuadre/core';
import { useTranslation } from 'react-i18next';
import { selectToday, useAppSelector } from '../store/index.ts';

export function useDeadlineText(period: Period): string {
  const { t } = useTranslation();
  const { dueDate, daysLeft } = getDeadline(period, useAppSelector(selectToday));
  const date = formatDay(dueDate);
  if (daysLeft < 0) return t('deadline.past', { date });
  return daysLeft === 0 ? t('deadline.today') : t('deadline.daysLeft', { count: daysLeft, date });
}
