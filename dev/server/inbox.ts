import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import Fastify, { type FastifyInstance } from 'fastify';

export interface CaughtMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string | null;
  receivedAt: string;
}

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

/** Serves the live `messages` array on loopback, as a page and as JSON. */
export async function startInbox(messages: CaughtMessage[], port = 0): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(eta.render('inbox', { messages })),
  );
  app.get<{ Querystring: { to?: string } }>('/messages', ({ query }) =>
    messages.filter((message) => !query.to || message.to === query.to),
  );
  await app.listen({ host: '127.0.0.1', port });
  return app;
}
