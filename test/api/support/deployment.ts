import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { PlanId } from '@cuadre/core';
import { dropDatabase, ensureDatabase, startMailCatcher } from '@cuadre/dev';
import getPort from 'get-port';
import pidtree from 'pidtree';
import rootPackage from '../../../package.json' with { type: 'json' };
import { queryDatabase } from './database.ts';

const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const RUNTIME_PATHS = ['backend/migrations', 'backend/views', 'mobile/assets'];

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ProductionServer = Awaited<ReturnType<Deployment['startServer']>>;

async function buildRelease(directory: string) {
  const buildArguments = [
    '--import',
    'tsx',
    'backend/scripts/build.ts',
    join(directory, 'backend/dist'),
  ];
  await promisify(execFile)(process.execPath, buildArguments, { cwd: REPOSITORY_ROOT });
  await mkdir(join(directory, 'mobile/dist/web'), { recursive: true });
  for (const path of RUNTIME_PATHS) {
    await cp(join(REPOSITORY_ROOT, path), join(directory, path), { recursive: true });
  }
}

async function spawnServer(directory: string, settings: Record<string, string>) {
  const child = spawn(rootPackage.scripts.start, {
    shell: true,
    cwd: directory,
    env: { ...settings, PATH: process.env.PATH, HOME: directory, TMPDIR: directory },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'exit').then(([code]) => code);

  while (!output.includes('Server listening')) {
    if (child.exitCode !== null) throw new Error(`The server exited at start-up:\n${output}`);
    await delay(50);
  }
  const pid = Number(child.pid);
  return {
    pid,
    getOutput: () => output,
    listReaderPids: () => pidtree(pid),
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Builds the production bundle into a directory of its own, with a database and a mail catcher. */
export async function createDeployment() {
  const name = `cuadre_test_${randomUUID()}`;
  // Inside backend/, so that the bundle resolves the backend's node_modules.
  const directory = join(REPOSITORY_ROOT, 'backend/.cache', name);
  await buildRelease(directory);
  const databaseUrl = await ensureDatabase(name);
  const mailCatcher = await startMailCatcher();
  const jwtSecret = randomUUID();
  const servers: Awaited<ReturnType<typeof spawnServer>>[] = [];

  async function setPlan(email: string, plan: PlanId) {
    await queryDatabase(databaseUrl, 'update users set plan = $1 where email = $2', [plan, email]);
  }

  /** Runs the command of `npm start` in a new process. */
  async function startServer(settings: Record<string, string> = {}) {
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const server = await spawnServer(directory, {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: jwtSecret,
      PUBLIC_URL: url,
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'acceso@cuadre.test',
      PORT: String(port),
      READER_PROCESSES: '1',
      // A loopback URL that returns 404, so that the rate import never leaves the machine.
      RATES_URL: `${mailCatcher.inboxUrl}/rates/`,
      ...settings,
    });
    servers.push(server);
    return { ...server, url, mailCatcher, setPlan };
  }

  async function close() {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([
      mailCatcher.close(),
      dropDatabase(name),
      rm(directory, { recursive: true }),
    ]);
  }

  return { directory, databaseUrl, startServer, close };
}
