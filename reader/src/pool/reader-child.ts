import { createDocumentOpener } from '../documents/index.ts';
import { readInvoice } from '../read-invoice.ts';
import { serveJobs } from './serve-jobs.ts';

const opener = await createDocumentOpener();
serveJobs(({ files, options }) => readInvoice(opener, files, options));
