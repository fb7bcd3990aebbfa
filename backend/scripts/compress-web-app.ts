import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { WEB_APP_DIRECTORY } from '../src/paths.ts';

const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;

// The server sends a file's .br or .gz sibling to a browser that accepts it.
const directory = process.argv[2] ?? WEB_APP_DIRECTORY;
const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
  .filter((name) => COMPRESSIBLE_FILE.test(name))
  .map((name) => join(directory, name));

for (const filePath of filePaths) {
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(content));
  writeFileSync(`${filePath}.gz`, gzipSync(content, { level: 9 }));
}
