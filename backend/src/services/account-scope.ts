import type { PlanId, User } from '@cuadre/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { runTransaction, type Executor } from '../db/database.ts';
import { users, type UserRow } from '../db/schema/users.ts';
import { ApiError } from '../lib/api-error.ts';

/** Access to one account's rows at one instant. */
export interface AccountScope {
  executor: Executor;
  userId: string;
  plan: PlanId;
  now: Date;
}

type AccountOperation<Result> = (scope: AccountScope, user: UserRow) => Promise<Result>;

export function createAccountScope(
  context: Context,
  user: Pick<User, 'id' | 'plan'>,
  executor: Executor = context.database,
): AccountScope {
  return { executor, userId: user.id, plan: user.plan, now: context.getNow() };
}

function requireUser([user]: UserRow[]): UserRow {
  if (!user) throw new ApiError('unauthorized', 'The account was deleted');
  return user;
}

/** Runs `operation` in a transaction that holds the user's row lock, which serializes writes. */
export function runWithAccountLock<Result>(
  context: Context,
  userId: string,
  operation: AccountOperation<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) => {
    const user = requireUser(
      await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'),
    );
    return operation(createAccountScope(context, user, transaction), user);
  });
}

/** Runs `operation` on one consistent, read-only snapshot. */
export function runWithAccountSnapshot<Result>(
  context: Context,
  userId: string,
  operation: AccountOperation<Result>,
): Promise<Result> {
  return runTransaction(
    context.database,
    async (transaction) => {
      const user = requireUser(await transaction.select().from(users).where(eq(users.id, userId)));
      return operation(createAccountScope(context, user, transaction), user);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
