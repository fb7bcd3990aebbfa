import type { ReadingPage, Receipt } from '@cuadre/core';
import { getArchiveExtension } from '../../services/index.ts';
import {
  createAccountThunk,
  readDocuments,
  runWithStorageLock,
  type AccountContext,
} from '../account-context.ts';
import type { LocalFiles } from '../data/documents.ts';
import { getPartition } from '../data/records.ts';
import type { AppThunk } from '../state.ts';
import { readLocalFiles } from './local-files.ts';
import { completeInterruptedMove } from './relocate-files.ts';

export interface ReceiptPage {
  uri: string;
  /** Degrees clockwise that turn the picture upright. */
  rotation: ReadingPage['rotation'];
}

export type ReceiptFiles =
  | { status: 'loading' | 'none' | 'otherDevice' | 'missing' }
  | { status: 'available'; paths: string[]; pages: ReceiptPage[] };

type ReceiptIdentity = Pick<Receipt, 'id' | 'createdAt'>;

async function filterExistingPaths(
  { services }: AccountContext,
  paths: string[],
): Promise<string[]> {
  const results = await Promise.all(paths.map((path) => services.archive.hasFile(path)));
  return paths.filter((_, index) => results[index]);
}

async function createPages(context: AccountContext, files: LocalFiles): Promise<ReceiptPage[]> {
  const photoPaths = files.paths.filter((path) => getArchiveExtension(path) === 'jpg');
  const previewPaths = files.pages.flatMap(({ previewPath }) => previewPath ?? []);
  const paths =
    photoPaths.length > 0 ? photoPaths : await filterExistingPaths(context, previewPaths);
  return Promise.all(
    paths.map(async (path, index) => ({
      uri: await context.services.archive.createUri(path),
      rotation: files.pages[index]?.rotation ?? 0,
    })),
  );
}

/** The caller releases the URI of each page. */
export function loadReceiptFiles(receipt: ReceiptIdentity): AppThunk<Promise<ReceiptFiles>> {
  return createAccountThunk((context) =>
    runWithStorageLock(context, async (): Promise<ReceiptFiles> => {
      await completeInterruptedMove(context);
      const files = await readLocalFiles(context, receipt);
      if (!files) return { status: 'otherDevice' };
      const paths = await filterExistingPaths(context, files.paths);
      if (paths.length < files.paths.length) return { status: 'missing' };
      return { status: 'available', paths, pages: await createPages(context, files) };
    }),
  );
}

export interface ArchivedFile {
  receiptId: string;
  path: string;
}

/** Resolves to the files of `receipts` that exist on this device. */
export function findArchivedFiles(
  receipts: readonly ReceiptIdentity[],
): AppThunk<Promise<ArchivedFile[]>> {
  return createAccountThunk((context) =>
    runWithStorageLock(context, async () => {
      await completeInterruptedMove(context);
      const indexes = await readDocuments(context, 'files', [
        ...new Set(receipts.map(getPartition)),
      ]);
      const archivedFiles: ArchivedFile[] = [];
      for (const receipt of receipts) {
        const files = indexes.get(getPartition(receipt))?.[receipt.id];
        const paths = await filterExistingPaths(context, files?.paths ?? []);
        archivedFiles.push(...paths.map((path) => ({ receiptId: receipt.id, path })));
      }
      return archivedFiles;
    }),
  );
}
