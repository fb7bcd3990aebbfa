import { getArchivePath, type Receipt } from '@cuadre/core';
import { getArchiveExtension, runWithErrorCode } from '../../services/index.ts';
import {
  readDocument,
  readDocuments,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import { SINGLETON, type FileMove, type LocalFiles } from '../data/documents.ts';
import { getPartition, isReceipt, type AnyRecord } from '../data/records.ts';
import { isArchivePathOf } from './archive-names.ts';
import { getStagingPath, writeLocalFiles } from './local-files.ts';

export interface RecordChange<Changed = AnyRecord> {
  record: Changed;
  isDeleted: boolean;
}

/** Idempotent, so that it can be repeated after the app was killed at any step. */
async function completeMove(context: AccountContext, move: FileMove): Promise<void> {
  const { archive } = context.services;
  const { partition, receiptId, sourcePath, targetPath } = move;
  if ((await archive.hasFile(sourcePath)) && !(await archive.hasFile(targetPath))) {
    await runWithErrorCode('storage_write_failed', () => archive.moveFile(sourcePath, targetPath));
  }
  const files = (await readDocument(context, 'files', partition))?.[receiptId];
  if (files) {
    const paths = files.paths.map((path) => (path === sourcePath ? targetPath : path));
    await writeLocalFiles(context, partition, receiptId, { ...files, paths });
  }
  await writeDocuments(context, [{ kind: 'fileMove', name: SINGLETON, value: null }]);
}

/** Makes the file index agree with the archive again. Requires the storage lock. */
export async function completeInterruptedMove(context: AccountContext): Promise<void> {
  const move = await readDocument(context, 'fileMove');
  if (move) await completeMove(context, move);
}

async function findArchivePath(
  { services: { archive } }: AccountContext,
  receipt: Receipt,
  currentPath: string,
): Promise<string> {
  if (isArchivePathOf(receipt, currentPath)) return currentPath;
  const { filePath } = receipt;
  if (filePath && isArchivePathOf(receipt, filePath) && !(await archive.hasFile(filePath))) {
    return filePath;
  }
  for (let copyNumber = 1; ; copyNumber += 1) {
    const path = getArchivePath(receipt, getArchiveExtension(currentPath), copyNumber);
    if (!(await archive.hasFile(path))) return path;
  }
}

async function relocateReceiptFiles(
  context: AccountContext,
  { record: receipt, isDeleted }: RecordChange<Receipt>,
  files: LocalFiles,
): Promise<void> {
  const partition = getPartition(receipt);
  if (isDeleted !== (files.orphanedAt !== null)) {
    const orphanedAt = isDeleted ? context.services.clock.now().toISOString() : null;
    await writeLocalFiles(context, partition, receipt.id, { ...files, orphanedAt });
  }
  const belongsInArchive = !isDeleted && receipt.awaiting === null;
  for (const [fileIndex, sourcePath] of files.paths.entries()) {
    const targetPath = belongsInArchive
      ? await findArchivePath(context, receipt, sourcePath)
      : getStagingPath(context.userId, receipt.id, fileIndex, getArchiveExtension(sourcePath));
    if (targetPath === sourcePath) continue;
    const move = { partition, receiptId: receipt.id, sourcePath, targetPath };
    await writeDocuments(context, [{ kind: 'fileMove', name: SINGLETON, value: move }]);
    await completeMove(context, move);
  }
}

function isReceiptWithFile(change: RecordChange): change is RecordChange<Receipt> {
  return isReceipt(change.record) && change.record.fileHash !== null;
}

/** Moves this device's files to the paths that their receipts call for. Requires the storage lock. */
export async function relocateFiles(
  context: AccountContext,
  changes: RecordChange[],
): Promise<void> {
  const receiptChanges = changes.filter(isReceiptWithFile);
  if (receiptChanges.length === 0) return;
  await completeInterruptedMove(context);
  const partitions = new Set(receiptChanges.map(({ record }) => getPartition(record)));
  const indexes = await readDocuments(context, 'files', [...partitions]);
  for (const change of receiptChanges) {
    const files = indexes.get(getPartition(change.record))?.[change.record.id];
    if (files) await relocateReceiptFiles(context, change, files);
  }
}
