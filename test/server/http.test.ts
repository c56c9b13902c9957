import { createLogger } from '@inlay/server/logger';
import { parseProductionSettings } from '@inlay/server/settings';
import { expect, test } from 'vitest';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

async function postRawJson(url, body, account?) {
  const headers = {
    'content-type': 'application/json',
    ...(account && { authorization: `Bearer ${account.token}` }),
  };
  const response = await server.app.inject({ method: 'POST', url, headers, body });
  return { status: response.statusCode, body: response.json() };
}

test('the health check needs no token', async () => {
  expect((await server.request(null, 'GET', '/health')).status).toBe(200);
});

test.each(['/health', '/me'])('the response to %s has security headers', async (url) => {
  expect((await server.app.inject({ url })).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
  });
});

test('the wrong role gets 403', async () => {
  expect(await server.request(await server.createWorker(), 'GET', '/me/postings')).toMatchObject(
    buildRefusal(403, 'wrong_role'),
  );
});

test.each(['/unknown', '/postings/not-a-uuid'])(
  '%s gets 404 in the common error shape',
  async (url) => {
    expect(await server.request(await server.createWorker(), 'GET', url)).toMatchObject(
      buildRefusal(404, 'not_found'),
    );
  },
);

test('malformed JSON gets 422', async () => {
  expect(await postRawJson('/auth/sms/request', '{"phone":')).toMatchObject(
    buildRefusal(422, 'invalid_input'),
  );
});

test('an oversized body gets 413', async () => {
  const body = JSON.stringify({ phone: '1'.repeat(200_000) });
  expect(await postRawJson('/auth/sms/request', body)).toMatchObject(
    buildRefusal(413, 'payload_too_large'),
  );
});

test('an empty body labelled as JSON is accepted', async () => {
  expect((await postRawJson('/auth/sign-out', '', await server.createWorker())).status).toBe(200);
});

test('a broken cursor is refused on the cursor field', async () => {
  const { body } = await server.request(
    await server.createWorker(),
    'GET',
    '/shifts?cursor=broken',
  );
  expect(body.error.fields).toEqual({ cursor: { code: 'invalid_value' } });
});

test('OpenAPI describes the request schemas', async () => {
  const { body } = await server.request(null, 'GET', '/openapi.json');
  expect(
    body.paths['/postings'].post.requestBody.content['application/json'].schema.required,
  ).toContain('wage');
});

test('a logged database error holds no row values', async () => {
  const worker = await server.createWorker();
  await server.createWorker();
  const error = await server
    .runSql('update users set phone = $1', [worker.phone])
    .catch((reason) => reason);
  const lines = [];
  createLogger('error', { write: (line) => lines.push(line) }).error(
    { err: error },
    'Unhandled error',
  );
  expect(lines[0]).toContain('one_user_per_phone');
  expect(lines[0]).not.toContain(worker.phone);
});

test('production settings report everything that is missing', () => {
  expect(() => parseProductionSettings({})).toThrow(
    /DATABASE_URL: is missing.*SECRET_KEY: is missing.*GATEWAY_MODULE: is missing/s,
  );
});

test('an empty query parameter counts as left out', async () => {
  await server.createPosting(await server.createClinic());
  const url = '/postings?date=&lat=&lng=&radiusKm=&prefecture=&cursor=';

  const { body } = await server.request(await server.createWorker(), 'GET', url);

  expect(body.total).toBe(1);
});
