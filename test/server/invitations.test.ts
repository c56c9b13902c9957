import { erasePostingData } from '@inlay/server/postings/erasure';
import { beforeEach, describe, expect, test } from 'vitest';
import { bindApplicationRequests } from '../support/application-requests.ts';
import { createFavouriteWorker } from '../support/favourite-workers.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { answerApplication, applyForPosting } = bindApplicationRequests(server);
let clinic;
let worker;
let posting;

beforeEach(async () => {
  clinic = await server.createClinic();
  worker = await createFavouriteWorker(server, clinic);
  posting = await server.createPosting(clinic);
});

function inviteWorkers(workers = [worker], account = clinic) {
  const workerIds = workers.map(({ userId }) => userId);
  return server.request(account, 'POST', `/postings/${posting.id}/invitations`, { workerIds });
}

async function getDetail(postingId = posting.id, viewer = worker) {
  return (await server.request(viewer, 'GET', `/postings/${postingId}`)).body;
}

function cancelShift(account, shiftId) {
  return server.request(account, 'POST', `/shifts/${shiftId}/cancel`, { reason: 'Unwell' });
}

describe('inviting', () => {
  test('a favourite who has not marked the day is notified once', async () => {
    await inviteWorkers([worker, worker]);
    await inviteWorkers();
    expect(await server.listNotificationTypes(worker)).toEqual(['invitation']);
  });

  test('only the invited worker sees the invitation', async () => {
    await inviteWorkers();
    expect((await getDetail()).isInvited).toBe(true);
    expect((await getDetail(posting.id, await server.createWorker())).isInvited).toBe(false);
  });

  test('a list with a worker who is not a favourite invites nobody', async () => {
    const response = await inviteWorkers([worker, await server.createWorker()]);
    expect(response).toMatchObject(buildRefusal(422, 'invitee_not_favourite'));
    expect((await getDetail()).isInvited).toBe(false);
  });

  test("another clinic's posting is not found", async () => {
    expect(await inviteWorkers([worker], await server.createClinic())).toMatchObject(
      buildRefusal(404, 'not_found'),
    );
  });

  test('a started posting is refused', async () => {
    server.setTime(posting.startsAt);
    expect(await inviteWorkers()).toMatchObject(buildRefusal(409, 'posting_closed'));
  });

  test.each([{ verified: 'pending' }, { qualification: 'assistant' }])(
    'a favourite with %j is skipped',
    async (profile) => {
      const response = await inviteWorkers([await createFavouriteWorker(server, clinic, profile)]);
      expect(response.body).toEqual({ invitedCount: 0, bookedCount: 0 });
    },
  );

  test('a declined applicant is skipped', async () => {
    await server.createApplication(worker, posting, 'declined');
    expect((await inviteWorkers()).body).toEqual({ invitedCount: 0, bookedCount: 0 });
  });

  test('a favourite who has already applied is booked', async () => {
    await applyForPosting(worker, posting);
    await inviteWorkers();
    expect(await getDetail()).toMatchObject({ applyBlock: 'already_booked', status: 'filled' });
  });

  test('nobody is invited to a seat that a waiting favourite takes', async () => {
    const otherWorker = await createFavouriteWorker(server, clinic);
    await applyForPosting(worker, posting);
    expect((await inviteWorkers([otherWorker, worker])).body).toEqual({
      invitedCount: 0,
      bookedCount: 1,
    });
    expect(await server.listNotificationTypes(otherWorker)).toEqual([]);
  });

  test('the list of invitees shows who is invited and who has applied', async () => {
    await server.createApplication(await createFavouriteWorker(server, clinic), posting);
    await createFavouriteWorker(server, clinic);
    await createFavouriteWorker(server, clinic, { qualification: 'dentist' });
    await inviteWorkers();
    const { body } = await server.request(
      clinic,
      'GET',
      `/me/invitees?role=hygienist&postingId=${posting.id}`,
    );
    expect(body.items.map(({ state }) => state).sort()).toEqual([
      'applied',
      'invited',
      'uninvited',
    ]);
  });

  test("the list of invitees hides applications for another clinic's posting", async () => {
    const otherPosting = await server.createPosting(await server.createClinic());
    await server.createApplication(worker, otherPosting);
    const { body } = await server.request(
      clinic,
      'GET',
      `/me/invitees?role=hygienist&postingId=${otherPosting.id}`,
    );
    expect(body.items).toMatchObject([{ state: 'uninvited' }]);
  });
});

describe('inviting while posting', () => {
  function postWithInvitees(invitees) {
    const { role, start, end, wage, headcount, duties } = posting;
    return server.request(clinic, 'POST', '/postings', {
      ...{ role, start, end, wage, headcount, duties },
      dates: ['2027-02-20', '2027-02-13'],
      inviteeIds: invitees.map(({ userId }) => userId),
      requestId: 'form-1',
    });
  }

  test('every date carries the invitation', async () => {
    const { body } = await postWithInvitees([worker]);
    const details = await Promise.all(body.items.map(({ id }) => getDetail(id)));
    expect(details).toMatchObject([{ isInvited: true }, { isInvited: true }]);
  });

  test('a retried request sends one notification, for the earliest date', async () => {
    await Promise.all([postWithInvitees([worker]), postWithInvitees([worker])]);
    const rows = await server.runSql(
      `select date from notifications join postings on postings.id = posting_id where type = 'invitation'`,
    );
    expect(rows).toEqual([{ date: '2027-02-13' }]);
  });

  test('a worker who is not a favourite is skipped and the posting stands', async () => {
    const otherWorker = await server.createWorker();
    expect((await postWithInvitees([otherWorker])).body.items).toHaveLength(2);
    expect(await server.listNotificationTypes(otherWorker)).toEqual([]);
  });
});

