import { randomInt } from 'node:crypto';
import type { Language, UserRole } from '@inlay/core/rules/enums';
import { hashPassword } from '@inlay/server/accounts/passwords';
import { createSession } from '@inlay/server/accounts/sessions';
import { insertUser } from '@inlay/server/accounts/users';
import type { AppContext } from '@inlay/server/context';
import type { Tables } from '@inlay/server/db/tables';
import type { Insertable } from 'kysely';
import { TEST_PASSWORD } from '../test-logins.ts';

// Builders write rows directly, so they can create states that take days to reach through the API.

export type BuilderContext = Pick<AppContext, 'db' | 'clock'>;

export const TOKYO_STATION = { lat: 35.681236, lng: 139.767125 };
export const TOKYO_PREFECTURE = 13;

let passwordHashPromise: Promise<string> | undefined;

interface AccountOptions {
  /** E.164. A random unused number by default. */
  phone?: string;
  language?: Language;
}

export interface Account {
  token: string;
  userId: string;
  role: UserRole;
  phone: string;
  password: string;
}

export async function insertAccount(
  context: BuilderContext,
  options: AccountOptions & { role: UserRole },
): Promise<Account> {
  const { role, language, phone = `+8180${randomInt(20_000_000, 100_000_000)}` } = options;
  const now = context.clock.now();
  passwordHashPromise ??= hashPassword(TEST_PASSWORD);
  const user = await insertUser(context.db, {
    role,
    phone,
    language,
    passwordHash: await passwordHashPromise,
    createdAt: now,
  });
  if (!user && options.phone) throw new Error(`phone ${phone} already has an account`);
  if (!user) return insertAccount(context, options);
  return {
    token: await createSession(context.db, user.id, now),
    userId: user.id,
    role,
    phone,
    password: TEST_PASSWORD,
  };
}

/** By default a verified hygienist at Tokyo Station with a 10 km radius. */
export async function insertWorker(
  context: BuilderContext,
  {
    phone,
    language,
    ...profile
  }: AccountOptions & Partial<Insertable<Tables['workerProfiles']>> = {},
): Promise<Account> {
  const account = await insertAccount(context, { role: 'worker', phone, language });
  await context.db
    .insertInto('workerProfiles')
    .values({
      userId: account.userId,
      displayName: 'Sample Worker',
      qualification: 'hygienist',
      verified: 'approved',
      desiredWage: 1800,
      homePrefecture: TOKYO_PREFECTURE,
      radiusKm: 10,
      ...TOKYO_STATION,
      ...profile,
    })
    .execute();
  return account;
}

export interface ClinicAccount extends Account {
  clinicId: string;
}

/** By default a verified clinic at Tokyo Station. */
export async function insertClinic(
  context: BuilderContext,
  { phone, language, ...details }: AccountOptions & Partial<Insertable<Tables['clinics']>> = {},
): Promise<ClinicAccount> {
  const account = await insertAccount(context, { role: 'clinic', phone, language });
  const clinic = await context.db
    .insertInto('clinics')
    .values({
      ownerUserId: account.userId,
      name: 'Sample Dental',
      prefecture: TOKYO_PREFECTURE,
      addressText: '1-1 Sample, Chiyoda',
      verified: 'approved',
      verificationRequestedAt: context.clock.now(),
      ...TOKYO_STATION,
      ...details,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...account, clinicId: clinic.id };
}
