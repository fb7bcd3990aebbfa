import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../../src/services/index.ts';

const CREDENTIALS_KEY = 'cuadre.credentials';
// A sync may still be running when the screen locks, and a token must not move with a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readCredentials: async () =>
    JSON.parse((await SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS)) ?? 'null'),
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), OPTIONS),
  clearCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS),
};
