import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get as sendGetRequest } from 'node:http';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { SetupError } from '../server/setup-error.ts';

const APP_DIRECTORY_URL = new URL('../app/', import.meta.url);
const EXPO_CLI_PATH = createRequire(APP_DIRECTORY_URL).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 500;

interface MetroOptions {
  port: number;
  apiUrl: string;
  /** The address at which a phone reaches this computer. Null listens on loopback only. */
  lanAddress: string | null;
}

interface Metro {
  /** Resolves once the browser bundle is built. */
  buildFirstBundle(): Promise<void>;
  exited: Promise<unknown>;
  close(): Promise<void>;
}

// Not `fetch`, whose five-minute timeout a first build can exceed on a slow computer.
async function requestText(url: URL): Promise<string> {
  const [response] = await once(
    sendGetRequest(url, { headers: { 'expo-platform': 'web' } }),
    'response',
  );
  const body = await text(response);
  if (response.statusCode !== 200)
    throw new SetupError('Metro could not build the app. Its output is above.');
  return body;
}

function ignoreRefusedConnection(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ECONNREFUSED') throw error;
  return null;
}

export function startMetro({ port, apiUrl, lanAddress }: MetroOptions): Metro {
  const hostFlag = lanAddress ? '--lan' : '--localhost';
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', hostFlag, '--port', String(port)],
    {
      cwd: APP_DIRECTORY_URL,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? undefined,
      },
    },
  );
  // Through a pipe Expo prints plain lines, and never clears a sign-in code from the terminal.
  child.stdout.pipe(process.stdout);
  const exited = once(child, 'exit');
  const metroUrl = new URL(`http://127.0.0.1:${port}`);

  async function waitForPage(): Promise<string> {
    while (child.exitCode === null && child.signalCode === null) {
      const page = await requestText(metroUrl).catch(ignoreRefusedConnection);
      if (page !== null) return page;
      await delay(POLL_INTERVAL_MS);
    }
    throw new SetupError('Metro exited before it served the app. Its output is above.');
  }

  return {
    exited,
    async buildFirstBundle() {
      const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(await waitForPage())?.[1];
      if (!bundlePath) throw new Error("Metro's page has no bundle script");
      await requestText(new URL(bundlePath, metroUrl));
    },
    async close() {
      child.kill();
      await exited;
    },
  };
}
