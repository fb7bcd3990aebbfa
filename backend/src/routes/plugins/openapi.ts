import { errorResponseSchema } from '@cuadre/core';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import packageJson from '../../../package.json' with { type: 'json' };

/** Serves a document of the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cuadre API', version: packageJson.version },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response ?? {}), default: errorResponseSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { summary: 'Get this document' } }, () => app.swagger());
}
