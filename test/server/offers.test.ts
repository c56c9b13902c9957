import { beforeEach, describe, expect, test } from 'vitest';
import { createCompletedShifts } from '../support/completed-shifts.ts';
import { runInLockOrder } from '../support/lock-queue.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
let clinic;
let worker;

beforeEach(async () => {
  clinic = await server.createClinic();
  worker = await server.createWorker();
  await createCompletedShifts(server, worker, clinic, 3);
});

function sendOffer(recipient = worker, sender = clinic) {
  const body = { workerId: recipient.userId, type: 'part_time', note: 'Tuesdays' };
  return server.request(sender, 'POST', '/offers', body);
}

describe('sending an offer', () => {
  test('is refused after two completed shifts and a booked one', async () => {
    const newWorker = await server.createWorker();
    await createCompletedShifts(server, newWorker, clinic, 2);
    await server.createShift(newWorker, await server.createPosting(clinic));
    expect(await sendOffer(newWorker)).toMatchObject(buildRefusal(422, 'offer_needs_more_shifts'));
  });

  test('does not count shifts at another clinic', async () => {
    const otherClinic = await server.createClinic();
    await server.createApplication(worker, await server.createPosting(otherClinic));
    expect(await sendOffer(worker, otherClinic)).toMatchObject(
      buildRefusal(422, 'offer_needs_more_shifts'),
    );
  });

  test('is refused while one is open', async () => {
    await sendOffer();
    expect(await sendOffer()).toMatchObject(buildRefusal(409, 'offer_already_open'));
  });

  test('four times at once takes effect once', async () => {
    const responses = await Promise.all(Array.from({ length: 4 }, () => sendOffer()));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await server.listNotificationTypes(worker)).toEqual(['offer_received']);
  });

  test("that waits behind the worker's deletion is refused", async () => {
    const responses = await runInLockOrder(server, 'select from worker_profiles', [
      () => server.request(worker, 'DELETE', '/me'),
      () => sendOffer(),
    ]);
    expect(responses).toMatchObject([{ status: 200 }, { status: 404 }]);
  });
});

describe('an open offer', () => {
  let offer;

  beforeEach(async () => {
    offer = (await sendOffer()).body;
  });

  function applyAction(account, action) {
    return server.request(account, 'POST', `/offers/${offer.id}/${action}`);
  }

  async function listOffers(account, query = '') {
    return (await server.request(account, 'GET', `/offers${query}`)).body.items;
  }

  test.each([
    ['accept', 'accepted'],
    ['decline', 'declined'],
  ])('answered twice with %s is %s once', async (action, state) => {
    const responses = await Promise.all([applyAction(worker, action), applyAction(worker, action)]);
    expect(responses).toMatchObject([{ body: { state } }, { body: { state } }]);
    expect(await server.listNotificationTypes(clinic)).toEqual([`offer_${state}`]);
  });

  test('accepted and withdrawn at once takes only one of the two states', async () => {
    const responses = await Promise.all([
      applyAction(worker, 'accept'),
      applyAction(clinic, 'withdraw'),
    ]);
    const [success, refusal] = responses.sort((first, second) => first.status - second.status);
    expect(refusal).toMatchObject(buildRefusal(409, 'offer_not_open'));
    expect(await listOffers(worker)).toEqual([success.body]);
  });

  test('cannot be answered by another worker', async () => {
    expect((await applyAction(await server.createWorker(), 'accept')).status).toBe(404);
  });

  test('is not listed for other accounts', async () => {
    for (const account of [await server.createWorker(), await server.createClinic()])
      expect(await listOffers(account)).toEqual([]);
  });

  test('can be withdrawn and replaced by a new one', async () => {
    await applyAction(clinic, 'withdraw');
    const { body: newOffer } = await sendOffer();
    expect(await listOffers(worker, '?state=sent')).toEqual([newOffer]);
  });
});
