import { addMonths, getMonthOverview, getPeriod, type Period } from '@cuadre/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveMonth, type ActiveMonth } from '../../hooks/use-active-month.ts';
import { useDeadlineText } from '../../hooks/use-deadline-text.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import { setActivePeriod, useAppDispatch } from '../../store/index.ts';

function getDuePeriod({ today }: ActiveMonth): Period {
  return addMonths(getPeriod(today), -1);
}

function hasUnfiledDueMonth(month: ActiveMonth): boolean {
  const duePeriod = getDuePeriod(month);
  if (month.period <= duePeriod) return false;
  const { forms, deadline } = getMonthOverview({ ...month, period: duePeriod });
  const states = Object.values(forms).map(({ state }) => state);
  return deadline.daysLeft >= 0 && states.some((state) => state !== 'empty' && state !== 'filed');
}

/** Until the 15th, the forms that are due are last month's, which the current month would hide. */
export function DueMonthBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const month = useActiveMonth();
  const duePeriod = getDuePeriod(month);
  const period = usePeriodFormatters().formatPeriod(duePeriod);
  const deadlineText = useDeadlineText(duePeriod);
  const openDueMonth = useAction(() => dispatch(setActivePeriod(duePeriod)));

  const isOverlooked = useMemo(() => hasUnfiledDueMonth(month), [month]);

  if (!isOverlooked) return null;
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
