import { MAX_PIN_COUNT } from '@inlay/core/api/search';
import { TOKYO_STATION } from '@inlay/dev/builders/accounts';
import { beforeEach, describe, expect, test } from 'vitest';
import { getLocationAtDistance, POSTING_DATE } from '../support/builders.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const OSAKA = { prefecture: 27, lat: 34.69, lng: 135.5 };
const AT_OSAKA = 'lat=34.69&lng=135.5';
const NO_LOCATION = { lat: null, lng: null };
let worker;

beforeEach(async () => {
  worker = await server.createWorker({ radiusKm: 10 });
});

async function getBody(url, account = worker) {
  const { status, body } = await server.request(account, 'GET', encodeURI(url));
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

function getIds(items) {
  return items.map((item) => item.id);
}

/** Follows the cursors, two rows a page. `url` must already have a query string. */
async function listAllIds(url, account = worker) {
  let page = await getBody(`${url}&limit=2`, account);
  const ids = getIds(page.items);
  while (page.nextCursor) {
    page = await getBody(`${url}&limit=2&cursor=${page.nextCursor}`, account);
    ids.push(...getIds(page.items));
  }
  return ids;
}

async function createPostingAt(clinicOptions, postingOptions?) {
  return server.createPosting(await server.createClinic(clinicOptions), postingOptions);
}

describe('the area of GET /postings', () => {
  beforeEach(async () => {
    await createPostingAt({ name: 'near', ...getLocationAtDistance(9.99) });
    await createPostingAt({ name: 'far', ...getLocationAtDistance(10.01) });
    await createPostingAt({ name: 'osaka', ...OSAKA });
  });

  test.each([
    ["the profile's radius by default", {}, '', ['near']],
    ['the selected prefecture too', { selectedPrefecture: 27 }, '', ['near', 'osaka']],
    ['the home prefecture without a location', NO_LOCATION, '', ['far', 'near']],
    ['the home prefecture for a radius with no center', NO_LOCATION, 'radiusKm=1', ['far', 'near']],
    ['only a given radius', { selectedPrefecture: 27 }, 'radiusKm=11', ['far', 'near']],
    ['only a given prefecture', {}, 'prefecture=27', ['osaka']],
    ['either a radius or a prefecture', {}, 'radiusKm=10&prefecture=27', ['near', 'osaka']],
    ['each posting once where both match', {}, 'radiusKm=10&prefecture=13', ['far', 'near']],
    ['a radius around given coordinates', {}, `${AT_OSAKA}&radiusKm=1`, ['osaka']],
    ["the profile's radius around given coordinates", NO_LOCATION, AT_OSAKA, ['osaka']],
  ])('covers %s', async (_description, profile, query, expectedNames) => {
    const { items } = await getBody(`/postings?${query}`, await server.createWorker(profile));
    expect(items.map((item) => item.clinic.name).sort()).toEqual(expectedNames);
  });
});

describe('filters', () => {
  let clinic;

  beforeEach(async () => {
    clinic = await server.createClinic();
    await server.createPosting(clinic, { wage: 1999, date: '2027-02-05' });
    await server.createPosting(clinic, { wage: 2000 });
    await server.createPosting(clinic, { wage: 2100, date: '2028-02-05' });
    await server.createPosting(clinic, { wage: 5000, role: 'dentist' });
    await server.createPosting(clinic, { wage: 9000, date: '2027-02-05', start: '09:00' });
    for (const status of ['filled', 'closed', 'cancelled'])
      await server.createPosting(clinic, { wage: 9000, status });
  });

  describe.each([
    ['', [1999, 2000, 2100, 5000]],
    ['role=dentist', [5000]],
    [`date=${POSTING_DATE}`, [2000, 5000]],
    ['date=2027/2/5', [1999]],
    ['date=2027-02-04', []],
    ['minWage=2000', [2000, 2100, 5000]],
    ['minWage=￥２，００１', [2100, 5000]],
    ['prefecture=27', []],
    [`role=hygienist&date=${POSTING_DATE}&minWage=2000&prefecture=13`, [2000]],
  ])('"%s"', (query, expectedWages) => {
    test.each(['/postings', '/clinics/:id/postings'])('applies to %s', async (path) => {
      const { items, total } = await getBody(`${path.replace(':id', clinic.clinicId)}?${query}`);
      expect(items.map((item) => item.wage).sort()).toEqual(expectedWages);
      expect(total).toBe(expectedWages.length);
    });

    test('applies to /clinic-pins', async () => {
      const { pins, postingCount } = await getBody(`/clinic-pins?${query}`);
      expect(postingCount).toBe(expectedWages.length);
      expect(pins[0]?.maxWage).toBe(expectedWages.at(-1));
    });
  });
});

describe('the order of GET /postings', () => {
  let postings;

  beforeEach(async () => {
    postings = [
      await createPostingAt(getLocationAtDistance(1), { wage: 1800, date: '2027-02-14' }),
      await createPostingAt(getLocationAtDistance(2), { wage: 2500, start: '11:00' }),
      await createPostingAt(getLocationAtDistance(3), { wage: 1800, start: '09:00' }),
    ];
  });

  test.each([
    ['', [0, 1, 2]],
    ['sort=distance', [0, 1, 2]],
    ['sort=wage', [1, 2, 0]],
    ['sort=start', [2, 1, 0]],
    [`lat=35.75&lng=${TOKYO_STATION.lng}`, [2, 1, 0]],
  ])('"%s" holds across pages', async (query, expectedIndexes) => {
    expect(await listAllIds(`/postings?${query}`)).toEqual(
      expectedIndexes.map((index) => postings[index].id),
    );
  });

  test('distance falls back to start without a location', async () => {
    const ids = await listAllIds('/postings?sort=distance', await server.createWorker(NO_LOCATION));
    expect(ids).toEqual(getIds(postings).reverse());
  });

  test('a posting added before the cursor does not shift the next page', async () => {
    const { nextCursor } = await getBody('/postings?sort=wage&limit=2');
    await createPostingAt({}, { wage: 3000 });
    const { items } = await getBody(`/postings?sort=wage&limit=2&cursor=${nextCursor}`);
    expect(getIds(items)).toEqual([postings[0].id]);
  });
});

describe('paging', () => {
  test.each([
    '/postings?sort=distance',
    '/postings?sort=wage',
    '/postings?sort=start',
    '/clinics/:id/postings?',
  ])('%s returns each tied posting once', async (url) => {
    const clinic = await server.createClinic(getLocationAtDistance(Math.PI));
    const postings = await Promise.all([1, 2, 3, 4, 5].map(() => server.createPosting(clinic)));
    expect(await listAllIds(url.replace(':id', clinic.clinicId))).toEqual(getIds(postings).sort());
  });

  test('a page that ends at the last posting has no cursor', async () => {
    await createPostingAt({});
    await createPostingAt({});
    expect(await getBody('/postings?limit=2')).toMatchObject({ total: 2, nextCursor: null });
  });

  test('a page whose postings have all closed is empty and still has the total', async () => {
    await createPostingAt({}, { wage: 3000 });
    await createPostingAt({}, { wage: 2000 });
    const { nextCursor } = await getBody('/postings?sort=wage&limit=1');
    await server.runSql(`update postings set status = 'closed' where wage = 2000`);
    expect(await getBody(`/postings?sort=wage&cursor=${nextCursor}`)).toEqual({
      items: [],
      nextCursor: null,
      total: 1,
    });
  });

  test("a clinic's list holds only its own postings, earliest first", async () => {
    const clinic = await server.createClinic();
    const laterPosting = await server.createPosting(clinic, { date: '2027-02-13' });
    const earlierPosting = await server.createPosting(clinic);
    await createPostingAt({});
    expect(await listAllIds(`/clinics/${clinic.clinicId}/postings?`)).toEqual(
      getIds([earlierPosting, laterPosting]),
    );
  });
});

describe('GET /clinic-pins', () => {
  test('a clinic has one pin, with its posting count and best wage', async () => {
    const { clinicId } = await server.createClinic();
    await server.createPosting({ clinicId }, { wage: 1800 });
    await server.createPosting({ clinicId }, { wage: 2200 });
    expect((await getBody('/clinic-pins')).pins).toEqual([
      { clinicId, name: 'Sample Dental', ...TOKYO_STATION, postingCount: 2, maxWage: 2200 },
    ]);
  });

  test('bounds limit the pins, the counts and the extent', async () => {
    await createPostingAt({ name: 'inside', lat: 35.7, lng: 139.75 });
    await createPostingAt({ lat: 35.66, lng: 139.75 });
    await createPostingAt({ lat: 35.7, lng: 139.79 });
    expect(
      await getBody('/clinic-pins?south=35.69&north=35.71&west=139.74&east=139.76'),
    ).toMatchObject({
      pins: [{ name: 'inside' }],
      clinicCount: 1,
      extent: { south: 35.7, north: 35.7, west: 139.75, east: 139.75 },
    });
  });

  test('past the limit, a dense cluster loses its lowest wages and an outlier keeps its pin', async () => {
    for (let index = 0; index < MAX_PIN_COUNT; index++)
      await createPostingAt(getLocationAtDistance(index / 1000), { wage: 2000 + index });
    await createPostingAt(getLocationAtDistance(9), { wage: 1000 });

    const { pins, clinicCount } = await getBody('/clinic-pins');

    expect([pins.length, clinicCount]).toEqual([MAX_PIN_COUNT, MAX_PIN_COUNT + 1]);
    expect(pins.slice(-2).map((pin) => pin.maxWage)).toEqual([2001, 1000]);
  });
});

test.each([
  ['/postings?minWage=1.800', 'invalid_number'],
  ['/postings?date=2027-02-30', 'invalid_date'],
  ['/postings?prefecture=48', 'out_of_range'],
  ['/postings?radiusKm=101', 'out_of_range'],
  ['/postings?role=nurse', 'invalid_value'],
  ['/postings?sort=rating', 'invalid_value'],
  ['/postings?lat=35', 'required'],
  ['/postings?matching=true', 'required'],
  ['/postings?cursor=broken', 'invalid_value'],
  ['/clinic-pins?lng=139', 'required'],
  ['/clinic-pins?south=35&north=36', 'invalid_value'],
  ['/clinic-pins?south=36&north=35&west=139&east=140', 'invalid_value'],
])('%s is refused as %s', async (url, code) => {
  const { status, body } = await server.request(worker, 'GET', url);
  expect(status).toBe(422);
  expect(Object.values(body.error.fields)).toMatchObject([{ code }]);
});
