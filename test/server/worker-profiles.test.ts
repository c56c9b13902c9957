import { beforeEach, describe, expect, test } from 'vitest';
import { getLocationAtDistance } from '../support/builders.ts';
import { createCompletedShifts } from '../support/completed-shifts.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
let clinic;
let worker;

async function createClinicWithApplication() {
  const account = await server.createClinic();
  const posting = await server.createPosting(account, { status: 'closed' });
  await server.createApplication(worker, posting, 'expired');
  return account;
}

beforeEach(async () => {
  worker = await server.createWorker();
  clinic = await createClinicWithApplication();
});

function viewWorker(viewer = clinic) {
  return server.request(viewer, 'GET', `/workers/${worker.userId}`);
}

async function getStats() {
  return (await server.request(worker, 'GET', '/me/stats')).body;
}

describe("a worker's profile", () => {
  test('is not found by a clinic that the worker never applied to', async () => {
    expect((await viewWorker(await server.createClinic())).status).toBe(404);
    expect((await getStats()).views).toBe(0);
  });

  test('gives a clinic no location, phone, licence or bank account', async () => {
    const { status, body } = await viewWorker();
    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toMatch(/"(lat|lng|phone|legalName|licence\w*|bank\w*)"/);
  });
});

describe('profile views', () => {
  async function viewWorkerAt(...instants) {
    for (const instant of instants) {
      server.setTime(instant);
      await viewWorker();
    }
  }

  test('by one clinic at once count once', async () => {
    await Promise.all([viewWorker(), viewWorker(), viewWorker()]);
    expect((await getStats()).views).toBe(1);
  });

  test('by two clinics on one day count twice', async () => {
    await viewWorker();
    await viewWorker(await createClinicWithApplication());
    expect((await getStats()).views).toBe(2);
  });

  test('at both ends of one day in Japan count once', async () => {
    await viewWorkerAt('2027-02-06T00:00:00+09:00', '2027-02-06T23:59:59.999+09:00');
    expect((await getStats()).views).toBe(1);
  });

  test('on both sides of midnight in Japan count twice', async () => {
    await viewWorkerAt('2027-02-06T23:59:59.999+09:00', '2027-02-07T00:00:00+09:00');
    expect((await getStats()).views).toBe(2);
  });

  test.each([
    ['2027-03-07T17:59:59.999+09:00', 1],
    ['2027-03-07T18:00:00+09:00', 0],
  ])("count for 30 days from the day's last view: at %s, %i", async (instant, expected) => {
    await viewWorkerAt('2027-02-05T09:00:00+09:00', '2027-02-05T18:00:00+09:00');
    server.setTime(instant);
    expect((await getStats()).views).toBe(expected);
  });
});

describe('favourites', () => {
  function changeFavourite(method, account = clinic) {
    return server.request(account, method, `/favourites/${worker.userId}`);
  }

  async function listFavourites(account = clinic) {
    return (await server.request(account, 'GET', '/favourites')).body.items;
  }

  test('added at once count each clinic once', async () => {
    const otherClinic = await createClinicWithApplication();
    await Promise.all(
      [clinic, otherClinic, clinic, otherClinic].map((account) => changeFavourite('PUT', account)),
    );
    expect((await getStats()).favouriteCount).toBe(2);
  });

  test('removal empties the list and keeps the count', async () => {
    for (const method of ['PUT', 'DELETE']) await changeFavourite(method);
    expect(await listFavourites()).toEqual([]);
    expect((await getStats()).favouriteCount).toBe(1);
  });

  test('adding again restores the list and keeps the count', async () => {
    for (const method of ['PUT', 'DELETE', 'PUT']) await changeFavourite(method);
    expect(await listFavourites()).toMatchObject([{ userId: worker.userId }]);
    expect((await getStats()).favouriteCount).toBe(1);
  });

  test('need an application from the worker', async () => {
    expect((await changeFavourite('PUT', await server.createClinic())).status).toBe(404);
  });

  test('are not listed for another clinic', async () => {
    await changeFavourite('PUT');
    expect(await listFavourites(await createClinicWithApplication())).toEqual([]);
  });

  test('omit a former user', async () => {
    await changeFavourite('PUT');
    await server.request(worker, 'DELETE', '/me');
    expect(await listFavourites()).toEqual([]);
  });
});

describe('the wage suggestion', () => {
  async function createPostings(wages, distanceKm = 1, options = {}) {
    const owner = await server.createClinic(getLocationAtDistance(distanceKm));
    for (const wage of wages) await server.createPosting(owner, { wage, ...options });
  }

  async function getSuggestion(account = worker) {
    return (await server.request(account, 'GET', '/me/wage-suggestion')).body.suggestion;
  }

  test('starts from the median for the role within the radius and the next 30 days', async () => {
    await createPostings([1800, 2000, 9000]);
    await createPostings([5000, 5000], 11);
    await createPostings([5000, 5000], 1, { role: 'dentist' });
    await createPostings([5000, 5000], 1, { date: '2027-03-07' });
    expect(await getSuggestion()).toMatchObject({ area: 'radius', medianWage: 2000, wage: 2000 });
  });

  test('uses the home prefecture when the radius has too few postings', async () => {
    await createPostings([1800, 1900]);
    await createPostings([2200, 2300], 11);
    expect(await getSuggestion()).toMatchObject({ area: 'prefecture', medianWage: 2050 });
  });

  test('uses the home prefecture for a worker without a location', async () => {
    await createPostings([1800, 1900, 2000]);
    const account = await server.createWorker({ lat: null, lng: null });
    expect(await getSuggestion(account)).toMatchObject({ area: 'prefecture', medianWage: 1900 });
  });

  test('is null with fewer than three postings', async () => {
    await createPostings([1800, 1900]);
    expect(await getSuggestion()).toBeNull();
  });

  test('rises with completed shifts and reviews, and leaves the desired wage alone', async () => {
    await createPostings([2000, 2000, 2000]);
    for (const shift of await createCompletedShifts(server, worker, clinic, 3))
      await server.request(clinic, 'POST', '/reviews', { shiftId: shift.id, stars: 5 });
    expect(await getSuggestion()).toMatchObject({
      wage: 2180,
      experiencePercent: 1,
      ratingPercent: 8,
    });
    expect((await viewWorker()).body.desiredWage).toBe(1800);
  });
});
