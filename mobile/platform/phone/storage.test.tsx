import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage.ts';

beforeEach(() => AsyncStorage.clear());

it('reads the keys that exist, as they were written', async () => {
  await storage.writeKeys([['first', '{"name":"Peña "}']]);
  expect(await storage.readKeys(['first', 'absent'])).toEqual([['first', '{"name":"Peña "}']]);
});

it('reads only the keys under the given prefixes', async () => {
  await storage.writeKeys([
    ['a:1', '1'],
    ['b:1', '2'],
    ['c:1', '3'],
  ]);
  expect(Object.fromEntries(await storage.readPrefixes(['a:', 'c:']))).toEqual({
    'a:1': '1',
    'c:1': '3',
  });
});

it('deletes a key whose value is null', async () => {
  await storage.writeKeys([['first', '1']]);
  await storage.writeKeys([['first', null]]);
  expect(await storage.listKeys('')).toEqual([]);
});

it('keeps short values out of the iOS manifest', async () => {
  await storage.writeKeys([['first', '1']]);
  expect((await AsyncStorage.getItem('first')).length).toBeGreaterThan(1024);
});

it('does not read a value that was truncated to nothing as an absent key', async () => {
  AsyncStorage.multiGet.mockResolvedValueOnce([['first', '']]);
  expect(await storage.readKeys(['first'])).toEqual([['first', '']]);
});

it('rejects a failed read', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Database locked'));
  await expect(storage.readKeys(['first'])).rejects.toThrow('Database locked');
});
