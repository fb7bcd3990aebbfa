import { CRASH_REPORT_OPTIONS, scrubCrashReport } from '@cuadre/core';
import Constants from 'expo-constants';
import type { CrashReporter } from '../src/services/index.ts';

interface BugsnagProject {
  apiKey?: string;
  /** Defaults to Bugsnag's hosted service. */
  endpoints?: { notify: string; sessions: string };
}

/** What @bugsnag/expo and @bugsnag/browser have in common. */
interface BugsnagSdk {
  start(
    options: typeof CRASH_REPORT_OPTIONS & BugsnagProject & { apiKey: string; appVersion?: string },
  ): {
    addOnError(callback: typeof scrubCrashReport): void;
    notify(error: Error): void;
  };
}

/** Calls `loadSdk` only when `apiKey` is set. Returns null otherwise. */
export function startCrashReporter(
  loadSdk: () => Promise<{ default: BugsnagSdk }>,
  { apiKey, endpoints }: BugsnagProject = { apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY },
): CrashReporter | null {
  if (!apiKey) return null;
  const options = {
    ...CRASH_REPORT_OPTIONS,
    apiKey,
    endpoints,
    appVersion: Constants.expoConfig?.version,
  };
  const clientPromise = loadSdk().then(({ default: sdk }) => {
    const client = sdk.start(options);
    client.addOnError(scrubCrashReport);
    return client;
  });
  return {
    reportError: (error) => void clientPromise.then((client) => client.notify(error)),
  };
}
