import { fileURLToPath } from 'node:url';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment.ts';
import { DEV_APP_PORT } from './server/settings.ts';
import { startDevServer } from './server/start.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins.ts';

const server = await startDevServer();

console.log(`
Inlay is running. All sample people and clinics are made up.

  App      http://localhost:${DEV_APP_PORT}
  Server   ${server.url}

Test logins (password ${TEST_PASSWORD}; SMS codes appear beside the app and at ${server.url}/dev/outbox):
${Object.values(TEST_LOGINS)
  .map(({ phone, label }) => `  ${phone}   ${label}`)
  .join('\n')}
`);

const { result } = concurrently([
  {
    name: 'app',
    command: `expo start --web --localhost --port ${DEV_APP_PORT}`,
    cwd: fileURLToPath(new URL('mobile', import.meta.url)),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: server.url },
  },
]);
const exitCode = await result.then(
  () => 0,
  () => 1,
);
await server.stop();
process.exit(exitCode);
