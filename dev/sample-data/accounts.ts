import { phoneField } from '@inlay/core/api/auth';
import type { AppContext } from '@inlay/server/context';
import {
  insertClinic,
  insertWorker,
  type Account,
  type BuilderContext,
  type ClinicAccount,
} from '../builders/accounts.ts';
import { createRandom } from '../random.ts';
import { TEST_LOGINS } from '../test-logins.ts';
import { PREFECTURE_CAPITALS, TOKYO_WARDS } from './cities.ts';
import { insertSampleClinic, insertSampleHygienist } from './market.ts';

export interface SampleAccounts {
  /** The verified test logins. */
  worker: Account;
  clinic: ClinicAccount;
  /** 24 of each, in Tokyo. */
  otherHygienists: Account[];
  otherClinics: ClinicAccount[];
}

/** `context.db` is the transaction that loads all the sample data. */
export type SampleDataStep = (
  context: Pick<AppContext, 'db' | 'clock' | 'settings'>,
  accounts: SampleAccounts,
) => Promise<void>;

const ACCOUNTS_PER_WARD = 3;

/** Inserts the test logins, and made-up clinics with open postings in all 47 prefectures. */
export async function insertSampleAccounts(context: BuilderContext): Promise<SampleAccounts> {
  const random = createRandom(2027);
  for (const city of PREFECTURE_CAPITALS) {
    await insertSampleClinic(context, random, city, 6);
    await insertSampleClinic(context, random, city, 6);
  }

  const otherClinics: ClinicAccount[] = [];
  const otherHygienists: Account[] = [];
  for (const ward of TOKYO_WARDS) {
    for (let index = 0; index < ACCOUNTS_PER_WARD; index++) {
      otherClinics.push(await insertSampleClinic(context, random, ward, 14));
      otherHygienists.push(
        await insertSampleHygienist(context, random, ward, otherHygienists.length),
      );
    }
  }

  const worker = await insertWorker(context, {
    phone: phoneField.parse(TEST_LOGINS.worker.phone),
    displayName: '見本 さくら',
    desiredWage: 1900,
    lat: 35.658,
    lng: 139.7016,
  });
  const clinic = await insertClinic(context, {
    phone: phoneField.parse(TEST_LOGINS.clinic.phone),
    name: '渋谷みほん歯科クリニック',
    addressText: '渋谷区見本町1-2-3 みほんビル2階',
    lat: 35.6645,
    lng: 139.7107,
  });
  await insertWorker(context, {
    phone: phoneField.parse(TEST_LOGINS.newWorker.phone),
    displayName: '見本 あおい',
    qualification: 'assistant',
    verified: 'pending',
    desiredWage: 1350,
    homePrefecture: 27,
    lat: null,
    lng: null,
  });
  return { worker, clinic, otherHygienists, otherClinics };
}
