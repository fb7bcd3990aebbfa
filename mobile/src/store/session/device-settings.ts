import {
  AppError,
  parseStoredJson,
  runWithErrorCode,
  type Credentials,
  type KeyValueStorage,
  type Services,
  type TokenStorage,
} from '../../services/index.ts';
import { STORAGE_LOCK } from '../account-context.ts';
import type { AppThunk } from '../state.ts';
import { DEFAULT_PREFERENCES, preferencesChanged, type Preferences } from './session-slice.ts';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const PREFERENCES_KEY = 'preferences';

/** Rejects data in another format before anything reads or overwrites it. */
export function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return runWithErrorCode('storage_read_failed', async () => {
    const values = new Map(await storage.readKeys([FORMAT_VERSION_KEY, PREFERENCES_KEY]));
    const version = parseStoredJson(values.get(FORMAT_VERSION_KEY) ?? String(FORMAT_VERSION));
    if (version !== FORMAT_VERSION) {
      const message = `Expected storage format ${FORMAT_VERSION}, found ${version}`;
      throw new AppError('storage_version_unsupported', message);
    }
    const preferences = parseStoredJson<Partial<Preferences>>(values.get(PREFERENCES_KEY) ?? '{}');
    return { ...DEFAULT_PREFERENCES, ...preferences };
  });
}

export function writeFormatVersion(storage: KeyValueStorage): Promise<void> {
  return storage.writeKeys([[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]]);
}

export function readCredentials(tokenStorage: TokenStorage): Promise<Credentials | null> {
  return runWithErrorCode('storage_read_failed', () => tokenStorage.readCredentials());
}

/** Signs out first, because the default preferences turn the biometric lock off. */
export function resetDeviceSettings({ storage, tokenStorage }: Services): Promise<void> {
  return runWithErrorCode('storage_write_failed', async () => {
    await tokenStorage.clearCredentials();
    await storage.writeKeys([[PREFERENCES_KEY, null]]);
    await writeFormatVersion(storage);
  });
}

export function updatePreferences(edit: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { services }) =>
    services.coordinator.runExclusive(STORAGE_LOCK, async () => {
      const preferences = { ...getState().session.preferences, ...edit };
      await runWithErrorCode('storage_write_failed', () =>
        services.storage.writeKeys([[PREFERENCES_KEY, JSON.stringify(preferences)]]),
      );
      dispatch(preferencesChanged(preferences));
    });
}
