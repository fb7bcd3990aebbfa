import { useEffect, useState } from 'react';
import type { Billing, PlanOffer } from '../../services/index.ts';

interface PlanOffers {
  /** Null while loading, and empty when the store gave no prices. */
  offers: PlanOffer[] | null;
  reloadOffers: () => void;
}

export function usePlanOffers(billing: Billing): PlanOffers {
  const [offers, setOffers] = useState<PlanOffer[] | null>(null);
  useEffect(() => {
    if (offers === null) billing.getPlans().then(setOffers, () => setOffers([]));
  }, [billing, offers]);
  return { offers, reloadOffers: () => setOffers(null) };
}
