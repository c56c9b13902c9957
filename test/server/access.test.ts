import { beforeAll, describe, expect, test } from 'vitest';
import { createRowLister } from '../support/database-rows.ts';
import { listFields } from '../support/request-fields.ts';
import {
  listCallerRoles,
  prepareRequest,
  ROUTES,
  toHttpRequest,
} from '../support/route-scenarios/index.ts';
import { createParties, createPastShift, createUser } from '../support/route-scenarios/records.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

/** The routes that name a record which these roles can use without any relation to its owner. */
const SHARED_RECORD_ROLES = {
  'GET /banks/:bankCode/branches': ['worker'],
  'GET /clinics/:id': ['worker', 'clinic'],
  'GET /clinics/:id/postings': ['worker'],
  'GET /clinics/:id/reviews': ['worker', 'clinic'],
  'GET /postings/:id': ['worker'],
  'GET /postings/:id/other-dates': ['worker'],
  'POST /applications': ['worker'],
};

/** The routes that are open to every clinic that the worker has applied to. */
const APPLICANT_ROUTES = [
  'GET /images/:id',
  'GET /workers/:id',
  'GET /workers/:id/reviews',
  'POST /offers',
  'PUT /favourites/:id',
  'DELETE /favourites/:id',
];

/** Another account's SMS challenge is refused like an expired one. Any other record gets 404. */
const CHALLENGE_ROUTES = ['PUT /me/password', 'PUT /me/phone'];

/** These routes ignore another account's id in an optional field; see invitations.test.ts. */
const OPTIONAL_ID_ROUTES = ['GET /me/invitees', 'POST /postings'];

function hasRecordId(route) {
  if (OPTIONAL_ID_ROUTES.includes(route.name)) return false;
  return listFields(route).some(
    ({ part, path }) => part === 'params' || /(^id|Ids?)$/.test(path.at(-1)),
  );
}

const PROTECTED_ROUTES = ROUTES.filter((route) => route.access !== 'public');
const SINGLE_ROLE_ROUTES = PROTECTED_ROUTES.filter((route) => route.access !== 'user');
const PRIVATE_RECORD_CASES = PROTECTED_ROUTES.filter(hasRecordId).flatMap((route) =>
  listCallerRoles(route)
    .filter((role) => !SHARED_RECORD_ROLES[route.name]?.includes(role))
    .map((role) => ({ name: route.name, route, role })),
);

let listRows;
beforeAll(async () => {
  listRows = await createRowLister(server);
});

/** Sends `request` as `account`, then as its owner to show that only the account was at fault. */
async function expectRefusal(route, request, account, expectedRefusal) {
  const rowsBefore = await listRows();

  const response = await server.app.inject(toHttpRequest(route, { ...request, account }));

  expect([response.statusCode, response.json().error?.code]).toEqual(expectedRefusal);
  expect(await listRows()).toEqual(rowsBefore);
  expect((await server.app.inject(toHttpRequest(route, request))).statusCode).toBe(200);
}

function getRecordRefusal(route) {
  return CHALLENGE_ROUTES.includes(route.name) ? [422, 'code_expired'] : [404, 'not_found'];
}

describe('a request without a token is refused', () => {
  test.for(PROTECTED_ROUTES)('$name', async (route) => {
    const request = await prepareRequest(server, route, await createParties(server));

    await expectRefusal(route, request, null, [401, 'unauthenticated']);
  });
});

describe('the other party to a record is refused for its role', () => {
  test.for(SINGLE_ROLE_ROUTES)('$name', async (route) => {
    const parties = await createParties(server);
    const request = await prepareRequest(server, route, parties);
    const otherParty = route.access === 'worker' ? parties.clinic : parties.worker;

    await expectRefusal(route, request, otherParty, [403, 'wrong_role']);
  });
});

describe('an unrelated account with a valid id is refused', () => {
  test.for(PRIVATE_RECORD_CASES)('$name as a $role', async ({ route, role }) => {
    const request = await prepareRequest(server, route, await createParties(server), role);
    const unrelatedParties = await createParties(server);
    await createPastShift(server, unrelatedParties, 'completed');

    await expectRefusal(route, request, unrelatedParties[role], getRecordRefusal(route));
  });
});

describe("an account that has its own shift with the record's other party is refused", () => {
  const cases = PRIVATE_RECORD_CASES.filter(
    ({ name, role }) => role === 'worker' || !APPLICANT_ROUTES.includes(name),
  );

  test.for(cases)('$name as a $role', async ({ route, role }) => {
    const parties = await createParties(server);
    const request = await prepareRequest(server, route, parties, role);
    const account = await createUser(server, role);
    await createPastShift(server, { ...parties, [role]: account }, 'completed');

    await expectRefusal(route, request, account, getRecordRefusal(route));
  });
});
