import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line for each request, when it ends. Fastify's default is two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'Request failed');
    else reply.log.info(fields, 'Request completed');
  }
}
