import { Readable } from 'node:stream';
import { COLLECTION_NAMES, type CollectionName, type User } from '@cuadre/core';
import { gt } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { RECORD_TABLES, selectRecords } from '../db/records.ts';
import { consumeRateLimits } from './rate-limiter.ts';
import { serializeRecord } from './records/collection.ts';
import { SERVER_COLLECTIONS } from './records/collections.ts';

const FORMAT_VERSION = 1;

/** Yields the items of a JSON array, a page at a time. */
async function* generateArrayItems(
  context: Context,
  userId: string,
  name: CollectionName,
): AsyncGenerator<string> {
  const page = { orderBy: 'id', size: SERVER_COLLECTIONS[name].pageSize } as const;
  let lastId: string | undefined;
  do {
    const where = lastId ? gt(RECORD_TABLES[name].id, lastId) : undefined;
    const rows = await selectRecords(context.database, name, { userId, where, page });
    if (lastId && rows.length > 0) yield ',';
    yield rows.map((row) => `\n${JSON.stringify(serializeRecord(row))}`).join(',');
    lastId = rows.at(-1)?.id;
  } while (lastId);
}

async function* generateDocument(context: Context, user: User): AsyncGenerator<string> {
  yield `{"version":${FORMAT_VERSION},"exportedAt":${JSON.stringify(context.getNow())}`;
  yield `,\n"user":${JSON.stringify(user)}`;
  for (const name of COLLECTION_NAMES) {
    yield `,\n"${name}":[`;
    yield* generateArrayItems(context, user.id, name);
    yield ']';
  }
  yield '}\n';
}

/** Streams all of the user's records, deleted ones included, as one JSON document. */
export async function exportUserData(context: Context, user: User): Promise<Readable> {
  await consumeRateLimits(context, [['dataExportsPerUser', user.id]]);
  return Readable.from(generateDocument(context, user), { objectMode: false });
}
