import { insertBankAccount } from '@inlay/dev/builders/bank-accounts';
import { expect, test } from 'vitest';
import { createRowLister } from '../support/database-rows.ts';
import {
  listCallerRoles,
  prepareRequest,
  ROUTES,
  toHttpRequest,
} from '../support/route-scenarios/index.ts';
import {
  createParties,
  encodeSampleImage,
  sendSetupRequest,
} from '../support/route-scenarios/records.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

/** Calls each route of `role` on the records of `parties`, with the token of `sender` if given. */
async function callEveryRoute(parties, role, sender?) {
  const responses = [];
  for (const route of ROUTES.filter((route) => listCallerRoles(route).includes(role))) {
    const request = await prepareRequest(server, route, parties, role);
    if (sender && request.account !== parties[role]) continue;
    const account = sender ?? request.account;
    const response = await server.app.inject(toHttpRequest(route, { ...request, account }));
    if (!sender) expect(response.statusCode, route.name).toBe(200);
    responses.push({ routeName: route.name, text: response.body });
  }
  return responses;
}

async function callEveryRouteAsBoth(parties, senders?) {
  return [
    ...(await callEveryRoute(parties, 'worker', senders?.worker)),
    ...(await callEveryRoute(parties, 'clinic', senders?.clinic)),
  ];
}

/** Creates a worker and a clinic with the records that every write route leaves. */
async function createPartiesWithHistory() {
  const parties = await createParties(server);
  for (const route of ROUTES.filter(
    ({ method, access }) => method !== 'GET' && access !== 'public',
  )) {
    await server.app.inject(toHttpRequest(route, await prepareRequest(server, route, parties)));
  }
  return parties;
}

async function storeContactDetails({ userId, role, phone }) {
  const email = `private-${role}@example.com`;
  await server.runSql('update users set email = $1 where id = $2', [email, userId]);
  return [email, phone.replace('+81', '')];
}

/** Gives both parties distinctive private data, and returns the values to search for by role. */
async function storePrivateData({ worker, clinic }) {
  const identity = { legalName: 'Private Legal Name', licenceNumber: 'LICENCE97531' };
  const location = { lat: 35.690123, lng: 139.750987 };
  const holderKana = 'ﾋﾐﾂ ﾊﾅｺ';
  const { licenceImagePath } = await sendSetupRequest(server, worker, 'PUT', '/me/verification', {
    ...identity,
    image: await encodeSampleImage(),
  });
  await server.runSql(
    `update worker_profiles set verified = 'approved', lat = $2, lng = $3 where user_id = $1`,
    [worker.userId, location.lat, location.lng],
  );
  await insertBankAccount(server.context, worker, { holderKana });
  return {
    worker: [
      ...(await storeContactDetails(worker)),
      ...Object.values({ ...identity, ...location }).map(String),
      licenceImagePath.split('/').at(-1),
      holderKana,
    ],
    clinic: await storeContactDetails(clinic),
  };
}

function findOccurrences(responses, values) {
  return responses.flatMap(({ routeName, text }) =>
    values.filter((value) => text.includes(value)).map((value) => ({ routeName, value })),
  );
}

test('private data appears in responses to its owner, and in none to the other party', async () => {
  const parties = await createPartiesWithHistory();
  const privateValues = await storePrivateData(parties);
  const allValues = [...privateValues.worker, ...privateValues.clinic];

  // The clinic goes first, because the worker's requests replace the stored location.
  for (const role of ['clinic', 'worker']) {
    const occurrences = findOccurrences(await callEveryRoute(parties, role), allValues);
    expect(new Set(occurrences.map(({ value }) => value))).toEqual(new Set(privateValues[role]));
  }
});

test('an unrelated account with valid ids gets no private data from any route', async () => {
  const parties = await createPartiesWithHistory();
  const { worker, clinic } = await storePrivateData(parties);

  const responses = await callEveryRouteAsBoth(parties, await createParties(server));

  expect(findOccurrences(responses, [...worker, ...clinic])).toEqual([]);
});

test("calls on an account's own records neither list nor change those of others", async () => {
  await storePrivateData(await createPartiesWithHistory());
  const privateRecords = await server.runSql(
    ['users', 'applications', 'shifts', 'change_requests', 'offers', 'messages', 'images']
      .map((tableName) => `select id from ${tableName}`)
      .join(' union '),
  );
  const privateIds = privateRecords.map(({ id }) => id);
  const listRows = await createRowLister(server);
  const rowsBefore = await listRows();

  const responses = await callEveryRouteAsBoth(await createParties(server));

  const rowsAfter = new Set(await listRows());
  expect(findOccurrences(responses, privateIds)).toEqual([]);
  expect(rowsBefore.filter((row) => !rowsAfter.has(row))).toEqual([]);
});
