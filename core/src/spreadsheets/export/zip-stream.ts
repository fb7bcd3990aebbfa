import { strToU8, Zip, ZipDeflate } from 'fflate';

export interface ZipEntry {
  path: string;
  /** Text is compressed. Bytes are not: photos, PDFs and workbooks are compressed already. */
  content: string | (() => Promise<Uint8Array>);
}

/** Reads an entry only after the consumer has taken the previous one, so one is in memory at a time. */
export async function* createZipStream(
  entries: readonly ZipEntry[],
  modifiedAt: Date,
): AsyncIterable<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { path, content } of entries) {
    const isText = typeof content === 'string';
    // Deflate at level 0, because Java's ZipInputStream rejects a streamed entry that is stored.
    const file = new ZipDeflate(path, { level: isText ? 6 : 0 });
    file.mtime = modifiedAt;
    zip.add(file);
    file.push(isText ? strToU8(content) : await content(), true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}
