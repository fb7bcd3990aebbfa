import type { Reading } from '@cuadre/core';
import { ReadError } from '../invoice-reader.ts';
import type { ChildMessage, JobOutcome, JobRequest } from './messages.ts';
import { startWatchdog } from './watchdog.ts';

type JobHandler = (request: JobRequest) => Promise<Reading>;

interface MemoryLimits {
  /** A process that holds more than this after a job is replaced. */
  idleBytes: number;
  /** A process that passes this is killed, and its job fails. */
  peakBytes: number;
}

const MEMORY_LIMITS: MemoryLimits = { idleBytes: 600e6, peakBytes: 1000e6 };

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
export function serveJobs(handleJob: JobHandler, limits = MEMORY_LIMITS): void {
  startWatchdog(limits.peakBytes);
  // A signal to the whole process group must not abort a job that the server is draining.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('message', async (request: JobRequest) => {
    const outcome = await runJob(handleJob, request);
    const isOversized = process.memoryUsage.rss() > limits.idleBytes;
    sendMessage({ type: 'finished', outcome, isOversized });
  });
  sendMessage({ type: 'ready' });
}
