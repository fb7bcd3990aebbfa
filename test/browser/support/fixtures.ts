import { fileURLToPath } from 'node:url';
import { startDevServer, type DevServer } from '@cuadre/dev';
import { test as base, expect } from '@playwright/test';

export { expect };

const resolveFromRoot = (path: string) =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const WEB_ROOTS = {
  production: resolveFromRoot('mobile/dist/web'),
  /** The same app, with the local billing stand-in. */
  dev: resolveFromRoot('dev/app/dist/web'),
};

/** Chromium itself logs each refused or failed request, which several tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|blocked by Playwright/;

type WorkerFixtures = { entry: keyof typeof WEB_ROOTS; server: DevServer };

export const test = base.extend<{ consoleProblems: string[] }, WorkerFixtures>({
  entry: ['production', { scope: 'worker', option: true }],

  server: [
    async ({ entry }, use) => {
      const server = await startDevServer({ webRoot: WEB_ROOTS[entry] });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Fails any test during which a page throws, or logs an error or a warning. */
  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error())));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
      });
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
