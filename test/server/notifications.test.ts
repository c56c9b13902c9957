import { LANGUAGES } from '@inlay/core/rules/enums';
import { NOTIFICATION_TYPES } from '@inlay/core/rules/notification-types';
import { queueNotifications } from '@inlay/server/notifications/queue';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { collectPushes, registerDevice } from '../support/push-actions.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });
let worker, clinic, shift;

beforeEach(async () => {
  worker = await registerDevice(server, await server.createWorker({ language: 'en' }));
  clinic = await server.createClinic({ language: 'en' });
  shift = await server.createShift(worker, await server.createPosting(clinic));
});

function notifyAccount(account, type = 'application_accepted') {
  const { db, clock } = server.context;
  return queueNotifications(db, [{ userId: account.userId, type, shiftId: shift.id }], clock.now());
}

async function listNotifications(account, query = '') {
  return (await server.request(account, 'GET', `/notifications?${query}`)).body.items;
}

async function collectRetriedPushes() {
  await server.runSql(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  return collectPushes(server);
}

describe('text', () => {
  test.each([
    ['en', 'Your shift is booked', 'Sample Dental\nFri 12 Feb 10:00–13:00'],
    ['ja', '勤務が確定しました', 'Sample Dental\n2月12日(金) 10:00–13:00'],
  ])('the push and the list entry read alike for language=%s', async (language, title, body) => {
    await server.runSql('update users set language = $1', [language]);
    await notifyAccount(worker);

    expect(await collectPushes(server)).toMatchObject([{ title, body }]);
    expect(await listNotifications(worker)).toMatchObject([{ title, body }]);
  });

  test("a clinic's notification names the worker", async () => {
    await notifyAccount(clinic, 'shift_cancelled');

    expect((await listNotifications(clinic))[0].body).toContain('Sample Worker');
  });

  test('an earlier notification loses the name of a former user', async () => {
    await notifyAccount(clinic, 'shift_cancelled');
    await server.runSql('update worker_profiles set display_name = null');

    expect((await listNotifications(clinic))[0].body).toContain('Former user');
  });

  test.each(LANGUAGES)('every payload fits 4,096 bytes for language=%s', async (language) => {
    await server.runSql('update users set language = $1', [language]);
    await server.runSql('update clinics set name = $1', ['😀'.repeat(100)]);
    await registerDevice(server, worker, { token: 'a'.repeat(1024) });
    await registerDevice(server, worker, { platform: 'ios' });
    for (const type of NOTIFICATION_TYPES) await notifyAccount(worker, type);

    const pushes = await collectPushes(server);

    const sizes = pushes.map(({ payload }) => Buffer.byteLength(JSON.stringify(payload)));
    expect(sizes).toHaveLength(NOTIFICATION_TYPES.length * 2);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(4096);
  });
});

describe('payloads', () => {
  test('iOS gets the data in a top-level body object', async () => {
    await registerDevice(server, worker, { platform: 'ios' });
    await notifyAccount(worker);

    const [{ payload, title, body }] = await collectPushes(server);

    expect(payload).toMatchObject({ aps: { alert: { title, body } }, body: { shiftId: shift.id } });
  });

  test('Android gets a data message whose body is JSON text', async () => {
    await notifyAccount(worker);

    const [{ payload, title, body }] = await collectPushes(server);

    expect(payload.data).toMatchObject({ title, message: body, channelId: 'bookings' });
    expect(JSON.parse(payload.data.body)).toMatchObject({ shiftId: shift.id });
  });
});

describe('delivery', () => {
  test('a transaction that rolls back sends nothing', async () => {
    await server.runSql(`begin;
      insert into notifications (user_id, type, created_at) select id, 'payout_paid', now() from users;
      rollback`);

    expect(await collectPushes(server)).toEqual([]);
  });

  test('a large SQL insert is delivered in batches', async () => {
    const send = vi.spyOn(server.context.pushSender, 'send');
    await server.runSql(
      `insert into notifications (user_id, type, amount, created_at)
       select $1, 'payout_paid', 4500, now() from generate_series(1, 1200)`,
      [worker.userId],
    );

    const pushes = await collectPushes(server);

    expect(new Set(pushes.map((push) => push.data.notificationId)).size).toBe(1200);
    expect(pushes[0].body).toContain('¥4,500');
    expect(send).toHaveBeenCalledTimes(3);
  });

  test('a gateway failure is retried', async () => {
    vi.spyOn(server.context.pushSender, 'send').mockRejectedValueOnce(new Error('unavailable'));
    await notifyAccount(worker);

    expect(await collectPushes(server)).toEqual([]);
    expect(await collectRetriedPushes()).toHaveLength(1);
  });

  test('a retry goes only to the device that was missed', async () => {
    await registerDevice(server, worker, { token: 'second-phone' });
    vi.spyOn(server.context.pushSender, 'send').mockImplementationOnce(async (messages) =>
      messages.map(({ token }) => (token === 'second-phone' ? 'retry' : 'sent')),
    );
    await notifyAccount(worker);
    await server.runJobs();

    expect(await collectRetriedPushes()).toMatchObject([{ token: 'second-phone' }]);
  });

  test('a push is dropped after ten attempts', async () => {
    const send = vi.spyOn(server.context.pushSender, 'send').mockResolvedValue(['retry']);
    await notifyAccount(worker);

    for (let round = 0; round < 12; round++) await collectRetriedPushes();

    expect(send).toHaveBeenCalledTimes(10);
  });

  test('a token reported dead is dropped', async () => {
    vi.spyOn(server.context.pushSender, 'send').mockResolvedValueOnce(['dead_token']);
    await notifyAccount(worker);
    await server.runJobs();

    expect(await server.runSql('select token from device_tokens')).toEqual([]);
  });
});

describe('devices', () => {
  test('a token belongs to the account that registered it last', async () => {
    await registerDevice(server, clinic, { token: worker.userId });
    await notifyAccount(worker);
    await notifyAccount(clinic, 'shift_cancelled');

    expect(await collectPushes(server)).toMatchObject([{ data: { userId: clinic.userId } }]);
  });

  test.each([
    'delete from sessions',
    `update sessions set expires_at = '2027-01-01'`,
    'update users set suspended_at = now()',
  ])('a queued push is not sent after: %s', async (statement) => {
    await notifyAccount(worker);
    await server.runSql(statement);

    const pushedTypes = (await collectPushes(server)).map((push) => push.data.type);

    expect(pushedTypes).not.toContain('application_accepted');
  });

  test('the 21st device replaces the oldest', async () => {
    for (let index = 0; index < 20; index++) {
      await registerDevice(server, worker, { token: `phone-${index}` });
    }
    await notifyAccount(worker);

    const tokens = (await collectPushes(server)).map((push) => push.token);

    expect(tokens).toHaveLength(20);
    expect(tokens).not.toContain(worker.userId);
  });
});

describe('switches', () => {
  const saveSettings = (body) => server.request(worker, 'PUT', '/me/notification-settings', body);

  test('a category that is switched off is listed but not pushed', async () => {
    await saveSettings({ bookings: false });
    await notifyAccount(worker);
    await notifyAccount(worker, 'message');

    expect(await collectPushes(server)).toMatchObject([{ data: { type: 'message' } }]);
    expect(await listNotifications(worker)).toHaveLength(2);
  });

  test('a save changes only the categories that it names', async () => {
    await saveSettings({ bookings: false, messages: false });

    const { body } = await saveSettings({ messages: true });

    expect(body).toMatchObject({ bookings: false, messages: true, reminders: true });
  });
});

describe('list', () => {
  test('marking all as read leaves a newer notification unread', async () => {
    for (const type of ['application_accepted', 'shift_reminder', 'shift_completed']) {
      await notifyAccount(worker, type);
    }
    const [, reminder] = await listNotifications(worker);

    await server.request(worker, 'POST', `/notifications/${reminder.id}/read`, {
      includeOlder: true,
    });

    expect(await listNotifications(worker, 'filter=unread')).toMatchObject([
      { type: 'shift_completed' },
    ]);
  });

  test("another account's notification cannot be marked as read", async () => {
    await notifyAccount(worker);
    const [{ id }] = await listNotifications(worker);

    expect(await server.request(clinic, 'POST', `/notifications/${id}/read`)).toMatchObject(
      buildRefusal(404, 'not_found'),
    );
  });

  test('a notification is deleted after 90 days', async () => {
    await notifyAccount(worker);
    server.setTime('2027-05-06T09:01:00+09:00');

    await server.runSweeps();

    expect(await server.listNotificationTypes(worker)).toEqual([]);
  });
});
