import { beforeEach, describe, expect, test } from 'vitest';
import { bindAccountRequests } from '../support/account-requests.ts';
import { bindApplicationRequests } from '../support/application-requests.ts';
import { POSTING_DATE } from '../support/builders.ts';
import { createCompletedShift } from '../support/completed-shifts.ts';
import { runInLockOrder } from '../support/lock-queue.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { answerApplication, applyForPosting } = bindApplicationRequests(server);
const { getMe, receiveCode, signIn, verifyCode } = bindAccountRequests(server);
const ROLES = ['worker', 'clinic'];
let accounts;
let posting;

beforeEach(async () => {
  accounts = { worker: await server.createWorker(), clinic: await server.createClinic() };
  posting = await server.createPosting(accounts.clinic);
});

const deleteAccount = (account) => server.request(account, 'DELETE', '/me');

function publishPosting(clinic) {
  const terms = { role: 'hygienist', start: '14:00', end: '16:00', wage: 1800, headcount: 1 };
  return server.request(clinic, 'POST', '/postings', {
    ...terms,
    dates: [POSTING_DATE],
    duties: 'Scaling',
  });
}

async function listValues(column, table) {
  return (await server.runSql(`select ${column} as value from ${table}`)).map((row) => row.value);
}

function listStatuses(responses) {
  return responses.map((response) => response.status);
}

describe.each(ROLES)('deleting a %s', (role) => {
  test('a booked shift blocks it and nothing changes', async () => {
    await server.createShift(accounts.worker, posting);
    const expected = await getMe(accounts[role]);
    expect(await deleteAccount(accounts[role])).toMatchObject(
      buildRefusal(409, 'has_booked_shifts'),
    );
    expect(await getMe(accounts[role])).toEqual(expected);
  });

  test('every token ends', async () => {
    const otherPhone = (await signIn(accounts[role])).body;
    await deleteAccount(accounts[role]);
    expect(listStatuses([await getMe(accounts[role]), await getMe(otherPhone)])).toEqual([
      401, 401,
    ]);
  });

  test('its devices go', async () => {
    const response = await server.request(accounts[role], 'POST', '/devices', {
      token: 'device-1',
      platform: 'ios',
    });
    expect(response.status).toBe(200);
    await deleteAccount(accounts[role]);
    expect(await listValues('token', 'device_tokens')).toEqual([]);
  });

  test('its number can sign up again at once', async () => {
    await signIn(accounts[role]);
    await deleteAccount(accounts[role]);
    expect((await verifyCode(await receiveCode(accounts[role].phone))).body.isNew).toBe(true);
  });

  test('waiting applications end', async () => {
    await server.createApplication(accounts.worker, posting);
    await deleteAccount(accounts[role]);
    expect(await listValues('status', 'applications')).toEqual([
      role === 'worker' ? 'withdrawn' : 'expired',
    ]);
  });

  test('an open offer ends and the other side is told', async () => {
    await server.runSql(
      `insert into offers (clinic_id, worker_id, type, note, state, created_at) values ($1, $2, 'part_time', '', 'sent', now())`,
      [accounts.clinic.clinicId, accounts.worker.userId],
    );
    await deleteAccount(accounts[role]);
    const [expectedState, otherSide] =
      role === 'worker' ? ['declined', accounts.clinic] : ['withdrawn', accounts.worker];
    expect(await listValues('state', 'offers')).toEqual([expectedState]);
    expect(await server.listNotificationTypes(otherSide)).toEqual([`offer_${expectedState}`]);
  });

  test('it works before a profile exists', async () => {
    expect((await deleteAccount(await server.createAccount({ role }))).status).toBe(200);
  });

  test('an acceptance that gets the lock first blocks it', async () => {
    const application = await server.createApplication(accounts.worker, posting);
    const responses = await runInLockOrder(server, 'select from applications', [
      () => answerApplication(accounts.clinic, application, 'accept'),
      () => deleteAccount(accounts[role]),
    ]);
    expect(listStatuses(responses)).toEqual([200, 409]);
  });

  test('an acceptance that waits for it is refused', async () => {
    const application = await server.createApplication(accounts.worker, posting);
    const responses = await runInLockOrder(server, 'select from applications', [
      () => deleteAccount(accounts[role]),
      () => answerApplication(accounts.clinic, application, 'accept'),
    ]);
    expect(responses[0].status).toBe(200);
    expect(responses[1]).toMatchObject(buildRefusal(409, 'application_not_pending'));
  });

  test('an application that waits for it is not stored', async () => {
    await runInLockOrder(
      server,
      `select from ${role === 'worker' ? 'worker_profiles' : 'postings'}`,
      [() => deleteAccount(accounts[role]), () => applyForPosting(accounts.worker, posting)],
    );
    expect(await listValues('status', 'applications')).toEqual([]);
  });
});

