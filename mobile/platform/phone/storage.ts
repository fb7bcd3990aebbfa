import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage, StorageEntry } from '../../src/services/index.ts';

const IOS_INLINE_VALUE_LENGTH = 1024;

/**
 * On iOS a short value is stored in one manifest, which each write replaces whole, and a long value
 * that becomes short is deleted before the manifest is saved. Padding, which JSON ignores, gives
 * every value a file of its own that is replaced atomically.
 */
function padValue(value: string): string {
  return Platform.OS === 'ios' ? value.padEnd(IOS_INLINE_VALUE_LENGTH + 1) : value;
}

async function findKeys(prefixes: string[]): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

async function readKeys(keys: string[]): Promise<StorageEntry[]> {
  if (keys.length === 0) return [];
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([key, value]): StorageEntry[] =>
    typeof value === 'string' ? [[key, value.trimEnd()]] : [],
  );
}

export const storage: KeyValueStorage = {
  readKeys,
  readPrefixes: async (prefixes) => readKeys(await findKeys(prefixes)),
  listKeys: (prefix) => findKeys([prefix]),
  async writeKeys(writes) {
    const updates = writes.flatMap(([key, value]): StorageEntry[] =>
      value === null ? [] : [[key, padValue(value)]],
    );
    const deletedKeys = writes.filter(([, value]) => value === null).map(([key]) => key);
    if (updates.length > 0) await AsyncStorage.multiSet(updates);
    if (deletedKeys.length > 0) await AsyncStorage.multiRemove(deletedKeys);
  },
};
