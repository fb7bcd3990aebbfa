import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';

export type RoutePlugin<Options = object> = FastifyPluginAsyncZod<{ context: Context } & Options>;
