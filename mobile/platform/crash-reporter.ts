import { CRASH_REPORT_OPTIONS, scrubCrashReport } from '@cuadre/core';
import Constants from 'expo-constants';
import type { CrashReporter } from '../src/services/index.ts';

/** What @bugsnag/expo and @bugsnag/browser have in common. */
interface BugsnagSdk {
  start(options: typeof CRASH_REPORT_OPTIONS & { apiKey: string; appVersion?: string }): {
    addOnError(callback: typeof scrubCrashReport): void;
    notify(error: Error): void;
  };
}

/** Calls `loadSdk` only when the build has a key. Returns null otherwise. */
export function startCrashReporter(
  loadSdk: () => Promise<{ default: BugsnagSdk }>,
): CrashReporter | null {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return null;
  const options = { ...CRASH_REPORT_OPTIONS, apiKey, appVersion: Constants.expoConfig?.version };
  const clientPromise = loadSdk().then(({ default: sdk }) => {
    const client = sdk.start(options);
    client.addOnError(scrubCrashReport);
    return client;
  });
  return {
    reportError: (error) => void clientPromise.then((client) => client.notify(error)),
  };
}
