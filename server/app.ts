import cors from '@fastify/cors';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { FEATURES } from './features.ts';
import { addAccessControl } from './http/access.ts';
import { addErrorHandlers, sendError } from './http/error-handlers.ts';
import { addJsonParser } from './http/json-parser.ts';
import { addOpenApi } from './http/openapi.ts';
import { RequestLogController } from './http/request-log.ts';
import { registerRoute } from './http/route.ts';
import { addSchemaCompilers } from './http/schemas.ts';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

/** Builds the HTTP app without listening. */
export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const { settings, clock } = context;
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new RequestLogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 ? settings.TRUSTED_PROXIES : false,
    frameworkErrors: sendError,
  });

  // @fastify/helmet would rebuild this middleware on every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['date'],
      maxAge: 3600,
    });
  }

  app.addHook('onRequest', (_request, reply, done) => {
    // The app corrects a wrong phone clock from the Date header.
    reply.headers({ date: clock.now().toUTCString(), 'cache-control': 'no-store' });
    done();
  });

  addJsonParser(app);
  addSchemaCompilers(app);
  addErrorHandlers(app);
  addAccessControl(app, context);
  await addOpenApi(app);

  for (const feature of FEATURES) {
    await feature.configureApp?.(app, context);
    for (const route of feature.routes) registerRoute(app, context, route);
  }
  return app;
}
