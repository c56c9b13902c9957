import { stringify } from 'node:querystring';
import { FEATURES } from '@inlay/server/features';
import { ACCOUNT_SCENARIOS } from './accounts.ts';
import { POSTING_SCENARIOS } from './postings.ts';
import { PROFILE_SCENARIOS } from './profiles.ts';
import { SHIFT_SCENARIOS } from './shifts.ts';

/** The server's route table. `name` has the form `GET /shifts/:id`. */
export const ROUTES = FEATURES.flatMap((feature) => feature.routes).map(({ endpoint }) => ({
  ...endpoint,
  name: `${endpoint.method} ${endpoint.path}`,
}));

/**
 * By route name: `(server, { worker, clinic, caller })` inserts the records that one valid request
 * needs, and returns its `params`, `query` and `body`. A scenario that would change the caller's
 * credentials or verification also returns a new `account` to send it with.
 */
export const ROUTE_SCENARIOS = {
  ...ACCOUNT_SCENARIOS,
  ...PROFILE_SCENARIOS,
  ...POSTING_SCENARIOS,
  ...SHIFT_SCENARIOS,
};

/** The roles that can call `route`. */
export function listCallerRoles({ access }) {
  return access === 'worker' || access === 'clinic' ? [access] : ['worker', 'clinic'];
}

/**
 * Returns a request that `route` answers with 200. `worker` is a verified hygienist and `clinic` is
 * verified. It can be called repeatedly for the same accounts, within the rate limits.
 */
export async function prepareRequest(
  server,
  route,
  { worker, clinic },
  role = listCallerRoles(route)[0],
) {
  const caller = role === 'worker' ? worker : clinic;
  return {
    account: route.access === 'public' ? null : caller,
    ...(await ROUTE_SCENARIOS[route.name](server, { worker, clinic, caller })),
  };
}

/** Converts a request to the options of Fastify's `inject`. */
export function toHttpRequest({ method, path }, { account, params, query, body }) {
  const pathname = path.replace(/:(\w+)/g, (_, name) => params[name]);
  return {
    method,
    url: query ? `${pathname}?${stringify(query)}` : pathname,
    headers: {
      ...(account && { authorization: `Bearer ${account.token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  };
}
