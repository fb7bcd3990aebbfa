import type { ChildProcess } from 'node:child_process';
import type { Reading } from '@cuadre/core';
import { ReadError } from '../invoice-reader.ts';
import { forkChild } from './fork-child.ts';
import type { ChildMessage, JobRequest } from './messages.ts';

const START_TIMEOUT_MS = 120_000;

export interface Job {
  request: JobRequest;
  resolve(reading: Reading): void;
  reject(error: unknown): void;
}

interface ReaderProcessOptions {
  entryPath: string;
  timeoutMs: number;
  priority: number;
  onIdle(): void;
}

/** The parent's handle on one child process. */
export class ReaderProcess {
  state: 'starting' | 'idle' | 'busy' | 'stopped' = 'starting';
  hasStarted = false;
  readonly exited: Promise<void>;
  private readonly child: ChildProcess;
  private readonly options: ReaderProcessOptions;
  private job: Job | undefined;
  private timer: NodeJS.Timeout;

  constructor(options: ReaderProcessOptions) {
    this.options = options;
    this.timer = setTimeout(() => this.stop('did not start'), START_TIMEOUT_MS);
    this.child = forkChild(options.entryPath, options.priority);
    this.child.on('message', (message: ChildMessage) => this.handleMessage(message));
    this.child.on('error', (error) => this.stop(`failed: ${error.message}`));
    this.exited = new Promise((resolve) => {
      // Unlike "exit", "close" also follows a failure to spawn.
      this.child.once('close', (exitCode, signal) => {
        this.stop(`exited with ${signal ?? `code ${exitCode}`}`);
        resolve();
      });
    });
  }

  runJob(job: Job): void {
    const { timeoutMs } = this.options;
    this.state = 'busy';
    this.job = job;
    this.timer = setTimeout(() => this.stop(`timed out after ${timeoutMs} ms`), timeoutMs);
    this.child.send(job.request);
  }

  /** Kills the child and rejects its job. `reason` completes "The reader process ...". */
  stop(reason: string): void {
    this.state = 'stopped';
    this.takeJob()?.reject(new ReadError('extraction_failed', `The reader process ${reason}.`));
    this.child.kill('SIGKILL');
  }

  private takeJob(): Job | undefined {
    const { job } = this;
    clearTimeout(this.timer);
    this.job = undefined;
    return job;
  }

  private handleMessage(message: ChildMessage): void {
    if (this.state === 'stopped') return;
    this.hasStarted = true;
    const job = this.takeJob();
    if (message.type === 'finished') {
      const { outcome, isOversized } = message;
      if ('reading' in outcome) job?.resolve(outcome.reading);
      else job?.reject(new ReadError(outcome.code, outcome.message));
      if (isOversized) return this.stop('holds too much memory');
    }
    this.state = 'idle';
    this.options.onIdle();
  }
}
