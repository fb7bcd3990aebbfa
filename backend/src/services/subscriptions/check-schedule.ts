import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInDays } from 'date-fns/differenceInDays';
import { min } from 'date-fns/min';
import type { StoreSubscription } from '../../integrations/stores/purchase-verifier.ts';

const RETRY_DELAY_MINUTES = 15;
/** Both stores retry a failed payment for up to this long. */
const RECOVERY_DAYS = 60;

export function getRetryTime(now: Date): Date {
  return addMinutes(now, RETRY_DELAY_MINUTES);
}

/** Returns when to ask the store again, or null for never. */
export function getNextCheckTime(
  { hasAccess, expiresAt }: StoreSubscription,
  now: Date,
): Date | null {
  const tomorrow = addHours(now, 24);
  if (hasAccess) return min([expiresAt, tomorrow]);
  const daysSinceExpiry = differenceInDays(now, expiresAt);
  // A store may record a renewal shortly after the expiry.
  if (daysSinceExpiry === 0) return getRetryTime(now);
  return daysSinceExpiry <= RECOVERY_DAYS ? tomorrow : null;
}
