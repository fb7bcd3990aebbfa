import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from './token-storage.ts';

it('keeps the credentials in the secure store until they are cleared', async () => {
  await tokenStorage.writeCredentials({ userId: 'user', token: 'token' });
  expect(await tokenStorage.readCredentials()).toEqual({ userId: 'user', token: 'token' });

  await tokenStorage.clearCredentials();
  expect(await tokenStorage.readCredentials()).toBeNull();
});

it('ignores the credentials of a previous installation', async () => {
  await tokenStorage.writeCredentials({ userId: 'user', token: 'token' });
  await AsyncStorage.clear();

  expect(await tokenStorage.readCredentials()).toBeNull();
});
