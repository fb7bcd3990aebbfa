import { createDocumentOpener } from '../documents/index.ts';
import { readInvoice } from '../read-invoice.ts';
import { serveJobs } from './serve-jobs.ts';
import { warmUpReader } from './warm-up.ts';

const opener = await createDocumentOpener();
await warmUpReader(opener);
serveJobs(({ files, options }) => readInvoice(opener, files, options));
