import * as SecureStore from 'expo-secure-store';
import { parseStoredJson, type TokenStorage } from '../../src/services/index.ts';
import { storage } from './storage.ts';

const CREDENTIALS_KEY = 'cuadre.credentials';
// A sync may still be running when the screen locks, and a token must not move with a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The iOS keychain survives an uninstall and the lock preference does not, so a reinstall would
// bypass the lock. This key is deleted with the app.
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

export const tokenStorage: TokenStorage = {
  async readCredentials() {
    const hasSignedIn = (await storage.readKeys([HAS_SIGNED_IN_KEY])).length > 0;
    if (!hasSignedIn) return null;
    return parseStoredJson((await SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS)) ?? 'null');
  },
  async writeCredentials(credentials) {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), OPTIONS);
    await storage.writeKeys([[HAS_SIGNED_IN_KEY, 'true']]);
  },
  clearCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS),
};
