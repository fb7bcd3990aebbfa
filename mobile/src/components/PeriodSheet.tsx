import { addMonths, type Period } from '@cuadre/core';
import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { usePeriodFormatters } from '../i18n/hooks.ts';
import { IconButton, Sheet, Text } from './ui/index.ts';
import { useIsSelectablePeriod } from '../hooks/use-is-selectable-period.ts';

interface PeriodSheetProps {
  value: Period;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ value, onSelect, onClose }: PeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod, formatShortMonth } = usePeriodFormatters();
  const isSelectable = useIsSelectablePeriod();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const periods = Array.from({ length: 12 }, (_, index) => addMonths(`${year}01`, index));

  return (
    <Sheet title={t('period.choose')} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t('period.previousYear')}
          isDisabled={!isSelectable(`${year - 1}12`)}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="subheading" isNumeric>
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('period.nextYear')}
          isDisabled={!isSelectable(`${year + 1}01`)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('period.choose')} className="flex-row flex-wrap gap-2">
        {periods.map((period) => (
          <Pressable
            key={period}
            role="radio"
            aria-label={formatPeriod(period)}
            aria-checked={period === value}
            disabled={!isSelectable(period)}
            onPress={() => {
              onClose();
              onSelect(period);
            }}
            className={clsx(
              'min-h-12 grow basis-[30%] items-center justify-center rounded-control active:opacity-70',
              period === value ? 'bg-brand' : 'bg-subtle',
              !isSelectable(period) && 'opacity-40',
            )}
          >
            <Text variant="strong" tone={period === value ? 'inverse' : 'primary'}>
              {formatShortMonth(period)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
