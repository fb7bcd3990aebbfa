import type { FastifyInstance } from 'fastify';

// Shorter than the 30 seconds that orchestrators commonly allow between SIGTERM and SIGKILL.
const DRAIN_TIMEOUT_MS = 25_000;

/** Makes `app.close()` end each connection after its current response, or at the timeout. */
export function enableConnectionDraining(app: FastifyInstance): void {
  let isDraining = false;
  app.addHook('preClose', async () => {
    isDraining = true;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isDraining) reply.header('connection', 'close');
  });
}
