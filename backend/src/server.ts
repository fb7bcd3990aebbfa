import { createReaderPool } from '@cuadre/reader';
import type { ServerDependencies } from './context.ts';
import { createSmtpMailer } from './integrations/mailer.ts';
import { createLogger } from './lib/logger.ts';
import { DEFAULT_RATE_LIMITS } from './lib/rate-limits.ts';
import { waitForShutdownSignal } from './lib/shutdown-signal.ts';
import { WEB_APP_DIRECTORY } from './paths.ts';
import { parseSettings, SettingsError, type Settings } from './settings.ts';
import { startServer } from './start-server.ts';

function createDependencies(settings: Settings): ServerDependencies {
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
    },
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    reader: createReaderPool({ processCount: settings.READER_PROCESSES }),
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
