export { dropDatabase, ensureDatabase } from './database.ts';
export { startMailCatcher, type MailCatcher } from './mail-catcher.ts';
export { startDevServer, type DevServer, type DevServerOptions } from './start-dev-server.ts';
