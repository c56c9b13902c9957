import { isMatchingPosting } from '@inlay/core/rules/matching';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../support/builders.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const DATES = ['2027-02-05', '2027-02-06'];

const prefectures = fc.constantFrom(11, 13, 14);
const locations = fc.record({
  lat: fc.integer({ min: 35_300, max: 35_900 }).map((value) => value / 1000),
  lng: fc.integer({ min: 139_300, max: 140_000 }).map((value) => value / 1000),
});
const workers = fc.record({
  location: fc.option(locations, { nil: { lat: null, lng: null } }),
  radiusKm: fc.integer({ min: 1, max: 100 }),
  homePrefecture: prefectures,
  selectedPrefecture: fc.option(prefectures, { freq: 2 }),
});
const availableHours = fc.constantFrom(
  null,
  { start: null, end: null },
  { start: '09:00', end: '13:00' },
  { start: '12:00', end: '19:00' },
);
const postings = fc.record({
  location: locations,
  prefecture: prefectures,
  role: fc.constantFrom('hygienist', 'hygienist', 'hygienist', 'dentist'),
  status: fc.constantFrom('open', 'open', 'open', 'open', 'filled', 'closed'),
  date: fc.constantFrom(...DATES),
  start: fc.constantFrom('08:00', '09:00', '09:01', '12:00'),
  end: fc.constantFrom('13:00', '13:01', '19:00'),
  wage: fc.constantFrom(1500, 2000),
});

async function listAllPages(account, url) {
  const pages = [];
  let cursorParameter = '';
  do {
    const { body } = await server.request(account, 'GET', `${url}&limit=2${cursorParameter}`);
    pages.push(body);
    cursorParameter = body.nextCursor && `&cursor=${body.nextCursor}`;
  } while (cursorParameter);
  return pages;
}

async function storePosting({ location, prefecture, ...terms }) {
  const posting = await server.createPosting(
    await server.createClinic({ ...location, prefecture }),
    terms,
  );
  return { ...posting, ...location, prefecture };
}

test('the month count, the pages of the day list and the pure rule agree', async () => {
  const scenarios = fc.record({
    worker: workers,
    hoursByDay: fc.tuple(availableHours, availableHours),
    postings: fc.array(postings, { minLength: 15, maxLength: 30 }),
    sort: fc.constantFrom('distance', 'wage', 'start'),
  });
  let matchCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      await server.resetState();
      const { location, ...area } = scenario.worker;
      const profile = { ...location, ...area, qualification: 'hygienist' };
      const account = await server.createWorker(profile);
      const storedPostings = await Promise.all(scenario.postings.map(storePosting));

      for (const [index, date] of DATES.entries()) {
        const hours = scenario.hoursByDay[index];
        const day = { date, start: null, end: null, ...hours };
        if (hours) await server.request(account, 'PUT', '/me/availability', { add: [day] });
        const matches = storedPostings.filter((posting) =>
          isMatchingPosting(profile, day, posting, new Date(TEST_NOW)),
        );
        const expectedIds = hours ? matches.map((posting) => posting.id).sort() : [];
        matchCount += expectedIds.length;

        const { body: month } = await server.request(account, 'GET', '/me/calendar?month=2027-02');
        const pages = await listAllPages(
          account,
          `/postings?matching=true&date=${date}&sort=${scenario.sort}`,
        );
        expect(month.days.find((entry) => entry.date === date)).toMatchObject({
          count: expectedIds.length,
          hasMatches: matches.length > 0,
        });
        expect(pages.flatMap((page) => page.items.map((posting) => posting.id)).sort()).toEqual(
          expectedIds,
        );
        expect(pages.map((page) => page.total)).toEqual(pages.map(() => expectedIds.length));
      }
    }),
    { numRuns: 80 },
  );
  expect(matchCount).toBeGreaterThan(80);
});
