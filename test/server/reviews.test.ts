import { recalculateRatings } from '@inlay/server/reviews/ratings';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCompletedShift, createCompletedShifts } from '../support/completed-shifts.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
let clinic;
let worker;
let shift;

beforeEach(async () => {
  clinic = await server.createClinic();
  worker = await server.createWorker();
  shift = await createCompletedShift(server, worker, clinic);
});

function postReview(author, overrides = {}) {
  const body = { shiftId: shift.id, stars: 5, text: 'Thank you', ...overrides };
  return server.request(author, 'POST', '/reviews', body);
}

async function getRating(account) {
  const { profile, clinic } = (await server.request(account, 'GET', '/me')).body;
  const { ratingAvg, ratingCount } = profile ?? clinic;
  return { ratingAvg, ratingCount };
}

async function listClinicReviews(query = '') {
  return (await server.request(clinic, 'GET', `/clinics/${clinic.clinicId}/reviews${query}`)).body;
}

describe('posting a review', () => {
  test('rates the other side', async () => {
    await Promise.all([postReview(worker, { stars: 4 }), postReview(clinic, { stars: 2 })]);
    expect(await getRating(clinic)).toEqual({ ratingAvg: 4, ratingCount: 1 });
    expect(await getRating(worker)).toEqual({ ratingAvg: 2, ratingCount: 1 });
  });

  test('is allowed in the last millisecond of the 14 days', async () => {
    server.setTime('2027-02-18T12:59:59.999+09:00');
    expect((await postReview(worker)).status).toBe(200);
  });

  test('is refused 14 days after the scheduled end', async () => {
    server.setTime('2027-02-18T13:00:00+09:00');
    expect(await postReview(worker)).toMatchObject(buildRefusal(422, 'review_window_closed'));
  });

  test.each(['booked', 'cancelled_clinic', 'no_show'])(
    'is refused for status %s',
    async (status) => {
      const { id } = await server.createShift(worker, await server.createPosting(clinic), {
        status,
      });
      expect(await postReview(clinic, { shiftId: id })).toMatchObject(
        buildRefusal(422, 'review_shift_not_completed'),
      );
    },
  );

  test("is refused for someone else's shift", async () => {
    for (const author of [await server.createWorker(), await server.createClinic()])
      expect((await postReview(author)).status).toBe(404);
  });

  test.each([0, 6, 4.5])('is refused with %d stars', async (stars) => {
    expect((await postReview(worker, { stars })).status).toBe(422);
  });

  test.each([
    [500, 200],
    [501, 422],
  ])('with %i emoji is answered with %i', async (length, expected) => {
    expect((await postReview(worker, { text: '😀'.repeat(length) })).status).toBe(expected);
  });

  test('a second time leaves the first review', async () => {
    await postReview(worker, { stars: 5 });
    expect(await postReview(worker, { stars: 1 })).toMatchObject(
      buildRefusal(409, 'already_reviewed'),
    );
    expect(await getRating(clinic)).toEqual({ ratingAvg: 5, ratingCount: 1 });
  });

  test('four times at once takes effect once', async () => {
    const responses = await Promise.all(Array.from({ length: 4 }, () => postReview(worker)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await getRating(clinic)).toEqual({ ratingAvg: 5, ratingCount: 1 });
    expect(await server.listNotificationTypes(clinic)).toEqual(['review_received']);
  });

  test('by seven workers at once gives the exact average', async () => {
    const submissions = [];
    for (const stars of [5, 4, 4, 3, 5, 1, 2]) {
      const author = await server.createWorker();
      const { id } = await createCompletedShift(server, author, clinic);
      submissions.push(() => postReview(author, { shiftId: id, stars }));
    }
    await Promise.all(submissions.map((submit) => submit()));
    expect(await getRating(clinic)).toEqual({ ratingAvg: 24 / 7, ratingCount: 7 });
  });
});

test('a shift that stops being completed takes its review out of the rating and the list', async () => {
  await postReview(worker);
  const { body: changeRequest } = await server.request(clinic, 'POST', '/change-requests', {
    shiftId: shift.id,
    proposed: { status: 'cancelled_clinic', cancelReason: 'Closed' },
  });
  await server.request(worker, 'POST', `/change-requests/${changeRequest.id}/accept`);
  expect(await getRating(clinic)).toEqual({ ratingAvg: 0, ratingCount: 0 });
  expect((await listClinicReviews()).items).toEqual([]);
});

describe('a hidden review', () => {
  beforeEach(async () => {
    await postReview(worker);
    await server.runSql('update reviews set hidden_at = created_at');
  });

  test('is neither listed nor rated', async () => {
    await server.context.db.transaction().execute((trx) => recalculateRatings(trx, shift));
    expect(await getRating(clinic)).toEqual({ ratingAvg: 0, ratingCount: 0 });
    expect((await listClinicReviews()).items).toEqual([]);
  });

  test('is shown on the shift to its author only', async () => {
    const url = `/shifts/${shift.id}/reviews`;
    expect((await server.request(worker, 'GET', url)).body.written.isHidden).toBe(true);
    expect((await server.request(clinic, 'GET', url)).body.received).toBeNull();
  });
});

describe('listing reviews', () => {
  async function postReviewsInOrder(starValues) {
    const author = await server.createWorker();
    const shifts = await createCompletedShifts(server, author, clinic, starValues.length);
    for (const [index, stars] of starValues.entries()) {
      server.setTime(`2027-02-05T10:0${index}:00+09:00`);
      await postReview(author, { shiftId: shifts[index].id, stars });
    }
  }

  test('pages from the latest', async () => {
    await postReviewsInOrder([1, 2, 3]);
    const firstPage = await listClinicReviews('?limit=2');
    const secondPage = await listClinicReviews(`?limit=2&cursor=${firstPage.nextCursor}`);
    expect(firstPage.items).toMatchObject([{ stars: 3 }, { stars: 2 }]);
    expect(secondPage).toMatchObject({ items: [{ stars: 1 }], nextCursor: null });
  });

  test('counts the reviews of every page by stars', async () => {
    await postReviewsInOrder([5, 2, 5]);
    expect((await listClinicReviews('?limit=1')).starCounts).toEqual([0, 1, 0, 0, 2]);
  });

  test("keeps a former user's review without the name", async () => {
    await postReview(worker);
    await server.request(worker, 'DELETE', '/me');
    expect((await listClinicReviews()).items).toMatchObject([
      { authorName: null, text: 'Thank you' },
    ]);
  });

  test('of a worker is open to the worker and to a clinic that they applied to', async () => {
    await postReview(clinic);
    for (const reader of [worker, clinic]) {
      const { body } = await server.request(reader, 'GET', `/workers/${worker.userId}/reviews`);
      expect(body.items).toMatchObject([{ authorName: 'Sample Dental' }]);
    }
  });

  test('of a worker is closed to every other account', async () => {
    for (const reader of [await server.createWorker(), await server.createClinic()]) {
      const { status } = await server.request(reader, 'GET', `/workers/${worker.userId}/reviews`);
      expect(status).toBe(404);
    }
  });
});