test("a posting that commits just before the clinic's deletion is closed", async () => {
  await runInLockOrder(server, 'select from clinics', [
    () => publishPosting(accounts.clinic),
    () => deleteAccount(accounts.clinic),
  ]);
  expect(await listValues('status', 'postings')).toEqual(['closed', 'closed']);
});

test("a posting that waits for the clinic's deletion is not stored", async () => {
  await runInLockOrder(server, 'select from clinics', [
    () => deleteAccount(accounts.clinic),
    () => publishPosting(accounts.clinic),
  ]);
  expect(await listValues('status', 'postings')).toEqual(['closed']);
});

test('a profile save that waits for the deletion does not restore the name', async () => {
  const { profile } = (await getMe(accounts.worker)).body;
  await runInLockOrder(server, 'select from worker_profiles', [
    () => deleteAccount(accounts.worker),
    () => server.request(accounts.worker, 'PUT', '/me/profile', profile),
  ]);
  expect(await listValues('display_name', 'worker_profiles')).toEqual([null]);
});

test('deletions among concurrent bookings leave no former user with anything open', async () => {
  const responses = [];
  for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
    const workers = [await server.createWorker(), await server.createWorker()];
    const clinics = [await server.createClinic(), await server.createClinic()];
    const requests = [];
    for (const clinic of clinics) {
      requests.push(() => publishPosting(clinic));
      for (const worker of workers) {
        const application = await server.createApplication(
          worker,
          await server.createPosting(clinic),
        );
        const laterPosting = await server.createPosting(clinic, { start: '15:00', end: '17:00' });
        requests.push(
          () => applyForPosting(worker, laterPosting),
          () => answerApplication(clinic, application, 'accept'),
        );
      }
    }
    requests.splice(
      roundIndex,
      0,
      ...[...workers, ...clinics].map((account) => () => deleteAccount(account)),
    );
    responses.push(...(await Promise.all(requests.map((sendRequest) => sendRequest()))));
  }

  const openRows = await server.runSql(`
    select postings.id from postings
    join clinics on clinics.id = postings.clinic_id
    left join applications on applications.posting_id = postings.id
    left join shifts on shifts.application_id = applications.id
    join users on users.id in (clinics.owner_user_id, applications.worker_id) and users.deleted_at is not null
    where shifts.status = 'booked' or applications.status = 'applied' or (postings.status = 'open' and users.role = 'clinic')`);
  expect(responses.filter((response) => response.status >= 500)).toEqual([]);
  expect(openRows).toEqual([]);
});

test('the preview shows booked shifts, owed pay and a missing bank account', async () => {
  const pastPosting = await server.createPosting(accounts.clinic, { date: '2027-02-01' });
  await server.createShift(accounts.worker, pastPosting, { status: 'completed' });
  await server.createShift(accounts.worker, posting);
  expect((await server.request(accounts.worker, 'GET', '/me/deletion-preview')).body).toEqual({
    bookedShiftCount: 1,
    pendingChangeCount: 0,
    owedAmount: 5400,
    hasBankAccount: false,
  });
});

describe('a pending change request', () => {
  let shift;

  beforeEach(async () => {
    shift = await createCompletedShift(server, accounts.worker, accounts.clinic);
    const body = { shiftId: shift.id, proposed: { status: 'no_show' } };
    await server.request(accounts.clinic, 'POST', '/change-requests', body);
  });

  test("shows in the worker's deletion preview", async () => {
    const { body } = await server.request(accounts.worker, 'GET', '/me/deletion-preview');
    expect(body.pendingChangeCount).toBe(1);
  });

  test("is closed unapplied by the worker's deletion", async () => {
    await deleteAccount(accounts.worker);

    const { body } = await server.request(accounts.clinic, 'GET', `/shifts/${shift.id}`);

    expect(body).toMatchObject({ pay: 5400, changeRequest: { closedAt: expect.any(String) } });
  });
});

test.each([
  ['worker', '**です。青葉歯科の皆さま、ありがとうございました。'],
  ['clinic', '山田です。**の皆さま、ありがとうございました。'],
])("a deleted %s's name is masked in review text", async (role, expected) => {
  const worker = await server.createWorker({ displayName: 'はな', legalName: '山田 花子' });
  const clinic = await server.createClinic({ name: '青葉歯科' });
  const { id: shiftId } = await createCompletedShift(server, worker, clinic);
  const text = '山田です。青葉歯科の皆さま、ありがとうございました。';
  await server.request(worker, 'POST', '/reviews', { shiftId, stars: 5, text });

  await deleteAccount({ worker, clinic }[role]);

  expect(await listValues('text', 'reviews')).toEqual([expected]);
});
