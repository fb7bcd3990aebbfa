import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 100;

/**
 * Kills this process when its parent dies or its memory passes `maxResidentBytes`. It runs on its
 * own thread because inference and PDF rendering block the main one.
 */
export function startWatchdog(maxResidentBytes: number): void {
  // Inline, so that the reader process bundles into one file.
  const script = `
    setInterval(() => {
      const isOrphan = process.ppid !== ${process.ppid};
      const isOversized = process.memoryUsage.rss() > ${maxResidentBytes};
      if (isOrphan || isOversized) process.kill(process.pid, 'SIGKILL');
    }, ${POLL_INTERVAL_MS});
  `;
  new Worker(script, { eval: true, execArgv: [] }).unref();
}
