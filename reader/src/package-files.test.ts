import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MODEL_PATHS } from './package-files.ts';

test.each([
  ['detector', '30a86f5731181461d08021402766601e4302a9b9b9666be8aff402696339cdff'],
  ['recognizer', '06b3e6af6c59a1ba5d53790ed8c2e4b2de389870b6cf5a97f349f3412cb269c0'],
  ['dictionary', '28b2362ad4ab2dc38769aa72feb535e3a9ddb3fd2a7585a05920e6393b1dc7f7'],
])('the %s has the SHA-256 that the reader was measured with', (name, expectedHash) => {
  const hash = createHash('sha256').update(readFileSync(MODEL_PATHS[name])).digest('hex');
  expect(hash).toBe(expectedHash);
});
