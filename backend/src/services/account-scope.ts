import type { PlanId, User } from '@cuadre/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { runTransaction, runWithConnection, type Executor } from '../db/database.ts';
import { definePreparedQuery } from '../db/prepared-query.ts';
import type { OwnerScope, RecordRow } from '../db/records.ts';
import { users, type UserRow } from '../db/schema/users.ts';
import { ApiError } from '../lib/api-error.ts';

/** Access to one account's rows at one instant. */
export interface AccountScope extends OwnerScope {
  plan: PlanId;
  now: Date;
  /** The businesses that this scope has already read, by id. */
  businessCache: Map<string, RecordRow<'businesses'> | undefined>;
}

const lockUser = definePreparedQuery((executor) =>
  executor
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

export function createAccountScope(
  context: Context,
  user: Pick<User, 'id' | 'plan'>,
  executor: Executor = context.database,
): AccountScope {
  return {
    executor,
    userId: user.id,
    plan: user.plan,
    now: context.getNow(),
    businessCache: new Map(),
  };
}

/** Runs `operation`, which only reads, on one connection. */
export function runWithAccount<Result>(
  context: Context,
  user: User,
  operation: (scope: AccountScope) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(context.database, (connection) =>
    operation(createAccountScope(context, user, connection)),
  );
}

/** Runs `operation` in a transaction that holds the user's row lock, which serializes writes. */
export function runWithAccountLock<Result>(
  context: Context,
  userId: string,
  operation: (scope: AccountScope, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) => {
    const [user] = await lockUser(transaction, { userId });
    if (!user) throw new ApiError('unauthorized', 'The account was deleted');
    return operation(createAccountScope(context, user, transaction), user);
  });
}
