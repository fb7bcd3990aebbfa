import type { Unsubscribe } from './device.ts';

export type StorageEntry = [key: string, value: string];
/** A null value deletes the key. */
export type StorageWrite = [key: string, value: string | null];

/** Values are JSON text. A failed read rejects; it never looks like an absent key. */
export interface KeyValueStorage {
  /** Omits the keys that are absent. */
  readKeys(keys: string[]): Promise<StorageEntry[]>;
  readPrefixes(prefixes: string[]): Promise<StorageEntry[]>;
  listKeys(prefix: string): Promise<string[]>;
  /** Atomic for each key, but not across keys. */
  writeKeys(writes: StorageWrite[]): Promise<void>;
}

export interface Credentials {
  userId: string;
  token: string;
}

export interface TokenStorage {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}

export type InstanceMessage = { type: 'keysChanged'; keys: string[] } | { type: 'sessionChanged' };

/** Coordinates the instances of the app that share one storage: the tabs of a browser. */
export interface InstanceCoordinator {
  /** Runs the tasks of one `lockName` one at a time, in order of request. Not reentrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Delivers `message` to every instance except this one. */
  broadcast(message: InstanceMessage): void;
  subscribe(listener: (message: InstanceMessage) => void): Unsubscribe;
}
