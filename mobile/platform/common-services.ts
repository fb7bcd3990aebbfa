import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createApi, type Services } from '../src/services/index.ts';

type CommonServices = Pick<Services, 'serverUrl' | 'api' | 'clock' | 'createId' | 'appVisibility'>;

/** The services that are the same on a phone and in a browser. */
export function createCommonServices(serverUrl: string): CommonServices {
  return {
    serverUrl,
    api: createApi({ baseURL: serverUrl }),
    createId: randomUUID,
    clock: {
      now: () => new Date(),
      startTimer(callback, delayMs) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
      },
    },
    appVisibility: {
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(state === 'active'),
        );
        return () => subscription.remove();
      },
    },
  };
}
