const MINUTES_PER_DAY = 24 * 60;

/**
 * A caller is an IPv4 address or an IPv6 /56. One caller can use at most half of `codesPerEmail`,
 * even across two of its own windows, so it cannot lock the address's owner out.
 */
export const DEFAULT_RATE_LIMITS = {
  codeBurstPerEmailAndCaller: { maxRequests: 5, windowMinutes: 15 },
  codesPerEmailAndCaller: { maxRequests: 15, windowMinutes: MINUTES_PER_DAY },
  codesPerEmail: { maxRequests: 60, windowMinutes: MINUTES_PER_DAY },
  // An office or a carrier NAT puts many people behind one address.
  codesPerCaller: { maxRequests: 300, windowMinutes: 60 },
  uploadsPerUser: { maxRequests: 5_000, windowMinutes: 60 },
  // Bounds the records that use no quota. Each kilobyte counts as one request, so that ordinary
  // use stays far below the limit: a 429 pauses all of a device's synchronization.
  unmeteredKilobytesPerUser: { maxRequests: 100_000, windowMinutes: 60 },
  purchasesPerUser: { maxRequests: 60, windowMinutes: 60 },
  dataExportsPerUser: { maxRequests: 10, windowMinutes: 60 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimitName = keyof RateLimits;
