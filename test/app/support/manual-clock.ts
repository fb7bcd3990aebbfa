import type { Clock } from '../../../mobile/src/services/index.ts';

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** A clock that moves only when a test advances it. */
export class ManualClock implements Clock {
  time: number;
  private readonly timers = new Set<Timer>();

  constructor(startInstant: string) {
    this.time = Date.parse(startInstant);
  }

  now() {
    return new Date(this.time);
  }

  startTimer(callback: () => void, delayMs: number) {
    // A fractional delay is a backoff with random jitter. Rounding it up makes runs reproducible.
    const roundedDelayMs = Number.isInteger(delayMs)
      ? delayMs
      : 2 ** Math.ceil(Math.log2(delayMs / 1000)) * 1000;
    const timer = { dueTime: this.time + roundedDelayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs the earliest timer that is due by `endTime`. Returns false if there is none. */
  runNextTimer(endTime: number): boolean {
    const [timer] = [...this.timers].sort((first, second) => first.dueTime - second.dueTime);
    if (!timer || timer.dueTime > endTime) return false;
    this.timers.delete(timer);
    this.time = Math.max(this.time, timer.dueTime);
    timer.callback();
    return true;
  }
}
