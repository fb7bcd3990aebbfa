import type { InvoiceReader } from '@cuadre/reader';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { CrashReporter } from './integrations/crash-reporter.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { RateSource } from './integrations/rate-source.ts';
import type { PurchaseVerifiers } from './integrations/stores/purchase-verifier.ts';
import type { RateLimits } from './lib/rate-limits.ts';

export interface ServerConfig {
  host: string;
  port: number;
  databaseUrl: string;
  /** Signs tokens, and keys the HMAC of codes and addresses. */
  jwtSecret: string;
  /** The origin at which users reach this server. */
  publicUrl: string;
  /** Origins besides `publicUrl` that serve the browser app. */
  extraAppOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustedProxies: string[];
  /** The directory of the exported browser app. Null serves the API alone. */
  webRoot: string | null;
  rateLimits: RateLimits;
  /** Who runs the service, as the privacy policy and the terms name them. */
  operator: { name: string; email: string };
}

/** The implementations that an entry selects. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  mailer: Mailer;
  reader: InvoiceReader;
  rateSources: RateSource[];
  purchaseVerifiers: PurchaseVerifiers;
  crashReporter: CrashReporter | null;
  getNow(): Date;
}

/** What each service function and route plugin receives. */
export interface Context extends ServerDependencies {
  database: Database;
}
