import type { Receipt } from '@cuadre/core';
import { usePeriodFormatters } from '../i18n/hooks.ts';
import { selectBusinesses, useAppSelector } from '../store/index.ts';

/** Returns a function that names where a receipt is reported: "606 · Enero 2027". */
export function useFormatDestination(): (
  receipt: Pick<Receipt, 'businessId' | 'form' | 'period'>,
) => string {
  const { formatPeriod } = usePeriodFormatters();
  const businesses = useAppSelector(selectBusinesses);
  return ({ businessId, form, period }) => {
    const businessName =
      businesses.length > 1 && businesses.find(({ id }) => id === businessId)?.name;
    return [form, formatPeriod(period), businessName].filter(Boolean).join(' · ');
  };
}
