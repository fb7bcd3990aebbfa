import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { getFirstRow, runTransaction, type Executor } from '../db/database.ts';
import { rateLimitCounters } from '../db/schema/rate-limit-counters.ts';
import { ApiError } from '../lib/api-error.ts';
import { computeHmac } from '../lib/hmac.ts';
import type { RateLimitName } from '../lib/rate-limits.ts';

/** A limit's name, followed by the values that identify its subject. */
export type RateLimitKey = [RateLimitName, ...string[]];

const { keyHash, requestCount, expiresAt } = rateLimitCounters;

async function incrementCounter(
  context: Context,
  transaction: Executor,
  key: RateLimitKey,
  weight: number,
): Promise<void> {
  const [name] = key;
  const { maxRequests, windowMinutes } = context.config.rateLimits[name];
  const now = context.getNow();
  const isExpired = lte(expiresAt, now);
  const counter = await transaction
    .insert(rateLimitCounters)
    .values({
      keyHash: computeHmac(context.config.jwtSecret, key),
      requestCount: weight,
      expiresAt: addMinutes(now, windowMinutes),
    })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 0 else ${requestCount} end + ${weight}`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning()
    .then(getFirstRow);

  if (counter.requestCount > maxRequests) {
    throw new ApiError('rate_limited', 'Too many requests', {
      retryAfterSeconds: differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' }),
    });
  }
}

/** Counts `weight` requests under every key or, throwing `rate_limited`, under none. */
export async function consumeRateLimits(
  context: Context,
  keys: RateLimitKey[],
  weight = 1,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    for (const key of keys) await incrementCounter(context, transaction, key, weight);
  });
}

/** Takes back the count of one request that the server failed to serve. */
export async function refundRateLimits(context: Context, keys: RateLimitKey[]): Promise<void> {
  for (const key of keys) {
    await context.database
      .update(rateLimitCounters)
      .set({ requestCount: sql`greatest(${requestCount} - 1, 0)` })
      .where(eq(keyHash, computeHmac(context.config.jwtSecret, key)));
  }
}
