import { useMemo } from 'react';
import type { BillingAccount } from '../services/index.ts';
import { selectUser, submitPurchase, useAppDispatch, useAppSelector } from '../store/index.ts';
import { usePlanId } from './use-plan-id.ts';

/** Null while signed out. Its identity changes only with the user or the plan. */
export function useBillingAccount(): BillingAccount | null {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUser)?.id;
  const planId = usePlanId();
  return useMemo(() => {
    if (!userId) return null;
    return {
      userId,
      planId,
      verifyPurchase: async (request) => (await dispatch(submitPurchase(request))).plan,
    };
  }, [dispatch, planId, userId]);
}
