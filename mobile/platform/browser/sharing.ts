import { getArchiveExtension, type SharedFile, type Sharing } from '../../src/services/index.ts';
import { readArchivedFile } from './archive.ts';

const OBJECT_URL_LIFETIME_MS = 10 * 60 * 1000;

async function createFile({ fileName, mimeType, content }: SharedFile): Promise<File> {
  const isStream = typeof content !== 'string' && !(content instanceof Uint8Array);
  const parts: Blob[] = [];
  // A Blob for each chunk lets the browser keep a large file on disk.
  for await (const chunk of isStream ? content : [content])
    parts.push(new Blob([chunk as BlobPart]));
  return new File(parts, fileName, { type: mimeType });
}

function clickLink(file: File, attributes: { download: string } | { target: string }): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, ...attributes }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Resolves to false when the browser does not show its share sheet for `file`. */
async function openShareSheet(file: File): Promise<boolean> {
  // On a computer the file goes to DGII's portal, so a download serves better than a share sheet.
  const isTouchDevice = window.matchMedia('(pointer: coarse)').matches;
  if (!isTouchDevice || !navigator.canShare?.({ files: [file] })) return false;
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export const sharing: Sharing = {
  async shareFile(sharedFile) {
    const file = await createFile(sharedFile);
    if (!(await openShareSheet(file))) clickLink(file, { download: file.name });
  },
  async openArchivedFile(path) {
    const file = await readArchivedFile(path);
    // An XML document that is displayed can run scripts with the app's origin.
    const isXml = getArchiveExtension(path) === 'xml';
    clickLink(file, isXml ? { download: file.name } : { target: '_blank' });
  },
};
