export type { Context, ServerConfig, ServerDependencies } from './context.ts';
export { users } from './db/schema/users.ts';
export { createSmtpMailer } from './integrations/mailer.ts';
export { createLogger } from './lib/logger.ts';
export { DEFAULT_RATE_LIMITS, type RateLimits } from './lib/rate-limits.ts';
export { waitForShutdownSignal } from './lib/shutdown-signal.ts';
export { createRecord } from './services/records/writes.ts';
export { startServer } from './start-server.ts';
