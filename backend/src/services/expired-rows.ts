import { lte } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { authorizationCodes } from '../db/schema/authorization-codes.ts';
import { idempotencyKeys } from '../db/schema/idempotency-keys.ts';
import { mediaChunks } from '../db/schema/media-chunks.ts';
import { quotaClaims } from '../db/schema/quota-claims.ts';
import { rateLimitCounters } from '../db/schema/rate-limit-counters.ts';
import { sessions } from '../db/schema/sessions.ts';
import { signInCodes } from '../db/schema/sign-in-codes.ts';

const EXPIRING_TABLES = [
  mediaChunks,
  quotaClaims,
  signInCodes,
  authorizationCodes,
  sessions,
  rateLimitCounters,
  idempotencyKeys,
];

/** Queries already ignore expired rows, so correctness does not depend on when this runs. */
export async function deleteExpiredRows(context: Context): Promise<void> {
  const now = context.getNow();
  for (const table of EXPIRING_TABLES) {
    // A literal, because the generic plan of a parameter expects a third of the rows to match,
    // and so scans all of a large table.
    await context.database.delete(table).where(lte(table.expiresAt, now).inlineParams());
  }
}
