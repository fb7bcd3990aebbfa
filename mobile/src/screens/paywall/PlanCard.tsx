import { PLANS, type PlanId } from '@cuadre/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Text } from '../../components/ui/index.ts';
import { usePlanId } from '../../hooks/use-plan-id.ts';

const CARD_CLASSES = 'flex-row items-center gap-3 rounded-row border px-4 py-3';

interface PlanCardProps {
  planId: PlanId;
  displayPrice?: string;
  /** Absent where plans are not for sale. */
  selection?: { isSelected: boolean; onSelect: () => void };
}

function PlanSummary({ planId, displayPrice }: Omit<PlanCardProps, 'selection'>): ReactNode {
  const { t } = useTranslation();
  const isCurrent = usePlanId() === planId;
  const plan = PLANS[planId];
  return (
    <>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading">{t(`plans.${planId}`)}</Text>
          {isCurrent && <Badge tone="valid" label={t('paywall.current')} />}
        </View>
        <Text variant="small" tone="secondary">
          {t(plan.clientLimit > 0 ? 'plans.clientLimits' : 'plans.limits', { ...plan })}
        </Text>
      </View>
      {displayPrice !== undefined && (
        <View className="items-end">
          <Text variant="strong" isNumeric>
            {displayPrice}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('paywall.perMonth')}
          </Text>
        </View>
      )}
    </>
  );
}

export function PlanCard({ selection, ...summaryProps }: PlanCardProps): ReactNode {
  const colorClasses = selection?.isSelected
    ? 'border-link bg-brand-tint'
    : 'border-hairline bg-card';
  if (!selection) {
    return (
      <View className={clsx(CARD_CLASSES, colorClasses)}>
        <PlanSummary {...summaryProps} />
      </View>
    );
  }
  return (
    <Pressable
      role="radio"
      aria-checked={selection.isSelected}
      onPress={selection.onSelect}
      className={clsx(CARD_CLASSES, colorClasses, 'active:opacity-80')}
    >
      <View
        className={clsx(
          'h-5 w-5 rounded-full',
          selection.isSelected ? 'border-[6px] border-link' : 'border-2 border-muted',
        )}
      />
      <PlanSummary {...summaryProps} />
    </Pressable>
  );
}
