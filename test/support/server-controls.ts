import { createDevContext } from '@inlay/dev/server/context';
import { getDevEnvironment } from '@inlay/dev/server/settings';
import { runSweeps } from '@inlay/server/jobs';
import { bindBuilders, TEST_NOW } from './builders.ts';

/** A server context with the fake gateways, and the clock held at TEST_NOW. */
export function createTestContext(environment) {
  const context = createDevContext({
    ...getDevEnvironment(),
    LOG_LEVEL: 'error',
    PORT: '0',
    ...environment,
  });
  context.clock.setTime(TEST_NOW);
  return context;
}

/** What server tests and browser journeys can both do with `server.context` and `server.app`. */
export function addServerControls(server) {
  return Object.assign(
    server,
    bindBuilders(() => server.context),
    {
      /** `account` is a builder's result, or null to send no token. */
      async request(account, method, url, body?) {
        const headers = account ? { authorization: `Bearer ${account.token}` } : {};
        const response = await server.app.inject({ method, url, headers, body });
        return { status: response.statusCode, body: response.json() };
      },
      setTime: (instant) => server.context.clock.setTime(instant),
      runSweeps: () => runSweeps(server.context),
      async listNotificationTypes(account) {
        const rows = await server.runSql(
          'select type from notifications where user_id = $1 order by id',
          [account.userId],
        );
        return rows.map((row) => row.type);
      },
    },
  );
}
