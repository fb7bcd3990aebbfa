import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { getToday } from '@cuadre/core';
import pLimit from 'p-limit';
import { createReaderPool, type InvoiceReader, ReadError } from './index.ts';

const MAX_PROCESS_COUNT = 4;

async function readInvoiceFile(reader: InvoiceReader, file: string): Promise<object> {
  try {
    // npm runs scripts in the repository root, and INIT_CWD is where the command was typed.
    const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', file));
    const options = { today: getToday(new Date()) };
    const { fields, confidence, notices } = await reader.readInvoice([bytes], options);
    return { file, fields, confidence, notices };
  } catch (error) {
    if (error instanceof ReadError) return { file, error: error.code, message: error.message };
    return { file, error: 'unreadable_file', message: String(error) };
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s read -- FILE...');
  process.exit(2);
}

const processCount = Math.min(files.length, availableParallelism(), MAX_PROCESS_COUNT);
const reader = createReaderPool({ processCount });
const limit = pLimit(processCount);
const results = files.map((file) => limit(readInvoiceFile, reader, file));
for (const result of results) console.log(JSON.stringify(await result));
await reader.close();
