import { comparePlans, type PlanId } from '@cuadre/core';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { confirmWithHaptics } from '../../components/haptics.ts';
import type { StatusTone } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useBillingAccount } from '../../hooks/use-billing-account.ts';
import type { Billing, BillingErrorCode, BillingResult } from '../../services/index.ts';

interface CheckoutNotice {
  tone: StatusTone;
  message: string;
  /** Whether the store may have charged the user, so that a restore is the next step. */
  suggestsRestore?: boolean;
}

/** A plan to buy, or a request to restore the store account's subscription. */
type CheckoutRequest = PlanId | 'restore';

interface Checkout {
  notice: CheckoutNotice | null;
  clearNotice: () => void;
  startCheckout: (request: CheckoutRequest) => void;
  isRunning: boolean;
}

function describeFailure(errorCode: BillingErrorCode, t: TFunction): CheckoutNotice {
  if (errorCode === 'network_error' || errorCode === 'service_unavailable') {
    return { tone: 'error', message: t('paywall.result.unconfirmed'), suggestsRestore: true };
  }
  const message =
    errorCode === 'store_error' || errorCode === 'subscribed_elsewhere'
      ? t(`paywall.result.${errorCode}`)
      : t(`errors.${errorCode}`);
  return { tone: 'error', message, suggestsRestore: errorCode === 'purchase_rejected' };
}

function describeResult(
  result: BillingResult,
  request: CheckoutRequest,
  t: TFunction,
): CheckoutNotice {
  if (result.status === 'failed') return describeFailure(result.errorCode, t);
  if (result.status !== 'active') {
    const tone = result.status === 'pending' ? 'pending' : 'info';
    return { tone, message: t(`paywall.result.${result.status}`) };
  }
  const isDowngradeScheduled = request !== 'restore' && comparePlans(request, result.planId) < 0;
  const message = isDowngradeScheduled
    ? t('paywall.result.scheduled', { plan: t(`plans.${request}`) })
    : t('paywall.result.active', { plan: t(`plans.${result.planId}`) });
  return { tone: 'valid', message };
}

export function useCheckout(billing: Billing, onActivate: (planId: PlanId) => void): Checkout {
  const { t } = useTranslation();
  const account = useBillingAccount();
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  const checkout = useAction(async (request: CheckoutRequest) => {
    if (!account) return;
    setNotice(null);
    const result =
      request === 'restore'
        ? await billing.restore(account)
        : await billing.purchase(request, account);
    const resultNotice = describeResult(result, request, t);
    setNotice(resultNotice);
    AccessibilityInfo.announceForAccessibility(resultNotice.message);
    if (result.status !== 'active') return;
    confirmWithHaptics();
    onActivate(result.planId);
  });

  return {
    notice,
    clearNotice: () => setNotice(null),
    startCheckout: checkout.run,
    isRunning: checkout.isRunning,
  };
}
