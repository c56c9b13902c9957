import { ERROR_STATUSES } from '@inlay/core/errors/codes';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { buildMutations } from '../support/bad-input/mutations.ts';
import { createRowLister } from '../support/database-rows.ts';
import { listFields } from '../support/request-fields.ts';
import {
  listCallerRoles,
  prepareRequest,
  ROUTES,
  toHttpRequest,
} from '../support/route-scenarios/index.ts';
import {
  createParties,
  createPastShift,
  createWaitingApplication,
} from '../support/route-scenarios/records.ts';
import { setUpTestServer } from '../support/test-server.ts';

const REQUEST_COUNT = Number(process.env.BAD_INPUT_COUNT ?? 1000);
/** The tables are emptied after this many requests, so that listing their rows stays fast. */
const BATCH_SIZE = 50;
const TIMEOUT_MS = 60_000 + 10 * REQUEST_COUNT;
const MAX_REFUSAL_LENGTH = 4096;

const errorResponseSchema = z.strictObject({
  error: z.strictObject({
    code: z.enum(Object.keys(ERROR_STATUSES)),
    message: z.string().min(1),
    fields: z
      .record(z.string(), z.object({ code: z.enum(Object.keys(ERROR_STATUSES)) }))
      .optional(),
  }),
});

const server = setUpTestServer();
const countsByStatus = {};
let listRows;

beforeAll(async () => {
  listRows = await createRowLister(server);
});
afterAll(() => {
  if (process.env.BAD_INPUT_COUNT) console.info('Responses by status:', countsByStatus);
});

/** A route's share of the requests grows with its number of fields. */
function getWeight(route) {
  return listFields(route).length + 1;
}
const TOTAL_WEIGHT = ROUTES.reduce((total, route) => total + getWeight(route), 0);

function sampleMutations(route) {
  return fc.sample(buildMutations(route), {
    seed: fc.readConfigureGlobal().seed + ROUTES.indexOf(route),
    numRuns: Math.ceil((REQUEST_COUNT * getWeight(route)) / TOTAL_WEIGHT),
    unbiased: true,
  });
}

function expectClearRefusal(response, { field, isInvalid }, label) {
  const { error } = errorResponseSchema.parse(response.json());
  // 401, 403 and 429 are absent: they would mean that the input was never examined.
  expect.soft([404, 409, 413, 422], label).toContain(response.statusCode);
  expect.soft(response.body.length, label).toBeLessThan(MAX_REFUSAL_LENGTH);
  if (!field || !isInvalid || response.statusCode === 413) return;

  if (field.part === 'params') {
    expect.soft(error.code, label).toBe('not_found');
  } else {
    const fieldName = field.path.join('.');
    const isNamed = Object.keys(error.fields ?? {}).some((key) =>
      `${key}.`.startsWith(`${fieldName}.`),
    );
    expect.soft(isNamed, `${label} names the field`).toBe(true);
  }
}

async function createListedRecords(parties) {
  await createWaitingApplication(server, parties);
  await createPastShift(server, parties, 'booked');
  await createPastShift(server, parties, 'completed');
}

async function checkBatch(route, role, mutations) {
  async function prepareValidRequest() {
    const parties = await createParties(server);
    // Without rows, a list could answer before it uses the cursor or the filters.
    if (route.query) await createListedRecords(parties);
    const request = await prepareRequest(server, route, parties, role);
    // Two purposes of the public POST /auth/sms/request need a token.
    request.account ??= parties[role];
    return { request, rows: await listRows() };
  }

  await server.resetState();
  let { request, rows } = await prepareValidRequest();
  for (const mutation of mutations) {
    const response = await server.app.inject(mutation.apply(request));
    const { statusCode } = response;
    const label = `${mutation.description} -> ${statusCode} ${response.body.slice(0, 200)}`;
    countsByStatus[statusCode] = (countsByStatus[statusCode] ?? 0) + 1;

    if (statusCode === 200) {
      expect.soft(mutation.isInvalid, label).toBeFalsy();
    } else {
      expectClearRefusal(response, mutation, label);
      expect.soft(await listRows(), label).toEqual(rows);
    }
    // A write or a failed attempt changes what the next request would get, so it uses new accounts.
    const isFailedAttempt = statusCode === 422 && /^wrong_/.test(response.json().error.code);
    if (isFailedAttempt || (statusCode === 200 && route.method !== 'GET')) {
      ({ request, rows } = await prepareValidRequest());
    } else if (statusCode === 200) {
      // A read can record a profile view.
      rows = await listRows();
    }
  }

  const { statusCode } = await server.app.inject(toHttpRequest(route, request));
  expect(statusCode, 'status of the uncorrupted request').toBe(200);
}

test.for(ROUTES)('$name handles corrupted requests', { timeout: TIMEOUT_MS }, async (route) => {
  const mutations = sampleMutations(route);
  const roles = listCallerRoles(route);
  for (let batchIndex = 0; mutations.length > 0; batchIndex++) {
    await checkBatch(route, roles[batchIndex % roles.length], mutations.splice(0, BATCH_SIZE));
  }
});
