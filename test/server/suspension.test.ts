import { findAccount } from '@inlay/server/operator/account-lookup';
import { suspendAccount } from '@inlay/server/operator/moderation';
import { expect, test } from 'vitest';
import { bindApplicationRequests } from '../support/application-requests.ts';
import { runInLockOrder } from '../support/lock-queue.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { applyForPosting } = bindApplicationRequests(server);
const LOW_ID = '00000000-0000-4000-8000-000000000001';
const HIGH_ID = '00000000-0000-4000-8000-000000000002';

async function suspendUser({ userId }) {
  const account = await findAccount(server.context.db, { id: userId });
  await suspendAccount(server.context, account, 'Fraud');
}

test("a clinic's suspension does not deadlock with its applicant's next application", async () => {
  const [worker, clinic] = [await server.createWorker(), await server.createClinic()];
  // The applications' id order is the reverse of their postings'.
  for (const [postingId, applicationId] of [
    [LOW_ID, HIGH_ID],
    [HIGH_ID, LOW_ID],
  ]) {
    await server.createApplication(worker, await server.createPosting(clinic, { id: postingId }));
    await server.runSql('update applications set id = $1 where posting_id = $2', [
      applicationId,
      postingId,
    ]);
  }
  const otherPosting = await server.createPosting(await server.createClinic());

  const [, response] = await runInLockOrder(
    server,
    `select from applications where id = '${HIGH_ID}'`,
    [() => suspendUser(clinic), () => applyForPosting(worker, otherPosting)],
  );

  expect(response.status).toBe(200);
});

test.each(['worker', 'clinic'])('a %s with no profile can be suspended', async (role) => {
  const account = await server.createAccount({ role });

  await suspendUser(account);

  expect((await server.request(account, 'GET', '/me')).status).toBe(401);
});
