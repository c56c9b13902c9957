import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs the route pattern only. Fastify's default has the client address and the query string. */
export class RequestLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, statusCode: reply.statusCode, durationMs },
      'Request completed',
    );
  }
}
