import { Worker } from 'node:worker_threads';

const MAX_RESIDENT_BYTES = 1024 * 1024 * 1024;
const POLL_INTERVAL_MS = 100;

// Inline, so that the reader process bundles into one file.
const WATCHDOG_SCRIPT = `
  setInterval(() => {
    const isOrphan = process.ppid !== ${process.ppid};
    const isOversized = process.memoryUsage.rss() > ${MAX_RESIDENT_BYTES};
    if (isOrphan || isOversized) process.kill(process.pid, 'SIGKILL');
  }, ${POLL_INTERVAL_MS});
`;

/**
 * Kills this process when its parent dies or its memory passes `MAX_RESIDENT_BYTES`. It runs on
 * its own thread because inference and PDF rendering block the main one.
 */
export function startWatchdog(): void {
  new Worker(WATCHDOG_SCRIPT, { eval: true, execArgv: [] }).unref();
}
