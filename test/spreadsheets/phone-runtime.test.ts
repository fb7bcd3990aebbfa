import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { beforeAll, expect, test } from 'vitest';
import { createCsv, createXlsx } from './support.ts';

// The libraries' browser builds, which Metro also picks, in a context that has only the language's
// own globals: no Worker, DOM, Buffer or TextDecoder, and a Blob that takes no bytes.

const ENTRY_SOURCE = `
  import { installTextDecoder } from '../../mobile/platform/phone/text-decoder.ts';
  export * from '@cuadre/core/spreadsheets';
  export const copyBytes = (bytes) => Uint8Array.from(bytes);
  installTextDecoder();`;

function Blob() {
  throw new Error('React Native cannot create a Blob from bytes');
}

let entry;

beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: { contents: ENTRY_SOURCE, resolveDir: import.meta.dirname },
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'entry',
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
  });
  entry = runInNewContext(`${outputFiles[0].text}; entry`, { Blob });
});

test.each(['latin1', 'utf16le'])('reads a CSV file in %s', async (encoding) => {
  const byteOrderMark = encoding === 'utf16le' ? '\uFEFF' : '';
  const bytes = Buffer.from(byteOrderMark + createCsv([{ Cliente: 'Peña' }]), encoding);

  const { tables } = await entry.readSpreadsheet(entry.copyBytes(bytes), '');

  expect(tables[0].rows[0].cells).toContain('Peña');
});

test('reads a sheet large enough for fflate to inflate it in a Worker', async () => {
  const workbook = await createXlsx([['NCF', 'Fecha'], ...Array(1500).fill(Array(20).fill(1000))]);

  const { tables } = await entry.readSpreadsheet(entry.copyBytes(workbook), '');

  expect(tables[0].rows).toHaveLength(1500);
});

test('writes a workbook', async () => {
  const template = await entry.createImportTemplate('606');

  expect((await entry.readSpreadsheet(template, '')).problem.code).toBe('noRows');
});
