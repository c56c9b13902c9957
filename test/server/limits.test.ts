import { randomUUID } from 'node:crypto';
import { OFFER_TYPES } from '@inlay/core/rules/enums';
import { addDaysToDate } from '@inlay/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { POSTING_DATE } from '../support/builders.ts';
import { createCompletedShifts } from '../support/completed-shifts.ts';
import { createFavouriteWorker } from '../support/favourite-workers.ts';
import { AFTER_SHIFT, buildHours, createBooking } from '../support/shift-requests.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const RATE_LIMITED = buildRefusal(429, 'rate_limited');
const TERMS = {
  role: 'hygienist',
  start: '10:00',
  end: '13:00',
  wage: 1800,
  headcount: 1,
  duties: '',
};

const server = setUpTestServer();
let worker, clinic;

beforeEach(async () => {
  worker = await server.createWorker();
  clinic = await server.createClinic();
});

async function repeatRequest(requestCount, sendRequest) {
  for (let index = 0; index < requestCount; index++) {
    expect((await sendRequest(index)).status).toBe(200);
  }
}

/** Sets every daily counter. At TEST_NOW, only their windows end more than an hour ahead. */
function setDailyUseCount(useCount) {
  return server.runSql(
    `update rate_limits set use_count = $1 where expires_at > $2::timestamptz + interval '1 hour'`,
    [useCount, server.context.clock.now()],
  );
}

describe('after 30 repeated applications to one clinic in a day', () => {
  let posting;

  function applyForPosting({ id }) {
    return server.request(worker, 'POST', '/applications', { postingId: id });
  }

  beforeEach(async () => {
    posting = await server.createPosting(clinic);
    await server.createApplication(worker, posting, 'withdrawn');
    await repeatRequest(30, async () => {
      const { body } = await applyForPosting(posting);
      return server.request(worker, 'POST', `/applications/${body.id}/withdraw`);
    });
  });

  test('another is refused', async () => {
    expect(await applyForPosting(posting)).toMatchObject(RATE_LIMITED);
  });

  test('a first application for another posting is accepted', async () => {
    expect((await applyForPosting(await server.createPosting(clinic))).status).toBe(200);
  });

  test('another is accepted the next day', async () => {
    server.setTime('2027-02-06T09:00:00+09:00');

    expect((await applyForPosting(posting)).status).toBe(200);
  });
});

test('the 11th offer to one worker in a day is refused', async () => {
  await createCompletedShifts(server, worker, clinic, 3);
  const sendOffer = () =>
    server.request(clinic, 'POST', '/offers', { workerId: worker.userId, type: OFFER_TYPES[0] });
  await repeatRequest(10, async () =>
    server.request(clinic, 'POST', `/offers/${(await sendOffer()).body.id}/withdraw`),
  );

  expect(await sendOffer()).toMatchObject(RATE_LIMITED);
});

test('the 21st hour report for one shift in a day is refused', async () => {
  const { reportHours } = await createBooking(server);
  server.setTime(AFTER_SHIFT);
  await repeatRequest(20, (index) => reportHours(buildHours('10:00', '13:00', index)));

  expect(await reportHours(buildHours('10:00', '13:00', 20))).toMatchObject(RATE_LIMITED);
});

test('the 2,001st message in a day is refused', async () => {
  const { shift } = await createBooking(server, { worker });
  const sendMessage = () =>
    server.request(worker, 'POST', `/threads/${shift.id}/messages`, {
      id: randomUUID(),
      body: 'Hi',
    });
  await sendMessage();
  await setDailyUseCount(1999);
  expect((await sendMessage()).status).toBe(200);

  expect(await sendMessage()).toMatchObject(RATE_LIMITED);
});

describe('postings', () => {
  function createPostings(overrides?) {
    return server.request(clinic, 'POST', '/postings', {
      ...TERMS,
      dates: [POSTING_DATE],
      ...overrides,
    });
  }

  test('each date counts towards 5,000 a day', async () => {
    await createPostings();
    await setDailyUseCount(4999);
    const dates = [POSTING_DATE, addDaysToDate(POSTING_DATE, 1)];

    expect(await createPostings({ dates })).toMatchObject(RATE_LIMITED);
    expect((await createPostings()).status).toBe(200);
  });

  test('the 201st request with invitations in a day is refused', async () => {
    const inviteeIds = [(await createFavouriteWorker(server, clinic)).userId];
    await createPostings({ inviteeIds });
    await setDailyUseCount(199);
    expect((await createPostings({ inviteeIds })).status).toBe(200);

    expect(await createPostings({ inviteeIds })).toMatchObject(RATE_LIMITED);
  });

  test('the 301st edit in an hour is refused', async () => {
    const { id } = await server.createPosting(clinic);
    const editPosting = () =>
      server.request(clinic, 'PUT', `/postings/${id}`, { ...TERMS, date: POSTING_DATE });
    await editPosting();
    await server.runSql('update rate_limits set use_count = 299');
    expect((await editPosting()).status).toBe(200);

    expect(await editPosting()).toMatchObject(RATE_LIMITED);
  });
});

test('the 1,201st request for market figures in an hour is refused', async () => {
  const url = `/market?role=hygienist&dates=${POSTING_DATE}&start=10:00&end=13:00`;
  const getMarket = () => server.request(clinic, 'GET', url);
  await getMarket();
  await server.runSql('update rate_limits set use_count = 1199');
  expect((await getMarket()).status).toBe(200);

  expect(await getMarket()).toMatchObject(RATE_LIMITED);
});

test('an upload body with over 50,000 nested values is refused unparsed', async () => {
  const response = await server.request(worker, 'PUT', '/me/photo', {
    image: Array(50_000).fill(0),
  });

  expect(response).toMatchObject(buildRefusal(413, 'payload_too_large'));
});
