import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { runStatement } from '@inlay/dev/database';
import { createSession } from '@inlay/server/accounts/sessions';
import { buildApp } from '@inlay/server/app';
import { io } from 'socket.io-client';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { getLocationAtDistance } from '../support/builders.ts';
import { setUpTestServer } from '../support/test-server.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

// Requests go to `server`, which has no sockets. They reach `socketApp` only through PostgreSQL.
const server = setUpTestServer();
let socketApp, socketUrl, worker, clinic;

beforeEach(async () => {
  socketApp = await buildApp(server.context);
  socketUrl = await socketApp.listen({ host: '127.0.0.1', port: 0 });
  worker = await server.createWorker();
  clinic = await server.createClinic();
});
afterEach(() => socketApp.close());

function openSocket(token) {
  const socket = io(socketUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

/** Resolves once every event published so far has reached the client. */
async function flushEvents(client) {
  const marker = `marker:${randomUUID()}`;
  await vi.waitFor(async () => {
    await server.runSql('select publish_refresh($1, $2)', [marker, [client.userId]]);
    expect(client.markers).toContain(marker);
  }, WAIT_OPTIONS);
}

async function connectClient({ token, userId }) {
  const client = { socket: openSocket(token), userId, topics: [], markers: [] };
  client.socket.on('refresh', (topic) =>
    (topic.startsWith('marker:') ? client.markers : client.topics).push(topic),
  );
  await flushEvents(client);
  client.topics.length = 0;
  return client;
}

function expectTopic(client, topic) {
  return expect.poll(() => client.topics, WAIT_OPTIONS).toContain(topic);
}

async function sendMessageToWorker() {
  const shift = await server.createShift(worker, await server.createPosting(clinic));
  const message = { id: randomUUID(), body: 'hello' };
  return (await server.request(clinic, 'POST', `/threads/${shift.id}/messages`, message)).body;
}

test.each([undefined, 'unknown-token', 42])('a socket with token=%s is refused', async (token) => {
  const [error] = await once(openSocket(token), 'connect_error');

  expect(error.message).toBe('unauthenticated');
});

test("a session's eleventh socket is refused", async () => {
  for (let index = 0; index < 10; index++) await once(openSocket(worker.token), 'connect');

  const [error] = await once(openSocket(worker.token), 'connect_error');

  expect(error.message).toBe('rate_limited');
});

test('a message refreshes its recipient and no other account', async () => {
  const recipient = await connectClient(worker);
  const otherClient = await connectClient(await server.createClinic());

  await sendMessageToWorker();

  await expectTopic(recipient, 'messages');
  await flushEvents(otherClient);
  expect(otherClient.topics).toEqual([]);
});

test("events sent by a client neither join another account's room nor reach it", async () => {
  const workerClient = await connectClient(worker);
  const otherClient = await connectClient(await server.createClinic());
  otherClient.socket.emit('join', worker.userId);
  otherClient.socket.emit('refresh', 'all');
  otherClient.socket.emit('posting_changed', {});
  await flushEvents(otherClient);

  await sendMessageToWorker();
  await Promise.all([workerClient, otherClient].map(flushEvents));

  expect(otherClient.topics).toEqual([]);
  expect(workerClient.topics).not.toContain('all');
});

test('a socket that sends over 1 KiB is disconnected', async () => {
  const { socket } = await connectClient(worker);

  socket.emit('refresh', 'a'.repeat(1024));

  await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
});

test('a read mark refreshes the sender', async () => {
  const { id, threadShiftId } = await sendMessageToWorker();
  const sender = await connectClient(clinic);

  await server.request(worker, 'POST', `/threads/${threadShiftId}/read`, { lastMessageId: id });

  await expectTopic(sender, 'messages');
});

test('a withdrawn application refreshes the clinic', async () => {
  const application = await server.createApplication(worker, await server.createPosting(clinic));
  const client = await connectClient(clinic);

  await server.request(worker, 'POST', `/applications/${application.id}/withdraw`);

  await expectTopic(client, 'bookings');
});

test('a verification change in the console refreshes everything', async () => {
  const client = await connectClient(worker);

  await server.runSql(`update worker_profiles set verified = 'pending'`);

  await expectTopic(client, 'all');
});

test('a new posting refreshes the workers in its area only', async () => {
  const nearbyClient = await connectClient(worker);
  const distantClient = await connectClient(await server.createWorker(getLocationAtDistance(50)));

  await server.createPosting(clinic);

  await expectTopic(nearbyClient, 'postings');
  await flushEvents(distantClient);
  expect(distantClient.topics).toEqual([]);
});

test('a posting that fills refreshes the workers in its area', async () => {
  const client = await connectClient(worker);
  await server.createPosting(clinic);
  await expectTopic(client, 'postings');
  client.topics.length = 0;

  await server.runSql(`update postings set status = 'filled'`);

  await expectTopic(client, 'postings');
});

test('an event for 1,000 users reaches the last of them', async () => {
  const client = await connectClient(worker);
  const userIds = [...Array.from({ length: 999 }, () => randomUUID()), worker.userId];

  await server.runSql(`select publish_refresh('all', $1)`, [userIds]);

  await expectTopic(client, 'all');
});

test.each([
  'delete from sessions',
  'update users set suspended_at = now()',
  'update users set deleted_at = now()',
  `update sessions set expires_at = '2027-01-01'`,
])('a socket ends after: %s', async (statement) => {
  const { socket } = await connectClient(worker);
  const disconnection = once(socket, 'disconnect');

  await server.runSql(statement);
  await server.runSweeps();

  expect((await disconnection)[0]).toBe('io server disconnect');
});

test("ending one session leaves the account's other socket open", async () => {
  const [firstSession] = await server.runSql('select id from sessions where user_id = $1', [
    worker.userId,
  ]);
  const token = await createSession(server.context.db, worker.userId, server.context.clock.now());
  const client = await connectClient({ ...worker, token });

  await server.runSql('delete from sessions where id = $1', [firstSession.id]);

  await flushEvents(client);
  expect(client.socket.connected).toBe(true);
});

test('after each loss of the database connections, sockets reconnect and events resume', async () => {
  const client = await connectClient(worker);

  for (let round = 0; round < 2; round++) {
    const reconnection = once(client.socket, 'connect');
    await runStatement(
      server.databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`,
    );
    await reconnection;
  }
  await sendMessageToWorker();

  await expectTopic(client, 'messages');
});

test('closing the server drops a connection without waiting for its peer', async () => {
  const request = get(`${socketUrl}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': '13',
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    },
  });
  const [, unresponsivePeer] = await once(request, 'upgrade');
  const receivedChunks = unresponsivePeer.toArray();

  await socketApp.close();

  const closeFrameHeader = 0x88;
  expect(Buffer.concat(await receivedChunks).includes(closeFrameHeader)).toBe(false);
});
