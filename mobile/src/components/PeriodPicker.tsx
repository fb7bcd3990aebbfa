import { addMonths, type Period } from '@cuadre/core';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAction } from '../hooks/use-action.ts';
import { useIsSelectablePeriod } from '../hooks/use-is-selectable-period.ts';
import { usePeriodFormatters } from '../i18n/hooks.ts';
import {
  selectActivePeriod,
  setActivePeriod,
  useAppDispatch,
  useAppSelector,
} from '../store/index.ts';
import { PeriodSheet } from './PeriodSheet.tsx';
import { Icon, IconButton, Text } from './ui/index.ts';

/** Changes the month that every screen works on. */
export function PeriodPicker(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const period = useAppSelector(selectActivePeriod);
  const periodName = usePeriodFormatters().formatPeriod(period);
  const isSelectable = useIsSelectablePeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changePeriod = useAction((newPeriod: Period) => dispatch(setActivePeriod(newPeriod))).run;
  const previousPeriod = addMonths(period, -1);
  const nextPeriod = addMonths(period, 1);

  return (
    <View className="flex-row items-center rounded-row border border-hairline bg-card p-0.5">
      <IconButton
        icon={ChevronLeft}
        label={t('period.previousMonth')}
        isDisabled={!isSelectable(previousPeriod)}
        onPress={() => changePeriod(previousPeriod)}
      />
      <Pressable
        role="button"
        aria-label={`${t('period.label')}: ${periodName}`}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-control hover:bg-subtle active:bg-subtle"
      >
        <Icon icon={Calendar} tone="link" size={18} />
        <Text variant="strong" className="shrink">
          {periodName}
        </Text>
      </Pressable>
      <IconButton
        icon={ChevronRight}
        label={t('period.nextMonth')}
        isDisabled={!isSelectable(nextPeriod)}
        onPress={() => changePeriod(nextPeriod)}
      />
      {isSheetOpen && (
        <PeriodSheet value={period} onSelect={changePeriod} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
