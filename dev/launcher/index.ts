import { parseArgs } from 'node:util';
import { createLogger, waitForShutdownSignal } from '@cuadre/backend';
import { createReaderPool } from '@cuadre/reader';
import getPort from 'get-port';
import { TEST_LOGINS } from '../sample-data/companies.ts';
import { seedTestLogins } from '../sample-data/seed-test-logins.ts';
import { dropDatabase, startDevServer, type DevServer } from '../server/index.ts';
import { SetupError } from '../server/setup-error.ts';
import { getLanAddress } from './lan-address.ts';
import { startMetro } from './metro.ts';
import { waitForParentExit } from './parent-exit.ts';

/** A port that is in use is replaced by a free one. */
const PREFERRED_PORTS = { app: 8081, api: 3000, inbox: 8025 };

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
    database: { type: 'string', default: 'cuadre_dev' },
  },
});

async function startBackend(appUrl: string, lanAddress: string | null): Promise<DevServer> {
  if (options.reset) await dropDatabase(options.database);
  const port = await getPort({ port: PREFERRED_PORTS.api });
  return startDevServer({
    databaseName: options.database,
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    port,
    publicUrl: `http://${lanAddress ?? '127.0.0.1'}:${port}`,
    extraAppOrigins: [appUrl, appUrl.replace('localhost', '127.0.0.1')],
    // Constant, so that sessions survive a restart.
    jwtSecret: 'cuadre-development-secret',
    mail: {
      inboxPort: await getPort({ port: PREFERRED_PORTS.inbox }),
      onMessage: ({ to, code }) => console.log(`\nSign-in code for ${to}: ${code}\n`),
    },
    dependencies: { logger: createLogger('warn'), reader: createReaderPool() },
  });
}

function printInstructions(server: DevServer, appUrl: string, lanAddress: string | null): void {
  const lines = [
    '',
    'Cuadre is running. Press Ctrl+C to stop it.',
    '',
    'Sign in with any e-mail address, or with one that has sample data:',
    ...TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(22)}${description}`),
    'The code appears here and in the inbox. Sample invoices are in dev/samples.',
    '',
    `  API     ${server.url}`,
    `  Inbox   ${server.mailCatcher.inboxUrl}`,
    ...(lanAddress ? [`  Phone   ${appUrl.replace('localhost', lanAddress)}`] : []),
    `  App     ${appUrl}`,
    '',
  ];
  console.log(lines.join('\n'));
}

async function runLauncher(): Promise<void> {
  const lanAddress = options.lan ? getLanAddress() : null;
  const appPort = await getPort({ port: PREFERRED_PORTS.app });
  const appUrl = `http://localhost:${appPort}`;
  const server = await startBackend(appUrl, lanAddress);
  const metro = startMetro({ port: appPort, apiUrl: server.url, lanAddress });

  async function serveUntilMetroExits(): Promise<void> {
    console.log('Building the app. The first build can take a few minutes.');
    await Promise.all([seedTestLogins(server.context), metro.buildFirstBundle()]);
    printInstructions(server, appUrl, lanAddress);
    await metro.exited;
  }

  try {
    await Promise.race([waitForShutdownSignal(), waitForParentExit(), serveUntilMetroExits()]);
  } finally {
    await Promise.all([metro.close(), server.close()]);
  }
}

try {
  await runLauncher();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
