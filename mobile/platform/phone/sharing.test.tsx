import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { isSystemDialogOpen } from '../../src/services/index.ts';
import { sharing } from './sharing.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'DGII_F_606_130999996_202612.TXT';

async function shareContent(content) {
  await sharing.shareFile({ fileName: FILE_NAME, mimeType: 'text/plain', content });
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares text under its exact file name', async () => {
  const file = await shareContent('606|Peña\r\n');
  expect([file.name, await file.text()]).toEqual([FILE_NAME, '606|Peña\r\n']);
});

it('joins the chunks of a stream', async () => {
  async function* generateChunks() {
    yield Uint8Array.of(1, 2);
    yield Uint8Array.of(3);
  }
  const file = await shareContent(generateChunks());
  expect(await file.bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('marks the share sheet as a system dialog, which the app lock ignores', async () => {
  let wasDialogOpen = false;
  shareAsync.mockImplementationOnce(() => (wasDialogOpen = isSystemDialogOpen()));
  await shareContent('606');
  expect(wasDialogOpen).toBe(true);
});
