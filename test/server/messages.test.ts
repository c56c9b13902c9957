import { randomUUID } from 'node:crypto';
import { eraseMessageData } from '@inlay/server/messages/erasure';
import { MESSAGE_RATE_LIMIT } from '@inlay/server/messages/messages';
import { beforeEach, expect, test } from 'vitest';
import { collectPushes, registerDevice } from '../support/push-actions.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
let worker, clinic, shift;

beforeEach(async () => {
  worker = await server.createWorker();
  clinic = await server.createClinic();
  shift = await bookShift('2027-02-12');
});

async function bookShift(date, options?) {
  return server.createShift(worker, await server.createPosting(clinic, { date }), options);
}

function sendMessage(sender, body, { id = randomUUID(), shiftId = shift.id } = {}) {
  return server.request(sender, 'POST', `/threads/${shiftId}/messages`, { id, body });
}

async function fetchBody(account, url) {
  return (await server.request(account, 'GET', url)).body;
}

async function listMessageTexts() {
  const { items } = await fetchBody(worker, `/threads/${shift.id}/messages`);
  return items.map((message) => message.body);
}

function markRead(account, lastMessageId) {
  return server.request(account, 'POST', `/threads/${shift.id}/read`, { lastMessageId });
}

test('accepting an application gives both sides a thread named after the other', async () => {
  const posting = await server.createPosting(clinic, { date: '2027-02-13' });
  const application = await server.createApplication(worker, posting);

  const accepted = await server.request(clinic, 'POST', `/applications/${application.id}/accept`);

  expect((await fetchBody(worker, '/threads')).items[0]).toMatchObject({
    id: accepted.body.id,
    counterpartName: 'Sample Dental',
    lastMessageBody: null,
  });
  expect((await fetchBody(clinic, '/threads')).items[0].counterpartName).toBe('Sample Worker');
});

test('threads are sorted by their latest message', async () => {
  const laterShift = await bookShift('2027-02-13');
  await sendMessage(clinic, 'first', { shiftId: laterShift.id });
  await sendMessage(clinic, 'second');

  const { items } = await fetchBody(worker, '/threads');

  expect(items.map((thread) => thread.lastMessageBody)).toEqual(['second', 'first']);
});

test('messages keep their order when the clock moves back', async () => {
  await sendMessage(worker, 'first');
  server.setTime('2027-02-04T09:00:00+09:00');
  await sendMessage(clinic, 'second');

  expect(await listMessageTexts()).toEqual(['second', 'first']);
});

test('a new message does not shift the next page', async () => {
  for (const text of ['1', '2', '3']) await sendMessage(worker, text);
  const { nextCursor } = await fetchBody(worker, `/threads/${shift.id}/messages?limit=2`);
  await sendMessage(worker, '4');

  const nextPage = await fetchBody(worker, `/threads/${shift.id}/messages?cursor=${nextCursor}`);

  expect(nextPage).toMatchObject({ items: [{ body: '1' }], nextCursor: null });
});

test('1,000 emoji are stored whole', async () => {
  await sendMessage(worker, '😀'.repeat(1000));

  expect(await listMessageTexts()).toEqual(['😀'.repeat(1000)]);
});

test.each([
  ['too_long', '😀'.repeat(1001)],
  ['required', ' \n\u3000'],
  ['invalid_characters', 'a\0b'],
])('a body is refused as %s', async (code, body) => {
  expect(await sendMessage(worker, body)).toMatchObject({
    status: 422,
    body: { error: { fields: { body: { code } } } },
  });
});

test('retries after a lost response store one message and send one push', async () => {
  await registerDevice(server, clinic);
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => sendMessage(worker, 'hello', { id })));

  expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
  expect(await listMessageTexts()).toEqual(['hello']);
  expect(await collectPushes(server)).toHaveLength(1);
});

test('an id cannot be used for a different message', async () => {
  const id = randomUUID();
  await sendMessage(worker, 'hello', { id });

  expect(await sendMessage(clinic, 'hello', { id })).toMatchObject(
    buildRefusal(409, 'message_id_reused'),
  );
});

test('a push never holds the text of the message', async () => {
  await registerDevice(server, clinic);
  await sendMessage(worker, 'door code 4921#');

  const pushes = await collectPushes(server);

  expect(pushes).toMatchObject([{ data: { type: 'message', shiftId: shift.id } }]);
  expect(JSON.stringify(pushes)).not.toContain('door code');
});

test('every message is pushed, but a thread has one entry in the notification list', async () => {
  await registerDevice(server, clinic);
  await sendMessage(worker, 'first');
  await sendMessage(worker, 'second');

  expect(await collectPushes(server)).toHaveLength(2);
  expect(await server.listNotificationTypes(clinic)).toEqual(['message']);
});

test('a message that arrives after the last one seen stays unread', async () => {
  const seenMessage = (await sendMessage(clinic, 'first')).body;
  await sendMessage(clinic, 'second');

  await markRead(worker, seenMessage.id);

  expect(await fetchBody(worker, '/threads/unread-count')).toEqual({ count: 1 });
  expect(await fetchBody(worker, `/threads/${shift.id}`)).toMatchObject({ unreadCount: 1 });
  expect(await fetchBody(worker, '/notifications/unread-count')).toEqual({ count: 1 });
});

test('reading a whole thread marks its notification as read', async () => {
  await markRead(worker, (await sendMessage(clinic, 'hello')).body.id);

  expect(await fetchBody(worker, '/notifications/unread-count')).toEqual({ count: 0 });
});

test('the sender cannot mark a message as read', async () => {
  await markRead(clinic, (await sendMessage(clinic, 'hello')).body.id);

  expect(await fetchBody(worker, '/threads/unread-count')).toEqual({ count: 1 });
});

test.each(['createWorker', 'createClinic'])('a thread is hidden from %s', async (builderName) => {
  const message = (await sendMessage(clinic, 'hello')).body;
  const otherAccount = await server[builderName]();

  const responses = [
    await server.request(otherAccount, 'GET', `/threads/${shift.id}`),
    await server.request(otherAccount, 'GET', `/threads/${shift.id}/messages`),
    await sendMessage(otherAccount, 'hello'),
    await markRead(otherAccount, message.id),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('the thread of a cancelled shift still takes messages', async () => {
  shift = await bookShift('2027-02-13', { status: 'cancelled_worker' });
  await sendMessage(worker, 'sorry');

  expect(await listMessageTexts()).toEqual(['sorry']);
});

test('a former user cannot be messaged', async () => {
  await server.runSql('update users set deleted_at = now() where id = $1', [clinic.userId]);

  expect(await sendMessage(worker, 'hello')).toMatchObject(buildRefusal(409, 'thread_closed'));
});

test('a message past the rate limit is refused', async () => {
  await sendMessage(worker, 'first');
  await server.runSql('update rate_limits set use_count = $1', [MESSAGE_RATE_LIMIT.maxCount]);

  expect(await sendMessage(worker, 'second')).toMatchObject(buildRefusal(429, 'rate_limited'));
});

test("erasure removes an account's own messages only", async () => {
  await sendMessage(worker, 'from the worker');
  await sendMessage(clinic, 'from the clinic');

  await server.context.db.transaction().execute((trx) => eraseMessageData(trx, clinic));

  expect(await listMessageTexts()).toEqual(['from the worker']);
});
