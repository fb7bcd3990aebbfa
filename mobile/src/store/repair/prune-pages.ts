import { COLLECTION_NAMES, type Changes } from '@cuadre/core';
import * as z from 'zod';
import type { StoredDocument } from '../data/documents.ts';
import { RECORD_SCHEMAS } from '../data/records.ts';

const pageSchema = z.array(
  z.object({
    collection: z.enum(COLLECTION_NAMES),
    revision: z.int(),
    record: z.union(Object.values(RECORD_SCHEMAS)),
  }),
);

/**
 * Reduces `pages` to their valid records that the server lacks. After the server is restored from a
 * backup, those are the only copy.
 */
export function prunePages(
  pages: StoredDocument<'page'>[],
  changePages: Changes[],
): StoredDocument<'page'>[] {
  const serverIds = new Set(
    changePages.flatMap((changes) =>
      COLLECTION_NAMES.flatMap((name) => changes[name].map(({ id }) => id)),
    ),
  );
  return pages.map((page) => {
    const versions = page.value && pageSchema.safeParse(page.value).success ? page.value : [];
    const localVersions = versions.filter(({ record }) => !serverIds.has(record.id));
    return { ...page, value: localVersions.length > 0 ? localVersions : null };
  });
}
