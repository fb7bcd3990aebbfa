import { createHash } from 'node:crypto';
import type { Credentials, Services } from '../../../mobile/src/services/index.ts';

export interface DiskLimits {
  /** A longer value can be written but not read, as on Android. */
  valueLength: number;
  totalLength: number;
}

type DiskServices = Pick<Services, 'storage' | 'tokenStorage' | 'archive' | 'pickedFiles'>;

/** A device's persistent state, which outlives a restart of the app. */
export class MemoryDisk {
  readonly values = new Map<string, string>();
  readonly files = new Map<string, Uint8Array>();
  /** What the camera and the pickers have written, by URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();
  credentials: Credentials | null = null;
  limits: DiskLimits = { valueLength: Infinity, totalLength: Infinity };
  isFull = false;
  isUnreadable = false;
  storedLength = 0;
  readLength = 0;
  writtenLength = 0;

  /** `beforeWrite` is awaited before each atomic step, so a test can stop the app between any two. */
  createServices(beforeWrite: () => Promise<void>): DiskServices {
    const write = async (change: () => unknown) => {
      await beforeWrite();
      change();
    };
    return {
      storage: {
        readKeys: async (keys) => this.readValues(keys),
        readPrefixes: async (prefixes) =>
          this.readValues(prefixes.flatMap((prefix) => this.listKeys(prefix))),
        listKeys: async (prefix) => this.listKeys(prefix),
        writeKeys: async (writes) => {
          for (const [key, value] of writes) await write(() => this.writeValue(key, value));
        },
      },
      tokenStorage: {
        readCredentials: async () => this.credentials,
        writeCredentials: (credentials) => write(() => (this.credentials = credentials)),
        clearCredentials: () => write(() => (this.credentials = null)),
      },
      archive: {
        hasFile: async (path) => this.files.has(path),
        readFile: async (path) => requireFile(this.files, path),
        writeFile: (path, bytes) => write(() => this.writeFile(path, bytes)),
        moveFile: (sourcePath, targetPath) => write(() => this.moveFile(sourcePath, targetPath)),
        deleteDirectory: (path) => write(() => this.deleteDirectory(path)),
        getUploadFile: async (path) => new Blob([requireFile(this.files, path)]),
        createUri: async (path) => `file:///${path}`,
        releaseUri: () => undefined,
      },
      pickedFiles: {
        readBytes: async ({ uri }) => requireFile(this.temporaryFiles, uri),
        convertToJpeg: async ({ uri }) => requireFile(this.temporaryFiles, uri),
        computeDigest: async (bytes) =>
          Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
        deleteTemporaryCopy: ({ uri }) => write(() => this.temporaryFiles.delete(uri)),
      },
    };
  }

  private listKeys(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  private readValues(keys: string[]) {
    if (this.isUnreadable) throw new Error('The database cannot be opened');
    const entries = keys
      .filter((key) => this.values.has(key))
      .map((key) => [key, this.values.get(key)]);
    for (const [, value] of entries) {
      if (value.length > this.limits.valueLength)
        throw new Error('The row exceeds the cursor window');
      this.readLength += value.length;
    }
    return entries;
  }

  private writeValue(key: string, value: string | null) {
    const growth = (value?.length ?? 0) - (this.values.get(key)?.length ?? 0);
    const isOverLimit = this.storedLength + growth > this.limits.totalLength;
    if (value !== null && (this.isFull || isOverLimit)) throw new Error('The disk is full');
    this.storedLength += growth;
    this.writtenLength += value?.length ?? 0;
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
  }

  private writeFile(path: string, bytes: Uint8Array) {
    if (this.isFull) throw new Error('The disk is full');
    this.files.set(path, bytes);
  }

  private moveFile(sourcePath: string, targetPath: string) {
    if (this.files.has(targetPath)) throw new Error(`${targetPath} already exists`);
    this.files.set(targetPath, requireFile(this.files, sourcePath));
    this.files.delete(sourcePath);
  }

  private deleteDirectory(directory: string) {
    for (const path of this.files.keys())
      if (path.startsWith(`${directory}/`)) this.files.delete(path);
  }
}

function requireFile(files: Map<string, Uint8Array>, path: string): Uint8Array {
  const bytes = files.get(path);
  if (!bytes) throw new Error(`${path} does not exist`);
  return bytes;
}
