import {
  COLLECTION_NAMES,
  COLLECTIONS,
  deleteQuerySchema,
  idSchema,
  listQuerySchema,
  writeHeadersSchema,
  type CollectionName,
} from '@cuadre/core';
import * as z from 'zod';
import { runWithAccount } from '../services/account-scope.ts';
import type { Principal } from '../services/auth/sessions.ts';
import {
  defineRecordList,
  getRecord,
  listBusinesses,
  type PeriodCollectionName,
} from '../services/records/reads.ts';
import {
  createRecord,
  deleteRecord,
  updateRecord,
  type WriteTarget,
} from '../services/records/writes.ts';
import type { RoutePlugin } from './route-plugin.ts';

const params = z.object({ id: idSchema });
const headers = writeHeadersSchema;

interface WriteRequest {
  principal: Principal;
  headers: z.infer<typeof writeHeadersSchema>;
}

function createPageSchema(name: CollectionName): z.ZodType {
  return z.object({ [name]: z.array(COLLECTIONS[name].resource), nextCursor: idSchema.nullable() });
}

const registerRecordRoutes: RoutePlugin<{ name: CollectionName }> = async (
  app,
  { context, name },
) => {
  const { path, input, patch, resource } = COLLECTIONS[name];
  const response = { 200: resource };

  function getTarget(request: WriteRequest, id: string): WriteTarget<CollectionName> {
    const idempotencyKey = request.headers['idempotency-key'];
    return { userId: request.principal.user.id, name, id, idempotencyKey };
  }

  app.post(
    path,
    { schema: { summary: 'Create a record', headers, body: input, response: { 201: resource } } },
    async (request, reply) => {
      const target = getTarget(request, request.body.id);
      return reply.code(201).send(await createRecord(context, target, request.body));
    },
  );

  app.get(`${path}/:id`, { schema: { summary: 'Get a record', params, response } }, (request) =>
    runWithAccount(context, request.principal.user, (scope) =>
      getRecord(scope, name, request.params.id),
    ),
  );

  app.put(
    `${path}/:id`,
    { schema: { summary: 'Update or restore a record', params, headers, body: patch, response } },
    (request) => updateRecord(context, getTarget(request, request.params.id), request.body),
  );

  app.delete(
    `${path}/:id`,
    {
      schema: {
        summary: 'Delete a record',
        params,
        headers,
        querystring: deleteQuerySchema,
        response,
      },
    },
    (request) =>
      deleteRecord(context, getTarget(request, request.params.id), request.query.revision),
  );
};

const registerPeriodListRoute: RoutePlugin<{ name: PeriodCollectionName }> = async (
  app,
  options,
) => {
  const { context, name } = options;
  const listRecords = defineRecordList(name);
  app.get(
    COLLECTIONS[name].path,
    {
      schema: {
        summary: "List a business's records",
        querystring: listQuerySchema,
        response: { 200: createPageSchema(name) },
      },
    },
    async ({ principal, query }) => {
      const { resources, nextCursor } = await runWithAccount(context, principal.user, (scope) =>
        listRecords(scope, query),
      );
      return { [name]: resources, nextCursor };
    },
  );
};

export const registerCollectionRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    COLLECTIONS.businesses.path,
    {
      schema: { summary: 'List the businesses', response: { 200: createPageSchema('businesses') } },
    },
    async ({ principal }) => ({
      businesses: await runWithAccount(context, principal.user, listBusinesses),
      nextCursor: null,
    }),
  );

  for (const name of COLLECTION_NAMES) {
    await app.register(registerRecordRoutes, { context, name });
    if (name !== 'businesses') await app.register(registerPeriodListRoute, { context, name });
  }
};
