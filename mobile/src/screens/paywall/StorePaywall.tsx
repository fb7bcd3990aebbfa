import { planIdSchema, type PlanId } from '@cuadre/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen.tsx';
import { Banner, Row, RowGroup, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { usePlanId } from '../../hooks/use-plan-id.ts';
import type { Billing } from '../../services/index.ts';
import { CheckoutAction } from './CheckoutAction.tsx';
import { IncludedFeatures, LegalLinks } from './PaywallDetails.tsx';
import { PaywallHeadline, type PaywallTopic } from './PaywallHeadline.tsx';
import { PlanCard } from './PlanCard.tsx';
import { useCheckout } from './use-checkout.ts';
import { usePlanOffers } from './use-plan-offers.ts';

/** The next plan that gives one business more receipts, where there is one. */
const SUGGESTED_PLANS: Record<PlanId, PlanId> = {
  free: 'pro',
  pro: 'business',
  business: 'business',
  accountant: 'accountant',
};

export function StorePaywall({
  billing,
  topic,
}: {
  billing: Billing;
  topic: PaywallTopic;
}): ReactNode {
  const { t } = useTranslation();
  const currentPlanId = usePlanId();
  const [selectedPlanId, setSelectedPlanId] = useState(
    topic === 'clients' ? 'accountant' : SUGGESTED_PLANS[currentPlanId],
  );
  const { offers, reloadOffers } = usePlanOffers(billing);
  const { notice, clearNotice, startCheckout, isRunning } = useCheckout(billing, setSelectedPlanId);
  const manageSubscription = useAction(() => billing.openSubscriptionSettings());
  const store = t(`paywall.stores.${billing.storeId}`);
  const restoreAction = { label: t('paywall.restore'), onPress: () => startCheckout('restore') };

  const findPrice = (planId: PlanId): string | undefined =>
    offers?.find((offer) => offer.planId === planId)?.displayPrice;

  const selectPlan = (planId: PlanId): void => {
    clearNotice();
    setSelectedPlanId(planId);
  };

  return (
    <Screen
      title={t('paywall.title')}
      footer={
        <>
          {notice && (
            <Banner
              tone={notice.tone}
              message={notice.message}
              action={notice.suggestsRestore ? restoreAction : undefined}
            />
          )}
          <CheckoutAction
            selectedPlanId={selectedPlanId}
            displayPrice={findPrice(selectedPlanId)}
            isLoading={isRunning || offers === null}
            onPurchase={() => startCheckout(selectedPlanId)}
            onManage={manageSubscription.run}
          />
        </>
      }
    >
      <PaywallHeadline topic={topic} />
      {offers?.length === 0 && (
        <Banner
          tone="warning"
          message={t('paywall.pricesUnavailable', { store })}
          action={{ label: t('common.retry'), onPress: reloadOffers }}
        />
      )}
      <View role="radiogroup" aria-label={t('paywall.title')} className="gap-2">
        {planIdSchema.options.map((planId) => (
          <PlanCard
            key={planId}
            planId={planId}
            displayPrice={findPrice(planId)}
            selection={{
              isSelected: planId === selectedPlanId,
              onSelect: () => selectPlan(planId),
            }}
          />
        ))}
      </View>
      <IncludedFeatures />
      <RowGroup>
        <Row icon={RotateCcw} title={restoreAction.label} onPress={restoreAction.onPress} />
        <Row icon={CreditCard} title={t('paywall.manage')} onPress={manageSubscription.run} />
      </RowGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t('paywall.terms', { store })}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
