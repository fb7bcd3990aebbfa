import { createHash, randomBytes } from 'node:crypto';
import { BROWSER_REDIRECT_PATH, PHONE_REDIRECT_URI, type User } from '@cuadre/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { Context, ServerConfig } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { authorizationCodes } from '../../db/schema/authorization-codes.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../lib/api-error.ts';
import { serializeUser } from '../users.ts';

const CODE_LIFETIME_MINUTES = 5;

interface Authorization {
  userId: string;
  codeChallenge: string;
  redirectUri: string;
}

interface Redemption {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function getAllowedRedirectUris({ publicUrl, extraAppOrigins }: ServerConfig): string[] {
  const appOrigins = [publicUrl, ...extraAppOrigins];
  return [PHONE_REDIRECT_URI, ...appOrigins.map((origin) => origin + BROWSER_REDIRECT_PATH)];
}

export async function issueAuthorizationCode(
  context: Context,
  authorization: Authorization,
): Promise<string> {
  const code = randomBytes(32).toString('base64url');
  await context.database.insert(authorizationCodes).values({
    ...authorization,
    codeHash: computeSha256(code),
    expiresAt: addMinutes(context.getNow(), CODE_LIFETIME_MINUTES),
  });
  return code;
}

/** A wrong `codeVerifier` or `redirectUri` also consumes the code. Throws `invalid_code`. */
export async function redeemAuthorizationCode(
  context: Context,
  { code, codeVerifier, redirectUri }: Redemption,
): Promise<User> {
  const [authorization] = await context.database
    .delete(authorizationCodes)
    .where(
      and(
        eq(authorizationCodes.codeHash, computeSha256(code)),
        gt(authorizationCodes.expiresAt, context.getNow()),
      ),
    )
    .returning();
  if (
    authorization?.codeChallenge !== computeSha256(codeVerifier) ||
    authorization.redirectUri !== redirectUri
  ) {
    throw new ApiError('invalid_code', 'code, codeVerifier and redirectUri match no authorization');
  }

  const rows = await context.database
    .select()
    .from(users)
    .where(eq(users.id, authorization.userId));
  return serializeUser(getFirstRow(rows));
}
