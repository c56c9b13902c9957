import { readFileSync, statSync } from 'node:fs';
import { erasePayoutData } from '@inlay/server/payouts/erasure';
import { describe, expect, test } from 'vitest';
import { TEST_NOW } from '../support/builders.ts';
import {
  buildCommandFailure,
  createOwedShift,
  getShiftLedger,
  setUpOperator,
} from '../support/operator.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer({ OPERATOR_NAME: 'sato' });
const { runCommand, getPath } = setUpOperator(server);

async function storeLicence(worker, content = 'licence') {
  await server.runSql(
    `with image as (
       insert into images (owner_user_id, kind, content, created_at)
       values ($1, 'licence', $2, now()) returning id
     )
     update worker_profiles set licence_image_id = (select id from image) where user_id = $1`,
    [worker.userId, Buffer.from(content)],
  );
}

async function createWaitingWorker(options?) {
  const worker = await server.createWorker({
    verified: 'pending',
    verificationRequestedAt: TEST_NOW,
    ...options,
  });
  await storeLicence(worker);
  return worker;
}

async function getMe(account) {
  return (await server.request(account, 'GET', '/me')).body;
}

describe('verification', () => {
  test('workers wait oldest first', async () => {
    await createWaitingWorker({ displayName: 'Newer' });
    await createWaitingWorker({
      displayName: 'Older',
      verificationRequestedAt: '2027-02-01T00:00Z',
    });
    await server.createWorker({ displayName: 'No document', verified: 'pending' });

    expect((await runCommand('workers waiting')).output).toMatch(/waiting: 2.*Older.*Newer/s);
  });

  test('a list says when --limit cut it short', async () => {
    await server.createClinic({ verified: 'pending' });
    await server.createClinic({ verified: 'pending' });

    expect((await runCommand('clinics waiting --limit 1')).output).toContain('the first 1');
  });

  test("a user's text cannot control the terminal", async () => {
    await createWaitingWorker({ displayName: 'A\u001b[2J\u009b\u202eB\r\nC' });

    expect((await runCommand('workers waiting')).output).toContain('A\uFFFD[2J\uFFFD\uFFFDB C');
  });

  test('a licence is saved for its owner only', async () => {
    const worker = await createWaitingWorker();

    await runCommand(`workers licence ${worker.userId} --out licence.jpg`);

    expect(readFileSync(getPath('licence.jpg'), 'utf8')).toBe('licence');
    expect(statSync(getPath('licence.jpg')).mode & 0o777).toBe(0o600);
  });

  test('several workers are approved at once, by id or typed phone number', async () => {
    const workers = [
      await createWaitingWorker(),
      await createWaitingWorker({ phone: '+819012345678' }),
    ];

    await runCommand(
      `workers approve ${workers[0].userId.toUpperCase()} ０９０ー１２３４－５６７８`,
    );

    for (const worker of workers) {
      expect((await getMe(worker)).profile.verified).toBe('approved');
      expect(await server.listNotificationTypes(worker)).toEqual(['verification_approved']);
    }
  });

  test('nobody is approved if one account has no profile', async () => {
    const worker = await createWaitingWorker();
    const newAccount = await server.createAccount({ role: 'worker' });

    const result = await runCommand(`workers approve ${worker.phone} ${newAccount.phone}`);

    expect(result).toEqual(buildCommandFailure('has no profile'));
    expect((await getMe(worker)).profile.verified).toBe('pending');
  });

  test('a licence that was replaced after the operator saved it is not approved', async () => {
    const worker = await createWaitingWorker();
    await runCommand(`workers licence ${worker.userId} --out first.jpg`);
    await storeLicence(worker, 'another licence');

    const refusal = await runCommand(`workers approve ${worker.userId}`);
    await runCommand(`workers licence ${worker.userId} --out second.jpg`);
    const approval = await runCommand(`workers approve ${worker.userId}`);

    expect(refusal).toEqual(buildCommandFailure('changed their licence'));
    expect(approval.exitCode).toBe(0);
  });

  test('a rejected clinic reads the reason', async () => {
    const clinic = await server.createClinic({ verified: 'pending' });

    await runCommand(`clinics reject ${clinic.clinicId} --reason`, '住所が確認できません');

    expect((await getMe(clinic)).clinic).toMatchObject({
      verified: 'rejected',
      rejectionReason: '住所が確認できません',
    });
    expect(await server.listNotificationTypes(clinic)).toEqual(['verification_rejected']);
  });

  test('a deleted account cannot be approved', async () => {
    const worker = await createWaitingWorker();
    await server.request(worker, 'DELETE', '/me');

    expect(await runCommand(`workers approve ${worker.userId}`)).toEqual(
      buildCommandFailure('is deleted'),
    );
  });
});