describe('applying with an invitation', () => {
  beforeEach(async () => {
    await inviteWorkers();
  });

  test('books the worker and notifies the clinic', async () => {
    expect((await applyForPosting(worker, posting)).body.status).toBe('accepted');
    expect(await server.listNotificationTypes(clinic)).toEqual(['invitation_accepted']);
  });

  test('a double tap books one shift', async () => {
    const [first, second] = await Promise.all([
      applyForPosting(worker, posting),
      applyForPosting(worker, posting),
    ]);
    expect(second).toEqual(first);
    expect(await server.runSql('select id from shifts')).toHaveLength(1);
  });

  test('six invitees at once for one seat give one shift and five refusals', async () => {
    const otherWorkers = await Promise.all(
      Array.from({ length: 5 }, () => createFavouriteWorker(server, clinic)),
    );
    await inviteWorkers(otherWorkers);
    const responses = await Promise.all(
      [worker, ...otherWorkers].map((applicant) => applyForPosting(applicant, posting)),
    );
    expect(responses.filter(({ status }) => status !== 200)).toMatchObject(
      Array(5).fill(buildRefusal(409, 'filled')),
    );
    expect(await server.runSql('select id from shifts')).toHaveLength(1);
  });

  test('an overlapping booking is refused', async () => {
    await server.createShift(worker, await server.createPosting(await server.createClinic()));
    expect(await applyForPosting(worker, posting)).toMatchObject(buildRefusal(409, 'overlap'));
  });

  test('the last seat expires the waiting applications', async () => {
    const applicant = await server.createWorker();
    await applyForPosting(applicant, posting);
    await applyForPosting(worker, posting);
    expect(await server.listNotificationTypes(applicant)).toEqual(['application_expired']);
  });

  test.each([
    ['the clinic is being verified again', `update clinics set verified = 'pending'`],
    ['the favourite was removed', 'update favourites set removed_at = created_at'],
  ])('is an ordinary application when %s', async (_description, statement) => {
    await server.runSql(statement);
    expect((await getDetail()).isInvited).toBe(false);
    expect((await applyForPosting(worker, posting)).body.status).toBe('applied');
  });

  test('does not book again after the worker cancels', async () => {
    await applyForPosting(worker, posting);
    await cancelShift(worker, (await getDetail()).shiftId);
    expect((await applyForPosting(worker, posting)).body.status).toBe('applied');
  });

  test('does not book again after the clinic cancels', async () => {
    await applyForPosting(worker, posting);
    await cancelShift(clinic, (await getDetail()).shiftId);
    expect((await applyForPosting(worker, posting)).body.status).toBe('declined');
    expect(await getDetail()).toMatchObject({ status: 'open', isInvited: false });
  });

  test('declining the worker ends the invitation', async () => {
    const application = await server.createApplication(worker, posting);
    await answerApplication(clinic, application, 'decline');
    expect((await getDetail()).isInvited).toBe(false);
  });
});

describe('a seat that opens again', () => {
  test('is announced once to each applicant and invitee who lost it, and to nobody else', async () => {
    const applicant = await server.createWorker();
    const invitee = await createFavouriteWorker(server, clinic);
    await applyForPosting(applicant, posting);
    await server.createApplication(await server.createWorker(), posting, 'declined');
    await server.createApplication(await server.createWorker(), posting, 'withdrawn');
    await inviteWorkers([worker, invitee]);
    await applyForPosting(worker, posting);
    await cancelShift(worker, (await getDetail()).shiftId);

    const rows = await server.runSql(
      `select user_id from notifications where type = 'seat_reopened'`,
    );
    expect(rows.map((row) => row.user_id).sort()).toEqual(
      [applicant.userId, invitee.userId].sort(),
    );
  });
});

describe('erasure', () => {
  function eraseAccount(account) {
    return server.context.db.transaction().execute((trx) => erasePostingData(trx, account));
  }

  test("removes a worker's invitations and no others", async () => {
    const otherWorker = await createFavouriteWorker(server, clinic);
    await inviteWorkers([worker, otherWorker]);
    await eraseAccount(worker);
    expect(await server.runSql('select worker_id from invitations')).toEqual([
      { worker_id: otherWorker.userId },
    ]);
  });

  test("blanks a clinic's duties and no others", async () => {
    await server.createPosting(await server.createClinic(), { duties: 'Reception' });
    await eraseAccount(clinic);
    expect(await server.runSql('select duties from postings order by duties')).toEqual([
      { duties: '' },
      { duties: 'Reception' },
    ]);
  });
});
