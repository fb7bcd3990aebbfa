import { useEffect } from 'react';
import { useBillingAccount } from '../hooks/use-billing-account.ts';
import { useServices } from '../services/index.ts';
import { selectSyncStatus, useAppSelector } from '../store/index.ts';

/** Activates purchases that complete while the Paywall is closed. It retries on each reconnection. */
export function PurchaseObserver(): null {
  const { billing } = useServices();
  const account = useBillingAccount();
  const isOnline = useAppSelector((state) => selectSyncStatus(state).isOnline);
  useEffect(() => {
    if (!account || !isOnline) return;
    return billing?.observePurchases(account);
  }, [account, billing, isOnline]);
  return null;
}
