import { getArchivePath, type ArchiveExtension, type Receipt } from '@cuadre/core';
import { getArchiveExtension } from '../../services/index.ts';

const EXTENSIONS_BY_SOURCE: Partial<Record<Receipt['sourceType'], ArchiveExtension>> = {
  photo: 'jpg',
  pdf: 'pdf',
  xml: 'xml',
};

/** Whether `path` follows the naming rule for `receipt`, with or without a copy number. */
export function isArchivePathOf(receipt: Receipt, path: string): boolean {
  const extension = getArchiveExtension(path);
  const lastNumber = Number(/_(\d+)\.\w+$/.exec(path)?.[1] ?? 1);
  return [1, lastNumber].some((number) => path === getArchivePath(receipt, extension, number));
}

/** Returns the `filePath` of a receipt: null for a draft, else a name that is not in `usedPaths`. */
export function chooseFilePath(receipt: Receipt, usedPaths: Set<string | null>): string | null {
  const extension = EXTENSIONS_BY_SOURCE[receipt.sourceType];
  if (!extension || receipt.awaiting !== null) return null;
  if (receipt.filePath && isArchivePathOf(receipt, receipt.filePath)) return receipt.filePath;
  for (let copyNumber = 1; ; copyNumber += 1) {
    const path = getArchivePath(receipt, extension, copyNumber);
    if (!usedPaths.has(path)) return path;
  }
}
