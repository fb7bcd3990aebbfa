import type { ArchiveExtension, Receipt } from '@cuadre/core';
import { readDocument, writeDocuments, type AccountContext } from '../account-context.ts';
import type { LocalFiles } from '../data/documents.ts';
import { getPartition } from '../data/records.ts';

/** Holds what is not in the archive: the files of drafts and deleted receipts, and PDF previews. */
export function getStagingDirectory(userId: string, receiptId?: string): string {
  return receiptId ? `staging/${userId}/${receiptId}` : `staging/${userId}`;
}

export function getStagingPath(
  userId: string,
  receiptId: string,
  fileIndex: number,
  extension: ArchiveExtension,
): string {
  return `${getStagingDirectory(userId, receiptId)}/factura-${fileIndex + 1}.${extension}`;
}

export async function readLocalFiles(
  context: AccountContext,
  receipt: Pick<Receipt, 'id' | 'createdAt'>,
): Promise<LocalFiles | undefined> {
  return (await readDocument(context, 'files', getPartition(receipt)))?.[receipt.id];
}

/** Null `files` removes the receipt from the index. Requires the storage lock. */
export async function writeLocalFiles(
  context: AccountContext,
  partition: string,
  receiptId: string,
  files: LocalFiles | null,
): Promise<void> {
  const { [receiptId]: replaced, ...others } =
    (await readDocument(context, 'files', partition)) ?? {};
  const value = files ? { ...others, [receiptId]: files } : others;
  await writeDocuments(context, [{ kind: 'files', name: partition, value }]);
}

/** Deletes the files of a receipt that no longer exists. Requires the storage lock. */
export async function deleteOrphanedFiles(
  context: AccountContext,
  partition: string,
  receiptId: string,
): Promise<void> {
  await context.services.archive.deleteDirectory(getStagingDirectory(context.userId, receiptId));
  await writeLocalFiles(context, partition, receiptId, null);
}
