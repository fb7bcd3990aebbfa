import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBlankImage } from '../../../test/reader/files.ts';
import { identifyFileKind } from './file-kind.ts';

const image = createBlankImage(8, 8);

test.each([
  ['JPEG', 'image', await image.jpeg().toBuffer()],
  ['PNG', 'image', await image.png().toBuffer()],
  [
    'PNG with long metadata',
    'image',
    await image
      .clone()
      .withExif({ IFD0: { Copyright: 'x'.repeat(5000) } })
      .png()
      .toBuffer(),
  ],
  ['WebP', 'image', await image.webp().toBuffer()],
  ['PDF', 'pdf', Buffer.from('%PDF-1.7\n')],
  ['PDF after blank lines', 'pdf', Buffer.from('\r\n\r\n%PDF-1.4\n')],
  ['XML', 'xml', Buffer.from('<?xml version="1.0"?><ECF/>')],
  ['XML with a BOM and no declaration', 'xml', Buffer.from('\ufeff\n<ECF/>')],
  ['UTF-16 XML', 'xml', Buffer.from('\ufeff<?xml version="1.0"?><ECF/>', 'utf16le')],
])('identifies %s as %s', async (_, expectedKind, file) => {
  expect(await identifyFileKind(file)).toBe(expectedKind);
});

test.each([
  ['HEIC', 'unsupported_file', readFileSync('test/fixtures/gray-128x64.heic')],
  ['GIF', 'unsupported_file', await image.gif().toBuffer()],
  ['plain text', 'unsupported_file', Buffer.from('Factura')],
  ['an empty file', 'unreadable_file', Buffer.alloc(0)],
])('refuses %s with %s', async (_, code, file) => {
  await expect(identifyFileKind(file)).rejects.toMatchObject({ code });
});

test('fails on arbitrary bytes only with a ReadError', async () => {
  const signatures = fc.constantFrom(
    '',
    'PK\x03\x04',
    '\x89PNG\r\n\x1a\n',
    'II*\0',
    '\x1f\x8b\x08',
    'ID3',
  );
  await fc.assert(
    fc.asyncProperty(
      signatures,
      fc.uint8Array({ maxLength: 80, size: 'max' }),
      async (signature, bytes) => {
        const file = Buffer.concat([Buffer.from(signature, 'latin1'), bytes]);
        const result = await identifyFileKind(file).catch((error) => error.name);
        expect(['image', 'pdf', 'xml', 'ReadError']).toContain(result);
      },
    ),
  );
});
