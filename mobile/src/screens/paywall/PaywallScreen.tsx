import { planIdSchema, PLANS } from '@cuadre/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen.tsx';
import { Banner } from '../../components/ui/index.ts';
import { usePlanId } from '../../hooks/use-plan-id.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/index.ts';
import { selectActiveBusiness, selectUsage, useAppSelector } from '../../store/index.ts';
import { IncludedFeatures, LegalLinks } from './PaywallDetails.tsx';
import { PaywallHeadline, type PaywallTopic } from './PaywallHeadline.tsx';
import { PlanCard } from './PlanCard.tsx';
import { StorePaywall } from './StorePaywall.tsx';

/** Follows the account's state, so that the headline changes once a purchase lifts the limit. */
function usePaywallTopic(isAddingClient: boolean): PaywallTopic {
  const { clientLimit } = PLANS[usePlanId()];
  const business = useAppSelector(selectActiveBusiness);
  const isQuotaExhausted = useAppSelector(
    (state) => business !== null && selectUsage(state, business.id).remaining === 0,
  );
  if (clientLimit === 0 && (isAddingClient || business?.isClient)) return 'clients';
  return isQuotaExhausted ? 'quota' : 'plans';
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const topic = usePaywallTopic(route.params?.reason === 'clients');

  if (billing) return <StorePaywall billing={billing} topic={topic} />;
  return (
    <Screen title={t('paywall.title')}>
      <PaywallHeadline topic={topic} />
      <Banner
        tone="info"
        icon={Smartphone}
        title={t('paywall.phoneOnlyTitle')}
        message={t('paywall.phoneOnlyMessage')}
      />
      <View className="gap-2">
        {planIdSchema.options.map((planId) => (
          <PlanCard key={planId} planId={planId} />
        ))}
      </View>
      <IncludedFeatures />
      <LegalLinks />
    </Screen>
  );
}
