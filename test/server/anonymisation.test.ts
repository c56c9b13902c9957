import { randomUUID } from 'node:crypto';
import { SAMPLE_BANK_ACCOUNT } from '@inlay/dev/builders/bank-accounts';
import { addDays } from 'date-fns';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { bindAccountRequests } from '../support/account-requests.ts';
import { POSTING_DATE, TEST_NOW } from '../support/builders.ts';
import { setUpOperator } from '../support/operator.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { addEmail, signIn } = bindAccountRequests(server);

const PERSONAL_DATA = {
  worker: {
    name: 'Hanako Uniquename',
    legalName: '勅使河原 花子',
    licenceNumber: '908172635445',
    email: 'hanako@example.com',
    lat: 35.701234,
    lng: 139.704321,
    message: 'My bicycle is blue',
    cancelReason: 'My son has a fever',
    objection: 'I stayed longer',
    correctionNote: 'I left at one',
    deviceToken: 'worker-device-token',
  },
  clinic: {
    name: 'Uniquename Dental',
    addressText: '9-8-7 Uniquestreet',
    email: 'owner@example.org',
    lat: 35.712345,
    lng: 139.715432,
    message: 'Use the side door',
    duties: 'Ask for Dr Uniquename',
    changeReason: 'Nobody came to our door',
    offerNote: 'Join us in April',
    deviceToken: 'clinic-device-token',
  },
};
let accounts;

async function sendRequest(account, method, url, body?) {
  const response = await server.request(account, method, url, body);
  expect(response.status, `${method} ${url}: ${JSON.stringify(response.body)}`).toBe(200);
  return response.body;
}

async function createImage(background) {
  const image = sharp({ create: { width: 400, height: 300, channels: 3, background } });
  return (await image.jpeg().toBuffer()).toString('base64');
}

async function createWorkerWithDocuments({ name, lat, lng, legalName, licenceNumber }) {
  const worker = await server.createWorker({ displayName: name, lat, lng });
  await sendRequest(worker, 'PUT', '/me/photo', { image: await createImage('red') });
  await sendRequest(worker, 'PUT', '/me/verification', {
    legalName,
    licenceNumber,
    image: await createImage('green'),
  });
  await server.runSql(`update worker_profiles set verified = 'approved'`);
  await sendRequest(worker, 'PUT', '/me/availability', { add: [{ date: POSTING_DATE }] });
  await sendRequest(worker, 'PUT', '/me/bank-account', {
    ...SAMPLE_BANK_ACCOUNT,
    currentPassword: worker.password,
  });
  return worker;
}

async function createClinicWithPhoto({ name, addressText, lat, lng }) {
  const clinic = await server.createClinic({ name, addressText, lat, lng });
  await sendRequest(clinic, 'POST', '/me/clinic/photos', { image: await createImage('blue') });
  return clinic;
}

async function addCancelledShift({ worker, clinic }) {
  const terms = { role: 'hygienist', start: '10:00', end: '13:00', wage: 1800, headcount: 1 };
  const { items } = await sendRequest(clinic, 'POST', '/postings', {
    ...terms,
    dates: [POSTING_DATE],
    duties: PERSONAL_DATA.clinic.duties,
  });
  const application = await sendRequest(worker, 'POST', '/applications', {
    postingId: items[0].id,
  });
  const shift = await sendRequest(clinic, 'POST', `/applications/${application.id}/accept`);
  await sendRequest(worker, 'POST', `/shifts/${shift.id}/cancel`, {
    reason: PERSONAL_DATA.worker.cancelReason,
  });
}

async function addDispute({ worker, clinic }, shiftId) {
  await sendRequest(worker, 'POST', `/shifts/${shiftId}/objection`, {
    note: PERSONAL_DATA.worker.objection,
  });
  const proposed = { status: 'no_show', cancelReason: PERSONAL_DATA.clinic.changeReason };
  const { id } = await sendRequest(clinic, 'POST', '/change-requests', { shiftId, proposed });
  await sendRequest(worker, 'POST', `/change-requests/${id}/correction`, {
    note: PERSONAL_DATA.worker.correctionNote,
  });
}

