import type { PlanId, User } from '@cuadre/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { runTransaction, type Executor } from '../db/database.ts';
import { definePreparedQuery } from '../db/prepared-query.ts';
import type { OwnerScope } from '../db/records.ts';
import { users, type UserRow } from '../db/schema/users.ts';
import { ApiError } from '../lib/api-error.ts';

/** Access to one account's rows at one instant. */
export interface AccountScope extends OwnerScope {
  plan: PlanId;
  now: Date;
}

type AccountOperation<Result> = (scope: AccountScope, user: UserRow) => Promise<Result>;

const userFilter = eq(users.id, sql.placeholder('userId'));
const selectUser = definePreparedQuery((executor) =>
  executor.select().from(users).where(userFilter),
);
const lockUser = definePreparedQuery((executor) =>
  executor.select().from(users).where(userFilter).for('no key update'),
);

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
    const user = requireUser(await lockUser(transaction, { userId }));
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
      const user = requireUser(await selectUser(transaction, { userId }));
      return operation(createAccountScope(context, user, transaction), user);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
