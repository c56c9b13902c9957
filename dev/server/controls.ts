import { defineEndpoint } from '@inlay/core/api/endpoint';
import { USER_ROLES } from '@inlay/core/rules/enums';
import { defineRoute, registerRoute } from '@inlay/server/http/route';
import { runSweeps } from '@inlay/server/jobs';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { insertAccount } from '../builders/accounts.ts';
import { storeHeldTime } from './clock.ts';
import type { DevContext } from './context.ts';

const getOutboxEndpoint = defineEndpoint({
  method: 'GET',
  path: '/dev/outbox',
  summary: 'List the SMS, push and mail messages sent, oldest first.',
  access: 'public',
  response: z.unknown(),
});

const setClockEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/dev/clock',
  summary: 'Hold the clock at an instant and run the sweeps. Null releases it.',
  access: 'public',
  body: z.object({
    now: z.union([
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: -1 }),
      z.null(),
    ]),
  }),
  response: z.object({ now: z.string() }),
});

const createAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/dev/accounts',
  summary: 'Create a signed-in account with no profile.',
  access: 'public',
  body: z.object({ role: z.enum(USER_ROLES) }),
  response: z.object({
    token: z.string(),
    userId: z.string(),
    phone: z.string(),
    password: z.string(),
  }),
});

export function addDevControls(app: FastifyInstance, context: DevContext): void {
  const routes = [
    defineRoute(getOutboxEndpoint, () => context.outbox),
    defineRoute(setClockEndpoint, async ({ body }) => {
      await storeHeldTime(context.settings.DATABASE_URL, body.now);
      context.clock.setTime(body.now);
      await runSweeps(context);
      return { now: context.clock.now().toISOString() };
    }),
    defineRoute(createAccountEndpoint, ({ body }) => insertAccount(context, body)),
  ];
  for (const route of routes) registerRoute(app, context, route);
}
