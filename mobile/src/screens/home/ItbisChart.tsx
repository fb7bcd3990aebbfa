import {
  addMonths,
  compareMoney,
  estimateItbis,
  formatMoney,
  sumMoney,
  ZERO,
  type Money,
  type Period,
} from '@cuadre/core';
import { clsx } from 'clsx';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Banner, Card, Text } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';

const MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];
const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
const SERIES = [
  { name: 'charged', colorClass: 'bg-chart-charged' },
  { name: 'deductible', colorClass: 'bg-chart-deductible' },
] as const;

export function ItbisChart(): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod, formatShortMonth } = usePeriodFormatters();
  const month = useActiveMonth();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>(month.period);
  const estimates = useMemo(
    () =>
      estimateItbis({
        ...month,
        periods: MONTH_OFFSETS.map((offset) => addMonths(month.period, offset)),
      }),
    [month],
  );

  const maxAmount = Math.max(
    ...estimates.flatMap((estimate) => SERIES.map(({ name }) => Number(estimate[name]))),
  );
  const lostItbis = sumMoney(estimates.map((estimate) => estimate.lostToConsumerInvoices));
  const hasLostItbis = compareMoney(lostItbis, ZERO) > 0;
  if (maxAmount <= 0 && !hasLostItbis) return null;

  const selectedEstimate = estimates.find(({ period }) => period === selectedPeriod);
  const getBarHeight = (amount: Money): number =>
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * Number(amount)) / Math.max(maxAmount, 1));

  return (
    <Card title={t('home.chart.title')}>
      <View role="radiogroup" aria-label={t('home.chart.title')} className="flex-row">
        {estimates.map((estimate) => (
          <Pressable
            key={estimate.period}
            role="radio"
            aria-checked={estimate === selectedEstimate}
            aria-label={t('home.chart.month', {
              period: formatPeriod(estimate.period),
              charged: formatMoney(estimate.charged),
              deductible: formatMoney(estimate.deductible),
            })}
            onPress={() => setSelectedPeriod(estimate.period)}
            className={clsx(
              'flex-1 items-center gap-2 rounded-control py-2 hover:bg-subtle active:bg-subtle',
              estimate === selectedEstimate && 'bg-subtle',
            )}
          >
            <View className="flex-row items-end gap-1" style={{ height: MAX_BAR_HEIGHT }}>
              {SERIES.map(({ name, colorClass }) => (
                <View
                  key={name}
                  className={clsx('w-3.5 rounded-t', colorClass)}
                  style={{ height: getBarHeight(estimate[name]) }}
                />
              ))}
            </View>
            <Text variant={estimate === selectedEstimate ? 'tag' : 'caption'} tone="secondary">
              {formatShortMonth(estimate.period)}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="gap-1">
        {SERIES.map(({ name, colorClass }) => (
          <View key={name} className="flex-row items-center gap-2">
            <View className={clsx('h-3 w-3 rounded', colorClass)} />
            <Text variant="small" tone="secondary" className="flex-1">
              {t(`home.chart.${name}`)}
            </Text>
            <Text variant="label" isNumeric>
              {formatMoney(selectedEstimate?.[name] ?? ZERO)}
            </Text>
          </View>
        ))}
      </View>
      {hasLostItbis && (
        <Banner
          tone="warning"
          title={t('home.chart.lostTitle', { amount: formatMoney(lostItbis) })}
          message={t('home.chart.lostMessage')}
        />
      )}
    </Card>
  );
}
