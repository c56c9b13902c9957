import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildApp } from '@inlay/server/app';
import { expect, test } from 'vitest';
import { ROUTE_SCENARIOS, ROUTES } from '../support/route-scenarios/index.ts';
import { setUpTestServer } from '../support/test-server.ts';

// Allowing a CORS origin would add the preflight route `OPTIONS *`.
const server = setUpTestServer({ CORS_ORIGINS: '' });
const ROUTE_NAMES = ROUTES.map((route) => route.name);

/** The hook is added as Fastify initializes, so it also sees the routes of plugins. */
async function listRegisteredRoutes() {
  const routeNames = [];
  function addRouteHook({ fastify }) {
    fastify.addHook('onRoute', ({ method, url }) => routeNames.push(`${method} ${url}`));
  }
  subscribe('fastify.initialization', addRouteHook);
  const app = await buildApp(server.context);
  unsubscribe('fastify.initialization', addRouteHook);
  await app.ready();
  await app.close();
  return routeNames;
}

test('Fastify serves only the route table and /openapi.json', async () => {
  const declaredNames = [...ROUTE_NAMES, 'GET /openapi.json'];
  const headNames = declaredNames
    .filter((name) => name.startsWith('GET '))
    .map((name) => name.replace('GET', 'HEAD'));

  expect((await listRegisteredRoutes()).sort()).toEqual([...declaredNames, ...headNames].sort());
});

test('every route has a scenario', () => {
  expect(Object.keys(ROUTE_SCENARIOS).sort()).toEqual(ROUTE_NAMES.toSorted());
});

test('only the sign-in routes, the health check and the service links are public', () => {
  const publicRoutes = ROUTES.filter((route) => route.access === 'public');

  expect(publicRoutes.map((route) => route.name).sort()).toEqual([
    'GET /health',
    'GET /service-links',
    'POST /auth/password',
    'POST /auth/password/reset',
    'POST /auth/recovery/request',
    'POST /auth/revoke',
    'POST /auth/sms/request',
    'POST /auth/sms/verify',
  ]);
});
