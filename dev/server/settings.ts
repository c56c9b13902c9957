import { getDevDatabaseUrl } from '../database.ts';

export const DEV_APP_PORT = 8081;

/** The process environment over the dev defaults. */
export function getDevEnvironment(): NodeJS.ProcessEnv {
  return {
    SECRET_KEY: 'de'.repeat(32),
    BANK_DATA_KEY: 'ba'.repeat(32),
    // A made-up account at a real branch.
    REMITTER_CODE: '1234567890',
    REMITTER_NAME: 'カ)インレーミホン',
    REMITTER_BANK_CODE: '0005',
    REMITTER_BRANCH_CODE: '001',
    REMITTER_ACCOUNT_NUMBER: '7654321',
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: `http://localhost:${DEV_APP_PORT},http://127.0.0.1:${DEV_APP_PORT}`,
    TERMS_URL: 'https://inlay.example/terms',
    PRIVACY_URL: 'https://inlay.example/privacy',
    SUPPORT_URL: 'https://inlay.example/support',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  };
}
