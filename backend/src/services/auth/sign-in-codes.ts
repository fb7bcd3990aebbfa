import { randomInt } from 'node:crypto';
import type { Language, User } from '@cuadre/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { signInCodes } from '../../db/schema/sign-in-codes.ts';
import { ApiError } from '../../lib/api-error.ts';
import { getCallerKey } from '../../lib/caller-key.ts';
import { computeHmac } from '../../lib/hmac.ts';
import { consumeRateLimits, refundRateLimits, type RateLimitKey } from '../rate-limiter.ts';
import { findOrCreateUser } from '../users.ts';
import { buildCodeMail } from './code-mail.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

export interface SignInRequest {
  email: string;
  ipAddress: string;
  /** Present on the sign-in page, where it identifies the request even if `ipAddress` changes. */
  codeChallenge?: string;
}

// A code belongs to its requester, so another caller can neither replace it nor use its attempts.
function hashRequest(context: Context, request: SignInRequest): string {
  const requester = request.codeChallenge ?? getCallerKey(request.ipAddress);
  return computeHmac(context.config.jwtSecret, ['signInRequest', request.email, requester]);
}

function hashCode(context: Context, requestHash: string, code: string): string {
  return computeHmac(context.config.jwtSecret, ['signInCode', requestHash, code]);
}

function getRateLimitKeys({ email, ipAddress }: SignInRequest): RateLimitKey[] {
  const callerKey = getCallerKey(ipAddress);
  return [
    ['codesPerCaller', callerKey],
    ['codesPerEmailAndCaller', email, callerKey],
    ['codeBurstPerEmailAndCaller', email, callerKey],
    ['codesPerEmail', email],
  ];
}

/** Never reads the users table, so the result cannot reveal who has an account. */
export async function sendSignInCode(
  context: Context,
  request: SignInRequest,
  language: Language,
): Promise<void> {
  const rateLimitKeys = getRateLimitKeys(request);
  await consumeRateLimits(context, rateLimitKeys);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await context.mailer.sendMail(buildCodeMail(request.email, code, language));
  } catch (cause) {
    await refundRateLimits(context, rateLimitKeys);
    throw new ApiError('service_unavailable', 'The mail server did not accept the message', {
      cause,
    });
  }

  // Stored after sending: a refunded request must leave no code to guess.
  const requestHash = hashRequest(context, request);
  const values = {
    codeHash: hashCode(context, requestHash, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.getNow(), CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values({ requestHash, ...values })
    .onConflictDoUpdate({ target: signInCodes.requestHash, set: values });
}

async function consumeAttempt(context: Context, requestHash: string): Promise<boolean> {
  const result = await context.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.requestHash, requestHash),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS),
        gt(signInCodes.expiresAt, context.getNow()),
      ),
    );
  return result.rowCount === 1;
}

async function consumeCode(context: Context, requestHash: string, code: string): Promise<boolean> {
  const codeHash = hashCode(context, requestHash, code);
  const result = await context.database
    .delete(signInCodes)
    .where(and(eq(signInCodes.requestHash, requestHash), eq(signInCodes.codeHash, codeHash)));
  return result.rowCount === 1;
}

/** Creates the user at the first sign-in. Throws `invalid_code`. */
export async function redeemSignInCode(
  context: Context,
  request: SignInRequest,
  code: string,
): Promise<User> {
  const requestHash = hashRequest(context, request);
  const isAccepted =
    (await consumeAttempt(context, requestHash)) && (await consumeCode(context, requestHash, code));
  if (!isAccepted) throw new ApiError('invalid_code', 'The code is wrong, expired or already used');
  return findOrCreateUser(context, request.email);
}
