/** Reports uncaught errors by itself. A report holds code locations, never the user's data. */
export interface CrashReporter {
  /** Reports an unexpected error that the app caught. */
  reportError(error: Error): void;
}
