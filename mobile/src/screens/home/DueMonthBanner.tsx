import { addMonths, getPeriod } from '@cuadre/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useDeadlineText } from '../../hooks/use-deadline-text.ts';
import { useMonthOverview } from '../../hooks/use-month-overview.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import { setActivePeriod, useAppDispatch } from '../../store/index.ts';

/** Until the 15th, the forms that are due are last month's, which the current month would hide. */
export function DueMonthBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const month = useActiveMonth();
  const duePeriod = addMonths(getPeriod(month.today), -1);
  const period = usePeriodFormatters().formatPeriod(duePeriod);
  const deadlineText = useDeadlineText(duePeriod);
  const openDueMonth = useAction(() => dispatch(setActivePeriod(duePeriod)));

  const { forms, deadline } = useMonthOverview(duePeriod);
  const hasUnfiledForm = Object.values(forms).some(
    ({ state }) => state !== 'empty' && state !== 'filed',
  );

  if (month.period <= duePeriod || deadline.daysLeft < 0 || !hasUnfiledForm) return null;
  return (
    <Banner
      tone="info"
      icon={CalendarClock}
      title={t('home.dueMonthTitle', { period })}
      message={deadlineText}
      action={{ label: t('home.dueMonthAction', { period }), onPress: openDueMonth.run }}
    />
  );
}
