import { File, Paths } from 'expo-file-system';
import { archive } from './archive.ts';

const BYTES = Uint8Array.of(1, 2, 3);
const SOURCE_PATH = 'receipts/first/202612/a.pdf';
const TARGET_PATH = 'receipts/second/202701/b.pdf';

beforeEach(async () => {
  await archive.deleteDirectory('receipts');
  await archive.writeFile(SOURCE_PATH, BYTES);
});

it('moves a file into a directory that does not exist yet', async () => {
  await archive.moveFile(SOURCE_PATH, TARGET_PATH);
  expect(await archive.readFile(TARGET_PATH)).toEqual(BYTES);
  expect(await archive.hasFile(SOURCE_PATH)).toBe(false);
});

it('does not move a file over another', async () => {
  await archive.writeFile(TARGET_PATH, Uint8Array.of(9));
  await expect(archive.moveFile(SOURCE_PATH, TARGET_PATH)).rejects.toThrow();
  expect(await archive.readFile(TARGET_PATH)).toEqual(Uint8Array.of(9));
});

it('rejects a write that stops short', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeFirstByte(bytes) {
    write.call(this, bytes.slice(0, 1));
  });
  await expect(archive.writeFile(TARGET_PATH, BYTES)).rejects.toThrow('Wrote 1 of 3 bytes');
});

it("describes an upload in the form that React Native's FormData takes", async () => {
  expect(await archive.getUploadFile(SOURCE_PATH)).toEqual({
    uri: Paths.document.uri + SOURCE_PATH,
    name: 'a.pdf',
    type: 'application/pdf',
  });
});
