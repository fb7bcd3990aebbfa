import { LIMITS } from '@cuadre/core';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { pickedFiles } from './picked-files.ts';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createFile(directory, bytes = Uint8Array.of(1)) {
  const file = new File(directory, 'factura.jpg');
  file.write(bytes);
  return file;
}

function mockPhoto(width, height) {
  const saveAsync = async () => createFile(Paths.cache);
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

it.each([
  [4000, 3000, { width: 2309, height: 1732 }],
  [800, 600, { width: 800, height: 600 }],
])('stores a photo of %i x %i at %j', async (width, height, expectedSize) => {
  const { context } = mockPhoto(width, height);
  await pickedFiles.convertToJpeg({ uri: 'file:///photo.heic' });
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('rejects a photo over the pixel limit and releases its bitmap', async () => {
  const { image } = mockPhoto(10_000, 8000);
  await expect(pickedFiles.convertToJpeg({ uri: 'file:///photo.jpg' })).rejects.toMatchObject({
    code: 'image_too_large',
  });
  expect(image.release).toHaveBeenCalled();
});

it('rejects a file over the size limit', async () => {
  const file = createFile(Paths.cache, new Uint8Array(LIMITS.fileBytes + 1));
  await expect(pickedFiles.readBytes(file)).rejects.toMatchObject({ code: 'file_too_large' });
});

it('deletes a picked file only inside the cache directory', async () => {
  const files = [createFile(Paths.cache), createFile(Paths.document)];
  for (const file of files) await pickedFiles.deleteTemporaryCopy(file);
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
