// Owns a pool, and is killed while its child is blocked in a job.
import { fileURLToPath } from 'node:url';
import { createReaderPool } from '@cuadre/reader';

const entryPath = fileURLToPath(new URL('scripted-child.ts', import.meta.url));
const pool = createReaderPool({ processCount: 1, entryPath });
await pool.readInvoice([Buffer.from('killParentAndBlock')]);
