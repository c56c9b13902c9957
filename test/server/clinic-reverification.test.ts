import { beforeEach, describe, expect, test } from 'vitest';
import { bindApplicationRequests } from '../support/application-requests.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { answerApplication, applyForPosting } = bindApplicationRequests(server);
let clinic;
let posting;
let application;

beforeEach(async () => {
  clinic = await server.createClinic({ verified: 'pending' });
  posting = await server.createPosting(clinic);
  application = await server.createApplication(await server.createWorker(), posting);
});

describe('a clinic that has returned to pending', () => {
  test('accepts its waiting applicants once it is approved again', async () => {
    await server.runSweeps();
    expect(await answerApplication(clinic, application, 'accept')).toMatchObject(
      buildRefusal(422, 'clinic_not_verified'),
    );

    await server.runSql(`update clinics set verified = 'approved'`);

    expect((await answerApplication(clinic, application, 'accept')).body.status).toBe('booked');
  });

  test("comes first in the operator's queue while it has open postings", async () => {
    await server.createClinic({ verified: 'pending', verificationRequestedAt: '2027-01-01' });

    const queue = await server.runSql('select open_posting_count from waiting_clinics');

    expect(queue).toEqual([{ open_posting_count: 1 }, { open_posting_count: 0 }]);
  });
});

describe('a rejected clinic', () => {
  beforeEach(async () => {
    await server.runSql(`update clinics set verified = 'rejected', rejection_reason = 'Unlisted'`);
  });

  test('takes no application, even before the sweep', async () => {
    const worker = await server.createWorker();

    const response = await applyForPosting(worker, posting);

    expect(response).toMatchObject(buildRefusal(409, 'posting_closed'));
  });

  test('has its postings closed and its waiting applications expired', async () => {
    await server.runSweeps();

    expect(await server.runSql('select status from postings')).toEqual([{ status: 'closed' }]);
    expect(await server.runSql('select status from applications')).toEqual([{ status: 'expired' }]);
  });
});

test('a changed address notifies each booked worker once', async () => {
  const worker = await server.createWorker();
  for (const date of ['2027-02-15', '2027-02-16']) {
    await server.createShift(worker, await server.createPosting(clinic, { date }));
  }
  const { body: me } = await server.request(clinic, 'GET', '/me');
  const details = { ...me.clinic, addressText: '2-2 Sample, Chiyoda' };

  await server.request(clinic, 'PUT', '/me/clinic', details);
  await server.request(clinic, 'PUT', '/me/clinic', details);

  expect(await server.listNotificationTypes(worker)).toEqual(['clinic_details_changed']);
});
