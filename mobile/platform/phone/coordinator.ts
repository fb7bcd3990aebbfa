import { Mutex } from 'async-mutex';
import type { InstanceCoordinator } from '../../src/services/index.ts';

/** A phone runs one instance of the app, so locks are in memory and no message has a receiver. */
export function createCoordinator(): InstanceCoordinator {
  const mutexes = new Map<string, Mutex>();
  return {
    runExclusive(lockName, task) {
      const mutex = mutexes.get(lockName) ?? new Mutex();
      mutexes.set(lockName, mutex);
      return mutex.runExclusive(task);
    },
    broadcast: () => undefined,
    subscribe: () => () => undefined,
  };
}
