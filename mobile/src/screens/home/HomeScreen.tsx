import { receiptFormSchema } from '@cuadre/core';
import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeriodPicker } from '../../components/PeriodPicker.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Button, Card, EmptyState, SectionTitle } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useMonthOverview } from '../../hooks/use-month-overview.ts';
import { useOpenCapture } from '../../hooks/use-open-capture.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { ReviewQueueCard } from '../review-queue/ReviewQueueCard.tsx';
import { DueMonthBanner } from './DueMonthBanner.tsx';
import { EstimateCard } from './EstimateCard.tsx';
import { FormCard } from './FormCard.tsx';
import { HomeHeader } from './HomeHeader.tsx';
import { ItbisChart } from './ItbisChart.tsx';
import { QuickActions } from './QuickActions.tsx';
import { QuotaMeter } from './QuotaMeter.tsx';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const month = useActiveMonth();
  const openCapture = useOpenCapture();
  const refreshControl = useRefreshControl();
  const overview = useMonthOverview(month.period);
  const { forms, consumerSummary } = overview;
  const isEmpty =
    consumerSummary === null && receiptFormSchema.options.every((form) => forms[form].count === 0);
  const columnClasses = clsx('gap-4', isWide && 'flex-1');

  return (
    <Screen
      title={t('home.title')}
      header={<HomeHeader />}
      width="wide"
      refreshControl={refreshControl}
      footer={
        <Button
          icon={Camera}
          label={t('home.capture')}
          className={clsx(isWide && 'w-80 self-end')}
          onPress={openCapture}
        />
      }
    >
      <View className={isWide ? 'flex-row items-start gap-6' : 'gap-4'}>
        <View className={columnClasses}>
          <PeriodPicker />
          {!isWide && <DueMonthBanner />}
          <ReviewQueueCard />
          {isEmpty ? (
            <Card>
              <EmptyState
                icon={ReceiptText}
                title={t('home.emptyTitle')}
                message={t('home.emptyMessage')}
              />
            </Card>
          ) : (
            <EstimateCard overview={overview} period={month.period} />
          )}
          {!isWide && <QuotaMeter businessId={month.business.id} />}
          <View className="gap-2">
            <SectionTitle>{t('home.forms')}</SectionTitle>
            {receiptFormSchema.options.map((form) => (
              <FormCard key={form} form={form} overview={forms[form]} />
            ))}
          </View>
        </View>
        <View className={columnClasses}>
          {isWide && <DueMonthBanner />}
          {isWide && <QuotaMeter businessId={month.business.id} />}
          <QuickActions />
          <ItbisChart key={month.period} />
        </View>
      </View>
    </Screen>
  );
}
