import { createReaderPool } from '@cuadre/reader';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { ServerDependencies } from './context.ts';
import { createCentralBankSources } from './integrations/central-bank/rate-sources.ts';
import { startCrashReporter } from './integrations/crash-reporter.ts';
import { createSmtpMailer } from './integrations/mailer.ts';
import { createPurchaseVerifiers } from './integrations/stores/create-verifiers.ts';
import { createLogger } from './lib/logger.ts';
import { DEFAULT_RATE_LIMITS } from './lib/rate-limits.ts';
import { waitForShutdownSignal } from './lib/shutdown-signal.ts';
import { WEB_APP_DIRECTORY } from './paths.ts';
import { parseSettings, SettingsError, type Settings } from './settings.ts';
import { startServer } from './start-server.ts';

// On a contended core the API gets nine times a reader's CPU share, and readers still progress.
const READER_NICE_VALUE = 10;

function createDependencies(settings: Settings): ServerDependencies {
  const logger = createLogger(settings.LOG_LEVEL);
  const senderEmail = parseAddresses(settings.MAIL_FROM)[0]?.address ?? settings.MAIL_FROM;
  const { BUGSNAG_API_KEY: apiKey } = settings;
  if (!settings.RATES_URL) logger.warn('RATES_URL is not set, so no exchange rates are imported');
  return {
    config: {
      host: settings.HOST,
      port: settings.PORT,
      databaseUrl: settings.DATABASE_URL,
      jwtSecret: settings.JWT_SECRET,
      publicUrl: settings.PUBLIC_URL,
      extraAppOrigins: [],
      trustedProxies: settings.TRUSTED_PROXIES,
      webRoot: WEB_APP_DIRECTORY,
      rateLimits: DEFAULT_RATE_LIMITS,
      operator: { name: settings.OPERATOR_NAME, email: settings.SUPPORT_EMAIL ?? senderEmail },
    },
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    reader: createReaderPool({
      processCount: settings.READER_PROCESSES,
      priority: READER_NICE_VALUE,
    }),
    rateSources: settings.RATES_URL ? createCentralBankSources(settings.RATES_URL) : [],
    purchaseVerifiers: createPurchaseVerifiers(settings),
    crashReporter: apiKey ? startCrashReporter({ apiKey }, logger) : null,
    getNow: () => new Date(),
  };
}

try {
  const server = await startServer(createDependencies(parseSettings(process.env)));
  const signal = await waitForShutdownSignal();
  server.context.logger.info({ signal }, 'Draining');
  await server.close();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