/** Gives a worker and a clinic a history that uses every feature. The worker is owed 16,200 yen. */
beforeEach(async () => {
  const worker = await createWorkerWithDocuments(PERSONAL_DATA.worker);
  const clinic = await createClinicWithPhoto(PERSONAL_DATA.clinic);
  accounts = { worker, clinic };
  let shift;
  for (const date of ['2027-02-01', '2027-02-02', '2027-02-03']) {
    shift = await server.createShift(worker, await server.createPosting(clinic, { date }), {
      status: 'completed',
    });
  }
  for (const account of [worker, clinic]) {
    const { email, deviceToken, message } = PERSONAL_DATA[account.role];
    await signIn(account);
    await addEmail(account, email);
    await sendRequest(account, 'POST', '/devices', { token: deviceToken, platform: 'ios' });
    await sendRequest(account, 'POST', `/threads/${shift.id}/messages`, {
      id: randomUUID(),
      body: message,
    });
    await sendRequest(account, 'POST', '/reviews', {
      shiftId: shift.id,
      stars: 5,
      text: 'Thank you',
    });
  }
  await addCancelledShift(accounts);
  await addDispute(accounts, shift.id);
  await sendRequest(clinic, 'POST', '/offers', {
    workerId: worker.userId,
    type: 'part_time',
    note: PERSONAL_DATA.clinic.offerNote,
  });
});

/** Images and bank details are binary, so they are searched for by their stored bytes. */
async function listSearchTerms(role) {
  const { userId, phone } = accounts[role];
  const binaryRows = await server.runSql(
    `select encode(content, 'hex') as hex from images where owner_user_id = $1
     union all select encode(encrypted_details, 'hex') from bank_accounts where worker_id = $1`,
    [userId],
  );
  return [
    phone.replace('+81', ''),
    ...Object.values(PERSONAL_DATA[role]).map(String),
    ...binaryRows.map((row) => row.hex),
  ];
}

/** Searches the text form of every row in every table of every schema but PostgreSQL's own. */
async function searchDatabase(terms) {
  const tables = await server.runSql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(
    ({
      name,
    }) => `select '${name}' as table_name, term from ${name} stored_row, unnest($1::text[]) term
                   where strpos(stored_row::text, term) > 0`,
  );
  return server.runSql(selects.join(' union '), [terms]);
}

async function deleteAndWait30Days(account) {
  await sendRequest(account, 'DELETE', '/me');
  server.setTime(addDays(TEST_NOW, 30));
  await server.runSweeps();
}

function markShiftsPaid() {
  return server.runSql(`update shifts set payout_status = 'paid' where payout_status = 'pending'`);
}

describe.each([
  { role: 'worker', otherRole: 'clinic' },
  { role: 'clinic', otherRole: 'worker' },
])('a deleted $role', ({ role, otherRole }) => {
  function listAuthoredReviews() {
    const target =
      role === 'worker'
        ? `clinics/${accounts.clinic.clinicId}`
        : `workers/${accounts.worker.userId}`;
    return sendRequest(accounts[otherRole], 'GET', `/${target}/reviews`);
  }

  test('has no personal data in any table after 30 days', async () => {
    const terms = await listSearchTerms(role);
    const termsBeforeDeletion = new Set((await searchDatabase(terms)).map((row) => row.term));
    await markShiftsPaid();
    await deleteAndWait30Days(accounts[role]);

    expect(termsBeforeDeletion).toEqual(new Set(terms));
    expect(await searchDatabase(terms)).toEqual([]);
  });

  test('has no name, phone, e-mail or location in any table at once', async () => {
    const { name, email, lat, lng } = PERSONAL_DATA[role];
    await sendRequest(accounts[role], 'DELETE', '/me');
    expect(await searchDatabase([name, email, lat, lng, accounts[role].phone].map(String))).toEqual(
      [],
    );
  });

  test('keeps its reviews, without a name', async () => {
    await deleteAndWait30Days(accounts[role]);
    expect((await listAuthoredReviews()).items).toMatchObject([
      { authorName: null, stars: 5, text: 'Thank you' },
    ]);
  });

  test(`leaves the ${otherRole}'s name, address and messages`, async () => {
    const { name, email, message } = PERSONAL_DATA[otherRole];
    await deleteAndWait30Days(accounts[role]);
    expect(await searchDatabase([name, email, message])).toHaveLength(3);
  });
});

describe('pay owed to an anonymised worker', () => {
  const operator = setUpOperator(server);
  const createBatch = () => operator.createBatch('--date', '2027-03-10');
  let terms;

  beforeEach(async () => {
    terms = await listSearchTerms('worker');
    await deleteAndWait30Days(accounts.worker);
  });

  test('keeps only the encrypted bank details', async () => {
    expect(await searchDatabase(terms)).toMatchObject([{ table_name: 'public.bank_accounts' }]);
  });

  test('reaches the bank transfer file', async () => {
    const { file } = await createBatch();
    expect(file.transfers).toMatchObject([
      { amount: 16_200, accountNumber: SAMPLE_BANK_ACCOUNT.accountNumber },
    ]);
  });

  test('leaves no personal data once it is paid', async () => {
    await createBatch();
    await operator.runCommand('payouts paid 1');
    await server.runSweeps();
    expect(await searchDatabase(terms)).toEqual([]);
  });
});
