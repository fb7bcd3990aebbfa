import { getUnixTime } from 'date-fns/getUnixTime';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Context } from '../../context.ts';
import type { SessionRow } from '../../db/schema/sessions.ts';
import { ApiError } from '../../lib/api-error.ts';

const ALGORITHM = 'HS256';

export function signSessionToken(context: Context, subject: string, session: SessionRow): string {
  const signToken = createSigner({
    key: context.config.jwtSecret,
    algorithm: ALGORITHM,
    clockTimestamp: context.getNow().getTime(),
  });
  return signToken({ sub: subject, sid: session.id, exp: getUnixTime(session.expiresAt) });
}

/** Returns the id of the session that `token` names, or throws `unauthorized`. */
export function verifySessionToken(context: Context, token: string): string {
  const verifyToken: (token: string) => { sid: string } = createVerifier({
    key: context.config.jwtSecret,
    algorithms: [ALGORITHM],
    requiredClaims: ['sid', 'exp'],
    clockTimestamp: context.getNow().getTime(),
  });
  try {
    return verifyToken(token).sid;
  } catch {
    throw new ApiError('unauthorized', 'The bearer token is invalid or expired');
  }
}
