import Bugsnag, { type NodeConfig } from '@bugsnag/node';
import { CRASH_REPORT_OPTIONS, scrubCrashReport } from '@cuadre/core';
import type { Logger } from 'pino';

export interface CrashReporter {
  /** Reports an unexpected error that the server caught. */
  reportError(error: unknown): void;
}

/** Also reports an uncaught exception or rejection, and then exits as Node itself would. */
export function startCrashReporter(
  options: Pick<NodeConfig, 'apiKey' | 'endpoints'>,
  logger: Logger,
): CrashReporter {
  function exitOnError(error: unknown): never {
    logger.fatal({ err: error }, 'Uncaught error');
    process.exit(1);
  }

  const client = Bugsnag.createClient({
    ...CRASH_REPORT_OPTIONS,
    ...options,
    sendCode: false,
    onUncaughtException: exitOnError,
    onUnhandledRejection: exitOnError,
  });
  client.addOnError(scrubCrashReport);
  return {
    reportError: (error) =>
      client.notify(error instanceof Error ? error : new Error('Not an Error instance')),
  };
}
