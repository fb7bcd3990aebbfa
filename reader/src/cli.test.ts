import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('prints one JSON line per file, in order', async () => {
  const files = ['dev/samples/factura-papeleria.xml', 'missing.pdf', 'package.json'];
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'read', '--', ...files]);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: files[0], fields: { buyerTaxId: { value: '130999996' } }, confidence: 1 },
    { file: files[1], error: 'unreadable_file' },
    { file: files[2], error: 'unsupported_file' },
  ]);
});
