import type { Endpoint, EndpointResponse, ParsedInput } from '@inlay/core/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Session } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';

type HandlerInput<E extends Endpoint> = ParsedInput<E> & {
  context: AppContext;
  session: E['access'] extends 'public' ? null : Session;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Route {
  endpoint: Endpoint;
  handle(context: AppContext, request: FastifyRequest, reply: FastifyReply): Promise<unknown>;
}

/** The handler of an endpoint with an empty response returns nothing. */
type HandlerResult<E extends Endpoint> =
  EndpointResponse<E> extends Record<string, never> ? void : EndpointResponse<E>;

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handler: (input: HandlerInput<E>) => Promise<HandlerResult<E>> | HandlerResult<E>,
): Route {
  return {
    endpoint,
    async handle(context, request, reply) {
      const { params, query, body, session } = request;
      // Fastify has already checked the request against the endpoint's schemas and access.
      const input = { params, query, body, session, context, request, reply } as HandlerInput<E>;
      const result = await handler(input);
      if (endpoint.responseMediaType) reply.type(endpoint.responseMediaType);
      return result ?? {};
    },
  };
}

function buildResponseSchema({ response, responseMediaType }: Endpoint) {
  return responseMediaType ? { content: { [responseMediaType]: { schema: response } } } : response;
}

export function registerRoute(app: FastifyInstance, context: AppContext, route: Route): void {
  const { method, path, summary, access, params, query, body, maxBodyBytes } = route.endpoint;
  app.route({
    method,
    url: path,
    bodyLimit: maxBodyBytes,
    config: { access },
    schema: {
      summary,
      security: access === 'public' ? [] : [{ bearerToken: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: buildResponseSchema(route.endpoint) },
    },
    handler: (request, reply) => route.handle(context, request, reply),
  });
}
