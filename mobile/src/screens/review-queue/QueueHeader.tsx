import type { ValidatedReceipt } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SuggestionRow } from '../../components/SuggestionRow.tsx';
import { FilterChips, type Action } from '../../components/ui/index.ts';
import { selectBatchProgress, selectBusinesses, useAppSelector } from '../../store/index.ts';
import { QuotaBanner } from '../capture/QuotaBanner.tsx';
import { BatchProgressBar } from './BatchProgressBar.tsx';

const ALL_BUSINESSES = 'all';

interface BusinessFilterProps {
  allDrafts: readonly ValidatedReceipt[];
  /** Undefined selects every business. */
  businessId: string | undefined;
  onFilter: (businessId: string | undefined) => void;
}

function BusinessFilter({ allDrafts, businessId, onFilter }: BusinessFilterProps): ReactNode {
  const { t } = useTranslation();
  const chips = useAppSelector(selectBusinesses)
    .map(({ id, name }) => ({
      value: id,
      label: name,
      count: allDrafts.filter((draft) => draft.businessId === id).length,
    }))
    .filter(({ count }) => count > 0);
  if (chips.length < 2) return null;
  return (
    <FilterChips
      label={t('review.business')}
      chips={[
        { value: ALL_BUSINESSES, label: t('queue.allBusinesses'), count: allDrafts.length },
        ...chips,
      ]}
      value={businessId ?? ALL_BUSINESSES}
      onChange={(value) => onFilter(value === ALL_BUSINESSES ? undefined : value)}
    />
  );
}

export function QueueHeader({
  periodMove,
  ...filterProps
}: BusinessFilterProps & { periodMove: Required<Action> | null }): ReactNode {
  const { t } = useTranslation();
  const { waitingForQuotaCount } = useAppSelector(selectBatchProgress);
  return (
    <View className="gap-3 pt-1">
      <BusinessFilter {...filterProps} />
      <BatchProgressBar />
      {waitingForQuotaCount > 0 && (
        <QuotaBanner message={t('queue.waitingForQuota', { count: waitingForQuotaCount })} />
      )}
      {periodMove && <SuggestionRow {...periodMove} reason={t('queue.moveToPeriodReason')} />}
    </View>
  );
}
