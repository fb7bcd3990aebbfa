import { comparePlans, type PlanId } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../components/ui/index.ts';
import { usePlanId } from '../../hooks/use-plan-id.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

interface CheckoutActionProps {
  selectedPlanId: PlanId;
  displayPrice: string | undefined;
  isLoading: boolean;
  onPurchase: () => void;
  onManage: () => void;
}

/** The main action for the selected plan, with the terms that it accepts. */
export function CheckoutAction({
  selectedPlanId,
  displayPrice,
  isLoading,
  onPurchase,
  onManage,
}: CheckoutActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentPlanId = usePlanId();
  const plan = t(`plans.${selectedPlanId}`);

  if (selectedPlanId === currentPlanId) {
    return (
      <Button
        label={t('paywall.continue', { plan })}
        isLoading={isLoading}
        onPress={navigation.goBack}
      />
    );
  }
  if (selectedPlanId === 'free') {
    return <Button variant="secondary" label={t('paywall.cancel')} onPress={onManage} />;
  }
  const isDowngrade = comparePlans(selectedPlanId, currentPlanId) < 0;
  return (
    <>
      <Button
        label={t(currentPlanId === 'free' ? 'paywall.subscribe' : 'paywall.change', { plan })}
        isLoading={isLoading}
        isDisabled={displayPrice === undefined}
        onPress={onPurchase}
      />
      {displayPrice !== undefined && (
        <Text variant="caption" tone="muted" className="text-center">
          {t(isDowngrade ? 'paywall.downgradeTerms' : 'paywall.shortTerms', {
            price: displayPrice,
          })}
        </Text>
      )}
    </>
  );
}
