import { startCrashReporter } from '@cuadre/mobile/platform/crash-reporter.ts';
import type { CrashReporter } from '@cuadre/mobile/src/services/index.ts';

declare global {
  /** A browser test sets it before the page loads, to receive what Bugsnag would. */
  var crashReportUrl: string | undefined;
}

export function startLocalCrashReporter(): CrashReporter | null {
  const url = globalThis.crashReportUrl;
  if (!url) return null;
  return startCrashReporter(() => import('@bugsnag/browser'), {
    apiKey: '0'.repeat(32),
    endpoints: { notify: url, sessions: url },
  });
}
