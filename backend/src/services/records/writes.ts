import type { CollectionName, Resource, ResourceInput, ResourcePatch } from '@cuadre/core';
import { addDays } from 'date-fns/addDays';
import type { Context } from '../../context.ts';
import { createColumnPlaceholders, definePreparedQuery } from '../../db/prepared-query.ts';
import { findRecord, upsertRecord, type RecordRow } from '../../db/records.ts';
import { idempotencyKeys } from '../../db/schema/idempotency-keys.ts';
import { runWithAccountLock, type AccountScope } from '../account-scope.ts';
import { consumeRateLimits } from '../rate-limiter.ts';
import { isUnmeteredCollection, SERVER_COLLECTIONS } from './collections.ts';
import { buildResource, createNotFoundError } from './reads.ts';

// Long enough for a device that retries after months offline.
const IDEMPOTENCY_KEY_LIFETIME_DAYS = 180;

export interface WriteTarget<Name extends CollectionName> {
  userId: string;
  name: Name;
  id: string;
  idempotencyKey?: string;
}

type RecordState<Name extends CollectionName> = Pick<RecordRow<Name>, 'fields' | 'deletedAt'>;

/** Returns the record's next state, or null to leave it unchanged. */
type Transition<Name extends CollectionName> = (
  previous: RecordRow<Name> | undefined,
  now: Date,
) => RecordState<Name> | null;

const insertIdempotencyKey = definePreparedQuery((executor) =>
  executor
    .insert(idempotencyKeys)
    .values(createColumnPlaceholders(['userId', 'key', 'expiresAt']))
    .onConflictDoNothing(),
);

/** Returns false when `key` was already used. A refused write rolls its key back. */
async function registerIdempotencyKey(scope: AccountScope, key: string): Promise<boolean> {
  const expiresAt = addDays(scope.now, IDEMPOTENCY_KEY_LIFETIME_DAYS);
  const result = await insertIdempotencyKey(scope.executor, {
    userId: scope.userId,
    key,
    expiresAt,
  });
  return result.rowCount === 1;
}

// Revisions are assigned under the account lock, so they commit in order and no cursor skips one.
function writeRecord<Name extends CollectionName>(
  context: Context,
  { userId, name, id, idempotencyKey }: WriteTarget<Name>,
  getNextState: Transition<Name>,
): Promise<Resource<Name>> {
  return runWithAccountLock(context, userId, async (scope, user) => {
    const isFirstAttempt = !idempotencyKey || (await registerIdempotencyKey(scope, idempotencyKey));
    const previous = await findRecord(scope, name, id);
    const nextState = isFirstAttempt ? getNextState(previous, scope.now) : null;
    if (!nextState) {
      if (!previous) throw createNotFoundError(name);
      return buildResource(scope, name, previous);
    }

    const revision = user.revision + 1;
    const next = { ...nextState, id, userId, revision, updatedAt: scope.now };
    await SERVER_COLLECTIONS[name].authorizeWrite(scope, next, previous);
    if (!(await upsertRecord(scope.executor, name, next))) throw createNotFoundError(name);
    return buildResource(scope, name, next);
  });
}

async function consumeUnmeteredLimit(
  context: Context,
  { name, userId }: WriteTarget<CollectionName>,
  body: object,
): Promise<void> {
  if (!isUnmeteredCollection(name)) return;
  const kilobyteCount = Math.ceil(Buffer.byteLength(JSON.stringify(body)) / 1000);
  await consumeRateLimits(context, [['unmeteredKilobytesPerUser', userId]], kilobyteCount);
}

/** Leaves a record that already exists unchanged, even a deleted one. */
export async function createRecord<Name extends CollectionName>(
  context: Context,
  target: WriteTarget<Name>,
  input: ResourceInput<Name>,
): Promise<Resource<Name>> {
  await consumeUnmeteredLimit(context, target, input);
  const { buildFields } = SERVER_COLLECTIONS[target.name];
  return writeRecord(context, target, (previous, now) =>
    previous ? null : { fields: buildFields(input, now), deletedAt: null },
  );
}

/** Restores a deleted record. */
export async function updateRecord<Name extends CollectionName>(
  context: Context,
  target: WriteTarget<Name>,
  patch: ResourcePatch<Name>,
): Promise<Resource<Name>> {
  await consumeUnmeteredLimit(context, target, patch);
  const { applyPatch } = SERVER_COLLECTIONS[target.name];
  return writeRecord(context, target, (previous) =>
    previous ? { fields: applyPatch(previous.fields, patch), deletedAt: null } : null,
  );
}

/** Keeps a record that changed after `seenRevision`. */
export function deleteRecord<Name extends CollectionName>(
  context: Context,
  target: WriteTarget<Name>,
  seenRevision = Infinity,
): Promise<Resource<Name>> {
  return writeRecord(context, target, (previous, now) => {
    if (!previous || previous.deletedAt || previous.revision > seenRevision) return null;
    return { fields: previous.fields, deletedAt: now };
  });
}
