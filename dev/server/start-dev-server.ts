import { randomUUID } from 'node:crypto';
import {
  createLogger,
  createSmtpMailer,
  DEFAULT_RATE_LIMITS,
  importRateSource,
  startServer,
  type Context,
  type RateLimits,
  type ServerConfig,
  type ServerDependencies,
} from '@cuadre/backend';
import type { PlanId } from '@cuadre/core';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from './database.ts';
import { createLazyReader } from './lazy-reader.ts';
import { localPurchaseVerifier } from './local-purchase-verifier.ts';
import { startMailCatcher, type MailCatcher, type MailCatcherOptions } from './mail-catcher.ts';
import { setUserPlan } from './set-user-plan.ts';
import { standInRateSource } from './stand-in-rates.ts';

const UNLIMITED = { maxRequests: Infinity, windowMinutes: 1 };

// Every developer and test signs in from loopback.
const DEV_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  codeBurstPerEmailAndCaller: UNLIMITED,
  codesPerEmailAndCaller: UNLIMITED,
  codesPerEmail: UNLIMITED,
  codesPerCaller: UNLIMITED,
};

export interface DevServerOptions extends Partial<Omit<ServerConfig, 'databaseUrl'>> {
  /** Created if absent, and kept. By default a temporary database is created, then dropped. */
  databaseName?: string;
  mail?: MailCatcherOptions;
  dependencies?: Partial<Omit<ServerDependencies, 'config'>>;
}

export interface DevServer {
  url: string;
  context: Context;
  mailCatcher: MailCatcher;
  /** Sets a plan without a purchase. Creates the user if `email` has none. */
  setPlan(email: string, plan: PlanId): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real backend and reader on PostgreSQL, with stand-ins for the hosted services. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { databaseName, mail, dependencies, ...configOverrides } = options;
  const temporaryDatabaseName = `cuadre_test_${randomUUID()}`;
  const databaseUrl = await ensureDatabase(databaseName ?? temporaryDatabaseName);
  const mailCatcher = await startMailCatcher(mail);
  const port = options.port ?? (await getPort());

  const server = await startServer({
    config: {
      host: '127.0.0.1',
      jwtSecret: randomUUID(),
      publicUrl: `http://127.0.0.1:${port}`,
      extraAppOrigins: [],
      trustedProxies: [],
      webRoot: null,
      rateLimits: DEV_RATE_LIMITS,
      operator: { name: 'Cuadre', email: 'ayuda@cuadre.test' },
      ...configOverrides,
      port,
      databaseUrl,
    },
    logger: createLogger('error'),
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Cuadre <acceso@cuadre.test>'),
    reader: createLazyReader(),
    rateSources: [standInRateSource],
    purchaseVerifiers: { google: localPurchaseVerifier },
    crashReporter: null,
    getNow: () => new Date(),
    ...dependencies,
  });

  const { context } = server;
  // The start-up job imports in the background, and callers need the rates at once.
  for (const source of context.rateSources) await importRateSource(context, source);
  return {
    url: context.config.publicUrl,
    context,
    mailCatcher,
    setPlan: (email, plan) => setUserPlan(context, email, plan),
    async close() {
      await server.close();
      await mailCatcher.close();
      if (!databaseName) await dropDatabase(temporaryDatabaseName);
    },
  };
}
