import { availableParallelism, getPriority } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import type { Reading } from '@cuadre/core';
import { type InvoiceReader, ReadError, type ReadOptions } from '../invoice-reader.ts';
import { CHILD_ENTRY_PATH } from './fork-child.ts';
import { type Job, ReaderProcess } from './reader-process.ts';

export interface ReaderPoolOptions {
  /** Each process uses one core and up to 600 MB. */
  processCount?: number;
  /** How many jobs may wait for a process. */
  maxQueueLength?: number;
  /** How many bytes the files of the waiting jobs may hold. */
  maxQueueBytes?: number;
  /** How long one job may run, not counting its wait. */
  timeoutMs?: number;
  /** The processes' scheduling priority, from `os.constants.priority`. By default, the caller's. */
  priority?: number;
  /** The script that each process runs. */
  entryPath?: string;
}

const DEFAULT_PROCESS_COUNT = 2;
const FIRST_RESTART_DELAY_MS = 500;
const MAX_RESTART_DELAY_MS = 15_000;

class ReaderPool implements InvoiceReader {
  private readonly options: Required<ReaderPoolOptions>;
  private readonly processes = new Set<ReaderProcess>();
  /** In order of arrival. */
  private readonly queue = new Set<Job>();
  private readonly shutdown = new AbortController();
  private readonly supervisors: Promise<void>[];

  constructor(options: Required<ReaderPoolOptions>) {
    this.options = options;
    this.supervisors = Array.from({ length: options.processCount }, () => this.superviseProcess());
  }

  async readInvoice(
    files: Uint8Array[],
    options: ReadOptions = {},
    signal?: AbortSignal,
  ): Promise<Reading> {
    if (signal?.aborted) throw createAbortError();
    this.checkCapacity(files);
    const abortListener = new AbortController();
    return new Promise<Reading>((resolve, reject) => {
      const job = { request: { files, options }, resolve, reject };
      // A running job is left to finish, which costs less than starting another process.
      const dropJob = (): void => this.rejectJob(job, createAbortError());
      signal?.addEventListener('abort', dropJob, { signal: abortListener.signal });
      this.queue.add(job);
      this.dispatchJobs();
    }).finally(() => abortListener.abort());
  }

  async close(): Promise<void> {
    this.shutdown.abort();
    for (const job of this.queue) this.rejectJob(job, createClosedError());
    for (const readerProcess of this.processes) readerProcess.stop('was shut down');
    await Promise.all(this.supervisors);
  }

  private getProcesses(...states: ReaderProcess['state'][]): ReaderProcess[] {
    return [...this.processes].filter(({ state }) => states.includes(state));
  }

  private checkCapacity(files: Uint8Array[]): void {
    if (this.shutdown.signal.aborted) throw createClosedError();
    const { processCount, maxQueueLength, maxQueueBytes } = this.options;
    const jobCount = this.queue.size + this.getProcesses('busy').length;
    const queuedFiles = [...this.queue].flatMap(({ request }) => request.files);
    const byteCount = [...queuedFiles, ...files].reduce((sum, file) => sum + file.length, 0);
    if (jobCount >= processCount + maxQueueLength || byteCount > maxQueueBytes) {
      throw new ReadError(
        'reader_busy',
        `The queue is full: ${this.queue.size} jobs, ${byteCount} bytes.`,
      );
    }
  }

  private rejectJob(job: Job, error: ReadError): void {
    this.queue.delete(job);
    job.reject(error);
  }

  private dispatchJobs(): void {
    for (const readerProcess of this.getProcesses('idle')) {
      const [job] = this.queue;
      if (!job) return;
      this.queue.delete(job);
      readerProcess.runJob(job);
    }
  }

  /** Keeps one process running until shutdown, and backs off while processes fail to start. */
  private async superviseProcess(): Promise<void> {
    const { signal } = this.shutdown;
    let restartDelayMs = FIRST_RESTART_DELAY_MS;
    while (!signal.aborted) {
      const readerProcess = new ReaderProcess({
        ...this.options,
        onIdle: () => this.dispatchJobs(),
      });
      this.processes.add(readerProcess);
      await readerProcess.exited;
      this.processes.delete(readerProcess);
      if (readerProcess.hasStarted) {
        restartDelayMs = FIRST_RESTART_DELAY_MS;
      } else {
        this.rejectUnservedJobs();
        await delay(restartDelayMs, undefined, { signal }).catch(() => undefined);
        restartDelayMs = Math.min(2 * restartDelayMs, MAX_RESTART_DELAY_MS);
      }
    }
  }

  private rejectUnservedJobs(): void {
    if (this.getProcesses('idle', 'busy').length > 0) return;
    const error = new ReadError('extraction_failed', 'No reader process could start.');
    for (const job of this.queue) this.rejectJob(job, error);
  }
}

function createAbortError(): ReadError {
  return new ReadError('extraction_failed', 'The job was aborted.');
}

function createClosedError(): ReadError {
  return new ReadError('reader_busy', 'The reader pool is closed.');
}

/** Reads in child processes, so that a slow or malformed file cannot block or crash the caller. */
export function createReaderPool({
  processCount = Math.min(availableParallelism(), DEFAULT_PROCESS_COUNT),
  maxQueueLength = 16 * processCount,
  maxQueueBytes = 256 * 1024 * 1024,
  timeoutMs = 90_000,
  priority = getPriority(),
  entryPath = CHILD_ENTRY_PATH,
}: ReaderPoolOptions = {}): InvoiceReader {
  return new ReaderPool({
    processCount,
    maxQueueLength,
    maxQueueBytes,
    timeoutMs,
    priority,
    entryPath,
  });
}
