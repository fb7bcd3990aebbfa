import { LIMITS } from '@cuadre/core';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickPhotos } from './pick-files.ts';

jest.mock('expo-image-picker');

test.each([
  ['ios', LIMITS.filesPerBatch],
  ['android', 0],
])('the gallery opens on %s with a selection limit of %i', async (platform, expectedLimit) => {
  jest.replaceProperty(Platform, 'OS', platform);
  launchImageLibraryAsync.mockResolvedValue({ assets: null });
  await pickPhotos();

  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(expectedLimit);
});