describe('accounts', () => {
  test('a suspended account is locked out until it is restored', async () => {
    const worker = await server.createWorker();

    await runCommand(`accounts suspend ${worker.phone} --reason Abuse`);
    expect((await server.request(worker, 'GET', '/me')).status).toBe(401);
    await runCommand(`accounts restore ${worker.phone}`);

    expect((await server.request(worker, 'GET', '/me')).status).toBe(200);
    expect(await server.listNotificationTypes(worker)).toEqual([
      'account_suspended',
      'account_restored',
    ]);
  });

  test.each(['worker', 'clinic'])('nothing is booked after the %s is suspended', async (role) => {
    const accounts = { worker: await server.createWorker(), clinic: await server.createClinic() };
    const posting = await server.createPosting(accounts.clinic);
    const { id } = await server.createApplication(accounts.worker, posting);

    await runCommand(`accounts suspend ${accounts[role].userId} --reason Abuse`);
    await runCommand(`accounts restore ${accounts[role].userId}`);

    const response = await server.request(accounts.clinic, 'POST', `/applications/${id}/accept`);
    expect(response.status).toBe(409);
  });

  test('a reset code is printed and kept out of the audit trail', async () => {
    const worker = await server.createWorker();

    const { output } = await runCommand(`accounts reset-code ${worker.phone}`);

    expect(output).toMatch(/Code +\d{6}\nExpires +2027-02-06 09:00/);
    expect(await server.runSql('select actor, action, details from audit_entries')).toEqual([
      { actor: 'sato', action: 'reset_code_issued', details: {} },
    ]);
  });

  test('erasure clears the reasons in the audit trail and keeps the actions', async () => {
    const worker = await server.createWorker();
    await runCommand(`accounts suspend ${worker.phone} --reason Impersonation`);

    await server.context.db.transaction().execute((trx) => erasePayoutData(trx, worker));

    expect(await server.runSql('select action, reason from audit_entries')).toEqual([
      { action: 'account_suspended', reason: null },
    ]);
  });
});

test('a hidden review leaves the list and the rating, and its author is told', async () => {
  const { worker, clinic, shift } = await createOwedShift(server);
  const review = { shiftId: shift.id, stars: 1, text: 'Abusive text' };
  const { id } = (await server.request(worker, 'POST', '/reviews', review)).body;
  expect((await runCommand(`reviews list ${clinic.clinicId}`)).output).toContain(id);

  await runCommand(`reviews hide ${id} --reason Abuse`);

  const reviews = await server.request(worker, 'GET', `/clinics/${clinic.clinicId}/reviews`);
  expect(reviews.body.items).toEqual([]);
  expect((await getMe(clinic)).clinic.ratingCount).toBe(0);
  expect(await server.listNotificationTypes(worker)).toEqual(['review_hidden']);
});

describe('shifts', () => {
  const REPORT = { actualStart: '10:00', actualEnd: '14:00', breakMinutes: 0 };

  test.each([
    ['the posted hours', null, [], 5400],
    ["the worker's reported hours", REPORT, [], 7200],
    ['typed hours', REPORT, ['--end', '１３時半', '--break', '６０'], 4500],
  ])('complete pays %s and tells both sides', async (_name, hourReport, options, pay) => {
    const { worker, clinic, shift } = await createOwedShift(server, {
      shift: { status: 'booked', hourReport },
    });

    await runCommand(`shifts complete ${shift.id} --reason Silent`, ...options);

    expect(await getShiftLedger(server, shift)).toEqual({ pay, paid: 0, status: 'pending' });
    expect(await server.listNotificationTypes(worker)).toEqual(['shift_corrected']);
    expect(await server.listNotificationTypes(clinic)).toEqual(['shift_corrected']);
  });

  test('a correction is audited with its reason and effect', async () => {
    const { worker, shift } = await createOwedShift(server, { shift: { status: 'no_show' } });

    await runCommand(`shifts correct ${shift.id} --status completed --reason`, 'Time card seen');

    const { output } = await runCommand(`audit ${worker.phone}`);
    expect(output).toMatch(
      /2027-02-05 09:00 │ sato +│ shift_corrected.*pay=0>5400.*Time card seen/,
    );
  });

  test('a dismissed objection leaves the attention list and the record stands', async () => {
    const { shift } = await createOwedShift(server, {
      shift: { status: 'no_show', objectionNote: 'I was there', objectedAt: TEST_NOW },
    });
    expect((await runCommand('attention')).output).toContain('Open objections: 1');
    expect((await runCommand(`shifts show ${shift.id}`)).output).toContain('I was there');

    const { output } = await runCommand(`shifts dismiss-objection ${shift.id} --reason Checked`);

    expect(output).toMatch(/Status +no_show/);
    expect((await runCommand('attention')).output).toContain('Open objections: none');
  });

  test.each([
    ['complete', [], 'use "shifts correct"'],
    ['correct', [], 'Give --status'],
    ['correct', ['--end', '9:00'], 'must be after'],
    ['correct', ['--status', 'no_show', '--end', '12:00'], 'Hours need --status completed'],
    ['dismiss-objection', [], 'no open objection'],
  ])('%s %j is refused on a completed shift', async (command, options, message) => {
    const { shift } = await createOwedShift(server);

    expect(await runCommand(`shifts ${command} ${shift.id} --reason Test`, ...options)).toEqual(
      buildCommandFailure(message),
    );
  });
});

test.each([
  ['accounts show 12345', 'must be a Japanese mobile number'],
  ['accounts show 090-1234-5678', 'No account has phone +819012345678'],
  ['workers reject 090-1234-5678', "required option '--reason"],
  ['payouts paid first', 'must be a whole number'],
  ['payout', 'Did you mean payouts?'],
])('"%s" explains its failure', async (command, message) => {
  expect(await runCommand(command)).toEqual(buildCommandFailure(message));
});
