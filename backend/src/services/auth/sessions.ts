import { randomUUID } from 'node:crypto';
import type { Session, User } from '@cuadre/core';
import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { sessions, type SessionRow } from '../../db/schema/sessions.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../lib/api-error.ts';
import { serializeUser } from '../users.ts';
import { signSessionToken, verifySessionToken } from './session-token.ts';

const IDLE_TIMEOUT_DAYS = 60;
const MAX_LIFETIME_DAYS = 365;

interface UserSession {
  user: User;
  session: SessionRow;
}

/** The authenticated user of a request, and the session that the token names. */
export interface Principal extends UserSession {
  /** The revision of the account's last write, when the request was authenticated. */
  revision: number;
}

const selectLiveSession = definePreparedQuery((executor) =>
  executor
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    ),
);

export async function createSession(context: Context, user: User): Promise<Session> {
  const createdAt = context.getNow();
  const expiresAt = addDays(createdAt, IDLE_TIMEOUT_DAYS);
  const session = { id: randomUUID(), userId: user.id, createdAt, expiresAt };
  await context.database.insert(sessions).values(session);
  return { token: signSessionToken(context, user.authSubject, session), user };
}

/** Earlier tokens of the session stay valid until they expire, so a lost response is harmless. */
export async function renewSession(
  context: Context,
  { user, session }: UserSession,
): Promise<Session> {
  const expiresAt = min([
    addDays(context.getNow(), IDLE_TIMEOUT_DAYS),
    addDays(session.createdAt, MAX_LIFETIME_DAYS),
  ]);
  await context.database.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
  return { token: signSessionToken(context, user.authSubject, { ...session, expiresAt }), user };
}

export async function revokeSession(context: Context, sessionId: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function authenticateToken(context: Context, token: string): Promise<Principal> {
  const sessionId = verifySessionToken(context, token);
  const [row] = await selectLiveSession(context.database, { sessionId, now: context.getNow() });
  if (!row) throw new ApiError('unauthorized', 'The session was revoked');
  return { user: serializeUser(row.user), session: row.session, revision: row.user.revision };
}
