import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from '../../components/ui/index.ts';
import { selectBatchProgress, selectIsServerReachable, useAppSelector } from '../../store/index.ts';

/** Renders only while captures of this device wait to be read. */
export function BatchProgressBar(): ReactNode {
  const { t } = useTranslation();
  const { totalCount, finishedCount, waitingForQuotaCount } = useAppSelector(selectBatchProgress);
  const isServerReachable = useAppSelector(selectIsServerReachable);
  if (finishedCount + waitingForQuotaCount === totalCount) return null;

  const label = isServerReachable ? t('queue.reading') : t('queue.waitingForConnection');
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="label" tone="secondary" className="flex-1">
          {label}
        </Text>
        <Text variant="small" tone="muted" isNumeric>
          {t('review.position', { number: finishedCount, total: totalCount })}
        </Text>
      </View>
      <ProgressBar label={label} value={finishedCount} max={totalCount} />
    </View>
  );
}
