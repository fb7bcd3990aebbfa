import { basename, dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { PAGE_ASSET_PATHS } from '../../paths.ts';
import type { RoutePlugin } from '../route-plugin.ts';

export const registerPageAssetRoutes: RoutePlugin = async (app) => {
  await app.register(fastifyStatic, { serve: false, maxAge: '1h' });
  for (const [url, filePath] of Object.entries(PAGE_ASSET_PATHS)) {
    app.get(url, { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile(basename(filePath), dirname(filePath)),
    );
  }
};
