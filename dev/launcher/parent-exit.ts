import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;
const initialParentPid = process.ppid;

/** npm forwards a signal to the shell that runs its script, and dash exits without passing it on. */
export async function waitForParentExit(): Promise<void> {
  while (process.ppid === initialParentPid)
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
}
