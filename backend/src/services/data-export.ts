import { Readable } from 'node:stream';
import { COLLECTION_NAMES, type CollectionName, type User } from '@cuadre/core';
import type { Context } from '../context.ts';
import { selectRecordPage } from '../db/record-pages.ts';
import { consumeRateLimits } from './rate-limiter.ts';
import { serializeRecord } from './records/collection.ts';

const FORMAT_VERSION = 1;

/** Yields the items of a JSON array, a page at a time. */
async function* generateArrayItems(
  context: Context,
  userId: string,
  name: CollectionName,
): AsyncGenerator<string> {
  let cursor: string | undefined;
  do {
    const { rows, nextCursor } = await selectRecordPage(context.database, name, { userId, cursor });
    yield rows.map((row) => `\n${JSON.stringify(serializeRecord(row))}`).join(',');
    if (nextCursor) yield ',';
    cursor = nextCursor ?? undefined;
  } while (cursor);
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
