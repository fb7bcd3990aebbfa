import { REDACTED, scrubException, type ReportedException } from './scrub-exception.ts';

/** The members of a Bugsnag event that can carry data, the same in all three of its SDKs. */
interface CrashReport {
  readonly originalError: unknown;
  errors: ReportedException[];
  app: object;
  device: object;
  request: object;
  response: object;
  breadcrumbs: unknown[];
  threads: unknown[];
  context?: string;
  setUser(id?: string): void;
  clearMetadata(section: string): void;
  /** Returns the payload. Every event has this method, but the SDKs' types omit it. */
  toJSON?(): { metaData: object };
}

const APP_KEYS = ['version', 'versionCode', 'bundleVersion', 'releaseStage', 'type', 'duration'];
const DEVICE_KEYS = [
  'manufacturer',
  'model',
  'osName',
  'osVersion',
  'runtimeVersions',
  'userAgent',
];

/** Bugsnag options under which nothing is recorded or sent until an error occurs. */
export const CRASH_REPORT_OPTIONS = {
  autoTrackSessions: false,
  enabledBreadcrumbTypes: [],
  maxBreadcrumbs: 0,
  logger: null,
};

function pickKeys(values: object, keys: string[]): object {
  return Object.fromEntries(Object.entries(values).filter(([key]) => keys.includes(key)));
}

function applyAllowList(report: CrashReport): void {
  if (!report.toJSON) throw new Error('report has no toJSON method');
  for (const section of Object.keys(report.toJSON().metaData)) report.clearMetadata(section);
  report.errors = report.errors.map((exception, index) =>
    scrubException(exception, index === 0 ? report.originalError : undefined),
  );
  report.app = pickKeys(report.app, APP_KEYS);
  report.device = pickKeys(report.device, DEVICE_KEYS);
  // Where these two are absent, Bugsnag stores the sender's IP address in them.
  report.request = { clientIp: REDACTED };
  report.setUser(REDACTED);
  report.response = {};
  report.breadcrumbs = [];
  report.threads = [];
  report.context = undefined;
}

/**
 * Reduces `report` to an allow-list, in place, and returns whether it may be sent. Register it with
 * `addOnError` after `start`: the `onError` option runs before some of the SDK's own callbacks.
 */
export function scrubCrashReport(report: CrashReport): boolean {
  try {
    applyAllowList(report);
    return true;
  } catch {
    // Bugsnag sends the report as it is when a callback throws.
    return false;
  }
}
