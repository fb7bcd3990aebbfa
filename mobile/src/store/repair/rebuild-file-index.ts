import { getArchivePath, LIMITS, type ArchiveExtension, type Receipt } from '@cuadre/core';
import type { FileArchive } from '../../services/index.ts';
import type { AccountContext } from '../account-context.ts';
import { getStagingDirectory, getStagingPath } from '../archive/local-files.ts';
import { computeHash } from '../capture/prepare-files.ts';
import type { DocumentValues, LocalFiles, StoredDocument } from '../data/documents.ts';
import { getPartition } from '../data/records.ts';
import type { StorageScan } from './scan-storage.ts';

function getExtension({ sourceType }: Receipt): ArchiveExtension {
  return sourceType === 'pdf' || sourceType === 'xml' ? sourceType : 'jpg';
}

function getBasePath(receipt: Receipt): string {
  return getArchivePath(receipt, getExtension(receipt));
}

async function findExistingPaths(
  archive: FileArchive,
  pathCount: number,
  getPath: (index: number) => string,
): Promise<string[]> {
  const paths: string[] = [];
  for (let index = 0; index < pathCount; index += 1) {
    if (await archive.hasFile(getPath(index))) paths.push(getPath(index));
  }
  return paths;
}

/** `sharedNameCount` is the number of receipts that the naming rule gives this receipt's name. */
async function findReceiptPaths(
  { services: { archive, pickedFiles }, userId }: AccountContext,
  receipt: Receipt,
  sharedNameCount: number,
): Promise<string[]> {
  const extension = getExtension(receipt);
  const stagedPaths = await findExistingPaths(archive, LIMITS.photosPerReceipt, (index) =>
    getStagingPath(userId, receipt.id, index, extension),
  );
  if (stagedPaths.length > 0) return stagedPaths;

  const maxCopyCount = LIMITS.photosPerReceipt * sharedNameCount;
  const paths = await findExistingPaths(archive, maxCopyCount, (index) =>
    getArchivePath(receipt, extension, index + 1),
  );
  if (sharedNameCount === 1) return paths;
  // A photo is converted after it is hashed, so only a PDF or XML file can match.
  for (const path of paths) {
    const hash = await computeHash(pickedFiles, [await archive.readFile(path)]);
    if (hash === receipt.fileHash) return [path];
  }
  return [];
}

async function findPdfPages(
  { services, userId }: AccountContext,
  receipt: Receipt,
): Promise<LocalFiles['pages']> {
  if (receipt.sourceType !== 'pdf') return [];
  const directory = getStagingDirectory(userId, receipt.id);
  const previewPaths = await findExistingPaths(
    services.archive,
    LIMITS.pdfPages,
    (index) => `${directory}/page-${index + 1}.jpg`,
  );
  return previewPaths.map((previewPath) => ({ rotation: 0, previewPath }));
}

async function hasAllFiles(archive: FileArchive, { paths }: LocalFiles): Promise<boolean> {
  return (await Promise.all(paths.map((path) => archive.hasFile(path)))).every(Boolean);
}

/** Returns the file index with its lost and stale entries found again by the files' names. */
export async function rebuildFileIndex(
  context: AccountContext,
  { readable, corrupt }: StorageScan,
  receipts: Receipt[],
): Promise<StoredDocument[]> {
  const indexes = new Map<string, DocumentValues['files']>();
  for (const { kind, name, value } of [...readable, ...corrupt]) {
    if (kind === 'files') indexes.set(name, { ...value });
  }
  const capturedReceipts = receipts.filter(({ fileHash }) => fileHash !== null);
  const basePaths = capturedReceipts.map(getBasePath);

  for (const receipt of capturedReceipts) {
    const partition = getPartition(receipt);
    const index = indexes.get(partition);
    const files = index?.[receipt.id];
    const isLost = files
      ? !(await hasAllFiles(context.services.archive, files))
      : corrupt.some(({ kind, name }) => kind === 'files' && name === partition);
    if (!index || !isLost) continue;

    const basePath = getBasePath(receipt);
    const sharedNameCount = basePaths.filter((path) => path === basePath).length;
    const paths = await findReceiptPaths(context, receipt, sharedNameCount);
    if (paths.length < (files?.paths.length ?? 1)) continue;
    const pages = files?.pages ?? (await findPdfPages(context, receipt));
    index[receipt.id] = { paths, pages, orphanedAt: null };
  }
  return [...indexes].map(([name, value]) => ({ kind: 'files', name, value }));
}
