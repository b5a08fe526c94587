import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line for each request, where Fastify would write two. */
export class RequestLog extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request begun');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const outcome = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...outcome, err: error }, 'Reply failed');
    else reply.log.info(outcome, 'Request answered');
  }
}
