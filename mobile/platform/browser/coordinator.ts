import type { InstanceCoordinator, InstanceMessage } from '../../src/services/index.ts';

export function createCoordinator(): InstanceCoordinator {
  const channel = new BroadcastChannel('cuadre');
  return {
    runExclusive: async (lockName, task) => await navigator.locks.request(lockName, task),
    broadcast: (message) => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = ({ data }: MessageEvent<InstanceMessage>): void => listener(data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
