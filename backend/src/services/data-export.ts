import { Readable } from 'node:stream';
import { COLLECTION_NAMES, type User } from '@cuadre/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { defineIdPageQuery } from '../db/record-pages.ts';
import { subscriptions } from '../db/schema/subscriptions.ts';
import { createAccountScope, type AccountScope } from './account-scope.ts';
import { consumeRateLimits } from './rate-limiter.ts';
import { serializeRecord } from './records/collection.ts';

const FORMAT_VERSION = 1;

const PAGE_QUERIES = new Map(COLLECTION_NAMES.map((name) => [name, defineIdPageQuery(name)]));

/** Yields the items of a JSON array, a page at a time. */
async function* generateArrayItems(
  scope: AccountScope,
  selectPage: ReturnType<typeof defineIdPageQuery>,
): AsyncGenerator<string> {
  let cursor: string | null = null;
  let separator = '';
  do {
    const { rows, nextKey } = await selectPage(scope, cursor);
    if (rows.length > 0) {
      yield separator + rows.map((row) => `\n${JSON.stringify(serializeRecord(row))}`).join(',');
      separator = ',';
    }
    cursor = nextKey;
  } while (cursor);
}

// Omits `subscriptionId`, which is a store token.
function listSubscriptions({ executor, userId }: AccountScope): Promise<object[]> {
  const { storeId, planId, hasAccess, expiresAt } = subscriptions;
  return executor
    .select({ storeId, planId, hasAccess, expiresAt })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
}

async function* generateDocument(scope: AccountScope, user: User): AsyncGenerator<string> {
  yield `{"version":${FORMAT_VERSION},"exportedAt":${JSON.stringify(scope.now)}`;
  yield `,\n"user":${JSON.stringify(user)}`;
  yield `,\n"subscriptions":${JSON.stringify(await listSubscriptions(scope))}`;
  for (const [name, selectPage] of PAGE_QUERIES) {
    yield `,\n"${name}":[`;
    yield* generateArrayItems(scope, selectPage);
    yield ']';
  }
  yield '}\n';
}

/** Streams all of the user's records, deleted ones included, as one JSON document. */
export async function exportUserData(context: Context, user: User): Promise<Readable> {
  await consumeRateLimits(context, [['dataExportsPerUser', user.id]]);
  const document = generateDocument(createAccountScope(context, user), user);
  return Readable.from(document, { objectMode: false });
}
