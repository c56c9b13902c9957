import { z } from 'zod';

const commaSeparatedList = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const hexKey = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits, as from `openssl rand -hex 32`');

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).max(100).default(10),
  SECRET_KEY: hexKey,
  BANK_DATA_KEY: hexKey,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: commaSeparatedList.pipe(z.array(proxyAddress)),
  CORS_ORIGINS: commaSeparatedList,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  TERMS_URL: z.url().optional(),
  PRIVACY_URL: z.url().optional(),
  SUPPORT_URL: z.url().optional(),
  OPERATOR_NAME: z.string().optional(),
});

export type Settings = z.output<typeof settingsSchema>;

const productionSettingsSchema = settingsSchema
  .extend({ GATEWAY_MODULE: z.string() })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'is missing, and SMTP_URL requires it',
    // Runs even if other settings are invalid, so that one start lists every problem.
    when: () => true,
  });

export class SettingsError extends Error {}

export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['Invalid settings:', ...lines].join('\n'));
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseProductionSettings(environment: NodeJS.ProcessEnv) {
  return parseEnvironment(productionSettingsSchema, environment);
}
