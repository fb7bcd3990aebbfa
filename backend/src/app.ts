import { randomUUID } from 'node:crypto';
import { LIMITS } from '@cuadre/core';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from './context.ts';
import { registerAccountRoutes } from './routes/account.ts';
import { registerChangeRoutes } from './routes/changes.ts';
import { registerCollectionRoutes } from './routes/collections.ts';
import { registerHealthRoutes } from './routes/health.ts';
import { registerPageAssetRoutes } from './routes/pages/assets.ts';
import { registerLegalPageRoutes } from './routes/pages/legal.ts';
import { registerSignInPageRoutes } from './routes/pages/sign-in.ts';
import { requireAuthentication } from './routes/plugins/authentication.ts';
import { registerCompression } from './routes/plugins/compression.ts';
import { enableConnectionDraining } from './routes/plugins/connection-draining.ts';
import { handleError } from './routes/plugins/error-handler.ts';
import { registerOpenApi } from './routes/plugins/openapi.ts';
import { RequestLogController } from './routes/plugins/request-log.ts';
import { registerSecurityHeaders } from './routes/plugins/security-headers.ts';
import { registerPurchaseRoutes } from './routes/purchases.ts';
import { registerRateRoutes } from './routes/rates.ts';
import { registerSessionRoutes } from './routes/session.ts';
import { registerSignInRoutes } from './routes/sign-in.ts';
import { registerUploadRoutes } from './routes/uploads/index.ts';
import { registerUsageRoutes } from './routes/usage.ts';
import { registerWebApp } from './routes/web-app.ts';

const PUBLIC_ROUTES = [
  registerHealthRoutes,
  registerSignInRoutes,
  registerSignInPageRoutes,
  registerLegalPageRoutes,
  registerPageAssetRoutes,
];

const AUTHENTICATED_ROUTES = [
  registerSessionRoutes,
  registerAccountRoutes,
  registerCollectionRoutes,
  registerChangeRoutes,
  registerUsageRoutes,
  registerRateRoutes,
  registerPurchaseRoutes,
  registerUploadRoutes,
];

// Allows the largest file to upload at about 1 Mbit/s.
const REQUEST_TIMEOUT_MS = 180_000;

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { config } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  // The provider's serializer encodes, which is slower and gives an older record no defaults.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (response) => JSON.stringify(compiledSchema.parse(response));
  });
  app.decorate('crashReporter', context.crashReporter);
  app.setErrorHandler(handleError);
  enableConnectionDraining(app);

  await registerSecurityHeaders(app, config);
  await registerCompression(app);
  await registerOpenApi(app);

  for (const routes of PUBLIC_ROUTES) await app.register(routes, { context });
  await app.register(async (scope) => {
    requireAuthentication(scope, context);
    for (const routes of AUTHENTICATED_ROUTES) await scope.register(routes, { context });
  });
  await app.register((scope) => registerWebApp(scope, config.webRoot));
  return app;
}
