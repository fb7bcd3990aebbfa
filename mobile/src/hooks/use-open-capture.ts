import type { ReceiptForm } from '@cuadre/core';
import { useAppNavigation } from '../navigation/routes.ts';
import { selectUsage, useAppSelector } from '../store/index.ts';
import { useActiveBusiness } from './use-active-month.ts';

/** Opens Capture, or the Paywall when the active business has no quota left. */
export function useOpenCapture(): (form?: ReceiptForm) => void {
  const navigation = useAppNavigation();
  const business = useActiveBusiness();
  const hasQuota = useAppSelector((state) => selectUsage(state, business.id).remaining > 0);

  return (form) => {
    if (hasQuota) navigation.navigate('Capture', form && { form });
    else navigation.navigate('Paywall', { reason: 'quota' });
  };
}
