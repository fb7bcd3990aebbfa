import type { Connectivity } from '../../src/services/index.ts';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
