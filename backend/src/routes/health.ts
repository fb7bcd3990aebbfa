import * as z from 'zod';
import { pingDatabase } from '../services/health.ts';
import type { RoutePlugin } from './route-plugin.ts';

const response = { 200: z.object({ status: z.string() }) };

export const registerHealthRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/health/live',
    { logLevel: 'warn', schema: { summary: 'Check that the process responds', response } },
    () => ({ status: 'ok' }),
  );

  app.get(
    '/health/ready',
    { logLevel: 'warn', schema: { summary: 'Check that the database responds', response } },
    async () => {
      await pingDatabase(context);
      return { status: 'ok' };
    },
  );
};
