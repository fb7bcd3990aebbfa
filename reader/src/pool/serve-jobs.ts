import type { Reading } from '@cuadre/core';
import { ReadError } from '../invoice-reader.ts';
import type { ChildMessage, JobOutcome, JobRequest } from './messages.ts';
import { startWatchdog } from './watchdog.ts';

type JobHandler = (request: JobRequest) => Promise<Reading>;

/** The error's type and stack frames. Its message is left out, since it may quote the invoice. */
function describeUnexpectedError(error: unknown): string {
  if (!(error instanceof Error)) return 'The reader threw a value that is not an Error.';
  const frames = (error.stack ?? '')
    .split('\n')
    .filter((line) => line.startsWith('    at ') && !error.message.includes(line));
  return [`The reader threw ${error.name}.`, ...frames].join('\n');
}

async function runJob(handleJob: JobHandler, request: JobRequest): Promise<JobOutcome> {
  try {
    return { reading: await handleJob(request) };
  } catch (error) {
    return error instanceof ReadError
      ? { code: error.code, message: error.message }
      : { code: 'extraction_failed', message: describeUnexpectedError(error) };
  }
}

function sendMessage(message: ChildMessage): void {
  if (process.connected) process.send?.(message);
}

/** The child's side of the pool: reports that it is ready, then answers one job at a time. */
export function serveJobs(handleJob: JobHandler): void {
  startWatchdog();
  // A signal to the whole process group must not abort a job that the server is draining.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('message', async (request: JobRequest) => {
    const outcome = await runJob(handleJob, request);
    sendMessage({ type: 'finished', outcome, residentBytes: process.memoryUsage.rss() });
  });
  sendMessage({ type: 'ready' });
}
