import type { ErrorResponse } from '@inlay/core/errors/field-errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../db/connection-errors.ts';
import { ApiError } from './api-error.ts';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError(
      'payload_too_large',
      `Request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  // Fastify's message for this error repeats the whole URL.
  if (error.code === 'FST_ERR_MAX_PARAM_LENGTH')
    return new ApiError('not_found', 'A path parameter is too long');
  // Fastify's own refusals: malformed JSON, an unsupported content type, a malformed URL.
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_input', error.message);
  if (isConnectionError(error)) {
    request.log.warn({ err: error }, 'Database unavailable');
    return new ApiError('service_unavailable', 'The database did not answer');
  }
  request.log.error({ err: error }, 'Unhandled error');
  return new ApiError('internal_error', `Internal error in request ${request.id}`);
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, fields } = toApiError(error, request);
  const body: ErrorResponse = { error: { code, message, fields } };
  reply.status(statusCode).send(body);
}

export function addErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches this path`);
  });
}
