import type { Qualification } from '@inlay/core/rules/enums';
import { hasStarted } from '@inlay/core/rules/postings';
import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';
import {
  insertClinic,
  insertWorker,
  type Account,
  type BuilderContext,
  type ClinicAccount,
} from '../builders/accounts.ts';
import { insertPosting } from '../builders/bookings.ts';
import type { Random } from '../random.ts';
import type { City } from './cities.ts';

// Every name and street address in this directory is made up.

const CLINIC_PREFIXES = [
  'あおば',
  'ひだまり',
  'こもれび',
  'つばき',
  'しらかば',
  'かえで',
  'なぎさ',
  'すずらん',
  'ほしぞら',
  'わかば',
  'ことり',
  'ゆずの木',
];
const CLINIC_SUFFIXES = ['歯科', '歯科医院', 'デンタルクリニック', 'ファミリー歯科', 'こども歯科'];
const FAMILY_NAMES = [
  '青井',
  '若松',
  '朝倉',
  '水原',
  '白川',
  '桐谷',
  '花村',
  '森岡',
  '星川',
  '夏目',
];
const GIVEN_NAMES = ['結衣', '美緒', '陽菜', '奈々', '千尋', '真帆', '悠', '拓真', '涼子'];

// Repeated entries weight the choice.
const ROLES: Qualification[] = [
  'hygienist',
  'hygienist',
  'hygienist',
  'hygienist',
  'assistant',
  'assistant',
  'dentist',
  'technician',
];

const BASE_WAGES: Record<Qualification, number> = {
  hygienist: 1700,
  dentist: 4500,
  assistant: 1300,
  technician: 1600,
};

export const SAMPLE_DUTIES: Record<Qualification, [string, string]> = {
  hygienist: [
    'メインテナンス（1枠45分）とスケーリング、TBIをお願いします。白衣は貸与します。室内履きをお持ちください。',
    '定期検診とPMTCが中心です。小児のフッ素塗布もあります。ブランクのある方も歓迎します。',
  ],
  dentist: [
    '一般歯科の代診です。保険診療が中心で、1時間に2名ほどです。',
    '訪問診療に同行いただきます。義歯の調整と口腔ケアが中心です。',
  ],
  assistant: [
    '診療補助と器具の洗浄・滅菌をお願いします。',
    '受付と電話対応、患者さんのご案内をお願いします。',
  ],
  technician: [
    '院内ラボでの義歯修理とTEKの作製をお願いします。',
    'CAD/CAM冠の設計と研磨をお願いします。',
  ],
};

const WORK_PERIODS = [
  { start: '09:00', end: '12:00', breakMinutes: 0 },
  { start: '09:30', end: '13:00', breakMinutes: 0 },
  { start: '14:00', end: '18:00', breakMinutes: 0 },
  { start: '15:00', end: '19:30', breakMinutes: 0 },
  { start: '09:00', end: '18:00', breakMinutes: 60 },
  { start: '18:00', end: '19:00', breakMinutes: 0 },
];

const POSTING_WINDOW_DAYS = 45;

/** The list lengths are coprime, so the first 90 names are distinct. */
function getSampleName(index: number): string {
  return `${FAMILY_NAMES[index % FAMILY_NAMES.length]} ${GIVEN_NAMES[index % GIVEN_NAMES.length]}`;
}

function pickLocation(random: Random, city: City) {
  const addOffset = (degrees: number) =>
    Number((degrees + random.pickDecimal(-0.012, 0.012)).toFixed(5));
  return { lat: addOffset(city.lat), lng: addOffset(city.lng) };
}

function pickDate(context: BuilderContext, random: Random): string {
  return addDaysToDate(
    getJapanDate(context.clock.now()),
    random.pickInteger(0, POSTING_WINDOW_DAYS),
  );
}

export async function insertSampleClinic(
  context: BuilderContext,
  random: Random,
  city: City,
  postingCount: number,
): Promise<ClinicAccount> {
  const clinic = await insertClinic(context, {
    name:
      city.name.slice(0, -1) + random.pickItem(CLINIC_PREFIXES) + random.pickItem(CLINIC_SUFFIXES),
    prefecture: city.prefecture,
    addressText: `${city.name}見本町${random.pickInteger(1, 5)}-${random.pickInteger(1, 20)}-${random.pickInteger(1, 12)}`,
    ...pickLocation(random, city),
  });
  for (let index = 0; index < postingCount; index++) {
    const role = random.pickItem(ROLES);
    const schedule = { date: pickDate(context, random), ...random.pickItem(WORK_PERIODS) };
    if (hasStarted(schedule, context.clock.now())) continue;
    await insertPosting(context, clinic, {
      ...schedule,
      role,
      wage: BASE_WAGES[role] + random.pickInteger(0, 14) * 50,
      headcount: random.pickItem([1, 1, 1, 2]),
      duties: random.pickItem(SAMPLE_DUTIES[role]),
    });
  }
  return clinic;
}

export async function insertSampleHygienist(
  context: BuilderContext,
  random: Random,
  city: City,
  workerIndex: number,
): Promise<Account> {
  const worker = await insertWorker(context, {
    displayName: getSampleName(workerIndex),
    desiredWage: BASE_WAGES.hygienist + random.pickInteger(0, 10) * 50,
    homePrefecture: city.prefecture,
    radiusKm: random.pickItem([10, 15, 20]),
    ...pickLocation(random, city),
  });
  const dates = new Set(Array.from({ length: 20 }, () => pickDate(context, random)));
  await context.db
    .insertInto('availabilities')
    .values([...dates].map((date) => ({ workerId: worker.userId, date })))
    .execute();
  return worker;
}
