import { countDaysBetween, getPeriod, getToday } from '@cuadre/core';
import {
  readDocument,
  runWithStorageLock,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import {
  getDocumentKey,
  readDocumentsByPrefix,
  SINGLETON,
  type LocalFiles,
} from '../data/documents.ts';
import { deleteOrphanedFiles, getStagingDirectory } from './local-files.ts';
import { completeInterruptedMove } from './relocate-files.ts';

const ORPHAN_RETENTION_DAYS = 30;

type IndexedFiles = LocalFiles & { partition: string; receiptId: string };

async function readAllLocalFiles(context: AccountContext): Promise<IndexedFiles[]> {
  await completeInterruptedMove(context);
  const prefix = getDocumentKey(context.userId, 'files', '');
  const documents = await readDocumentsByPrefix(context.services.storage, [prefix]);
  return documents
    .filter((document) => document.kind === 'files')
    .flatMap(({ name: partition, value }) =>
      Object.entries(value ?? {}).map(([receiptId, files]) => ({ ...files, partition, receiptId })),
    );
}

/** Deletes, once a month, the files of receipts that were deleted and not restored. */
export function purgeOrphanedFiles(context: AccountContext): Promise<void> {
  return runWithStorageLock(context, async () => {
    const { session, data } = context.getState();
    const period = getPeriod(session.today);
    if ((await readDocument(context, 'lastPurge')) === period) return;
    for (const { partition, receiptId, orphanedAt } of await readAllLocalFiles(context)) {
      if (orphanedAt === null || receiptId in data.outbox) continue;
      const ageInDays = countDaysBetween(getToday(new Date(orphanedAt)), session.today);
      if (ageInDays > ORPHAN_RETENTION_DAYS)
        await deleteOrphanedFiles(context, partition, receiptId);
    }
    await writeDocuments(context, [{ kind: 'lastPurge', name: SINGLETON, value: period }]);
  });
}

/** Leaves the files of other accounts. Requires the storage lock. */
export async function deleteAccountFiles(context: AccountContext): Promise<void> {
  const paths = (await readAllLocalFiles(context)).flatMap((files) => files.paths);
  // Each path starts with `receipts/{businessId}` or `staging/{userId}`.
  const ownedDirectories = paths.map((path) => path.split('/', 2).join('/'));
  for (const directory of new Set([...ownedDirectories, getStagingDirectory(context.userId)])) {
    await context.services.archive.deleteDirectory(directory);
  }
}
