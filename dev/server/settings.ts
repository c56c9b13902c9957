import { getDevDatabaseUrl } from '../database.ts';

export const DEV_APP_PORT = 8081;

/** The process environment over the dev defaults. */
export function getDevEnvironment(): NodeJS.ProcessEnv {
  return {
    SECRET_KEY: 'de'.repeat(32),
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: `http://localhost:${DEV_APP_PORT},http://127.0.0.1:${DEV_APP_PORT}`,
    TERMS_URL: 'https://inlay.example/terms',
    PRIVACY_URL: 'https://inlay.example/privacy',
    SUPPORT_URL: 'https://inlay.example/support',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  };
}
