import type { FastifyInstance } from 'fastify';
import type { AppContext } from './context.ts';
import type { Route } from './http/route.ts';

/** Acts on deadlines that have passed. Runs every minute, and must be safe to run concurrently. */
export type Sweep = (context: AppContext) => Promise<void>;

/** A graphile-worker job handler. A rejection is retried with backoff. */
export type Task = (context: AppContext, payload: unknown) => Promise<void>;

export interface Feature {
  routes: Route[];
  sweeps?: Sweep[];
  tasks?: Record<string, Task>;
  /** Adds Fastify plugins or hooks before the routes are registered. */
  configureApp?: (app: FastifyInstance, context: AppContext) => Promise<void> | void;
}
