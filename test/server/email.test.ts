import { once } from 'node:events';
import { formatCodeMail } from '@inlay/server/accounts/texts';
import { createMailService } from '@inlay/server/mail/smtp';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  bindAccountRequests,
  EMAIL,
  getLatestMailCode,
  toWrongCode,
} from '../support/account-requests.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });
const { addEmail, advanceSeconds, requestEmailCode } = bindAccountRequests(server);
let worker;

beforeEach(async () => {
  worker = await server.createWorker();
});

async function getSecurity() {
  return (await server.request(worker, 'GET', '/me/security')).body;
}

function removeEmail(currentPassword) {
  return server.request(worker, 'POST', '/me/email/remove', { currentPassword });
}

/** Gives the server the real mail service for one test. */
function configureSmtp(smtpUrl) {
  const { mailService } = server.context;
  onTestFinished(() => void Object.assign(server.context, { mailService }));
  server.context.mailService = createMailService({
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'インレー事務局 <no-reply@inlay.example>',
  });
}

describe('the e-mail address', () => {
  test('it is stored, normalized, once its code is entered', async () => {
    await addEmail(worker, 'Ｈａｎａｋｏ＠Example.com ');
    expect((await getSecurity()).email).toBe(EMAIL);
  });

  test('a wrong code stores nothing', async () => {
    await requestEmailCode(worker);
    const code = toWrongCode(getLatestMailCode(server.context.outbox));
    expect(await server.request(worker, 'POST', '/me/email/verify', { code })).toMatchObject(
      buildRefusal(422, 'wrong_code'),
    );
    expect((await getSecurity()).email).toBeNull();
  });

  test('a wrong password sends no mail', async () => {
    expect(await requestEmailCode(worker, { currentPassword: 'mistyped1' })).toMatchObject(
      buildRefusal(422, 'wrong_password'),
    );
    expect(server.context.outbox.mail).toEqual([]);
  });

  test('a change is reported to the phone and to the former address', async () => {
    await addEmail(worker);
    server.context.outbox.sms.length = 0;
    await addEmail(worker, 'second@example.com');
    const text = expect.stringContaining('メールアドレスが変更されました');
    expect(server.context.outbox.sms).toEqual([{ phone: worker.phone, text }]);
    expect(server.context.outbox.mail.at(-1)).toMatchObject({ to: EMAIL, text });
  });

  test('the current password removes it', async () => {
    await addEmail(worker);
    await removeEmail(worker.password);
    expect((await getSecurity()).email).toBeNull();
  });

  test('a wrong password does not remove it', async () => {
    await addEmail(worker);
    await removeEmail('mistyped1');
    expect((await getSecurity()).email).toBe(EMAIL);
  });

  test('concurrent requests send one mail', async () => {
    await Promise.all([
      requestEmailCode(worker),
      requestEmailCode(worker),
      requestEmailCode(worker),
    ]);
    expect(server.context.outbox.mail).toHaveLength(1);
  });

  test('one account gets at most five mails an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await requestEmailCode(worker);
      advanceSeconds(60);
    }
    expect(await requestEmailCode(worker)).toMatchObject(buildRefusal(429, 'rate_limited'));
  });

  test('a failed mail can be retried at once', async () => {
    vi.spyOn(server.context.mailService, 'send').mockRejectedValueOnce(new Error('Server down'));
    expect(await requestEmailCode(worker)).toMatchObject(buildRefusal(503, 'mail_unavailable'));
    expect((await requestEmailCode(worker)).status).toBe(200);
  });

  test('without SMTP_URL it is not offered', async () => {
    configureSmtp(undefined);
    expect((await getSecurity()).isMailAvailable).toBe(false);
    expect(await requestEmailCode(worker)).toMatchObject(buildRefusal(409, 'mail_not_configured'));
  });
});

describe('with an SMTP server on loopback', () => {
  async function startSmtpServer(options) {
    const smtpServer = new SMTPServer({
      authOptional: true,
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      ...options,
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
    return `127.0.0.1:${smtpServer.server.address().port}`;
  }

  test('a Japanese mail arrives whole', async () => {
    let mail;
    const address = await startSmtpServer({
      async onData(stream, _session, callback) {
        mail = await simpleParser(stream);
        callback();
      },
    });
    configureSmtp(`smtp://${address}`);
    await requestEmailCode(worker);

    const [code] = mail.text.match(/\d{6}/);
    expect(mail).toMatchObject({
      from: { value: [{ name: 'インレー事務局', address: 'no-reply@inlay.example' }] },
      to: { text: EMAIL },
      subject: '【Inlay】メールアドレスの確認コード',
      text: formatCodeMail('email_verification', code, 'ja', server.context.settings.SUPPORT_URL)
        .text,
    });
  });

  test('a refused recipient gives mail_unavailable', async () => {
    const address = await startSmtpServer({
      onRcptTo: (_recipient, _session, callback) => callback(new Error('No such mailbox')),
    });
    configureSmtp(`smtp://${address}`);
    expect(await requestEmailCode(worker)).toMatchObject(buildRefusal(503, 'mail_unavailable'));
  });

  test('a server that never greets times out', async () => {
    configureSmtp(`smtp://${await startSmtpServer({ onConnect() {} })}?connectionTimeout=200`);
    await expect(
      server.context.mailService.send({ to: EMAIL, subject: 'Subject', text: 'Text' }),
    ).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });

  test('the SMTP password is not sent without TLS', async () => {
    const onAuth = vi.fn((_auth, _session, callback) => callback(null, { user: 'inlay' }));
    configureSmtp(`smtp://inlay:secret@${await startSmtpServer({ onAuth })}`);
    expect(await requestEmailCode(worker)).toMatchObject(buildRefusal(503, 'mail_unavailable'));
    expect(onAuth).not.toHaveBeenCalled();
  });
});
