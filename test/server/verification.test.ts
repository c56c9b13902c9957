import { TOKYO_STATION } from '@inlay/dev/builders/accounts';
import { describe, expect, test } from 'vitest';
import { createImage, encodeBase64 } from '../support/images.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const LATER = '2027-02-06T00:00:00.000Z';
const REJECTED = { verified: 'rejected', rejectionReason: 'The image is blurred.' };
const PENDING = { verified: 'pending', rejectionReason: null };
const DOCUMENT = {
  legalName: '見本 花',
  licenceNumber: '第１２３４５６号',
  image: await encodeBase64(createImage().jpeg()),
};

function submitDocument(worker, overrides = {}) {
  return server.request(worker, 'PUT', '/me/verification', { ...DOCUMENT, ...overrides });
}

async function getVerification(worker) {
  return (await server.request(worker, 'GET', '/me/verification')).body;
}

async function createWorkerWithDocument({ verified = 'approved', rejectionReason = null } = {}) {
  const worker = await server.createWorker();
  await submitDocument(worker);
  await server.runSql('update worker_profiles set verified = $1, rejection_reason = $2', [
    verified,
    rejectionReason,
  ]);
  return worker;
}

describe('sending a document', () => {
  test('stores the normalized number and the time of the request', async () => {
    const worker = await server.createWorker(PENDING);
    server.setTime(LATER);
    await submitDocument(worker);
    expect(await getVerification(worker)).toMatchObject({
      licenceNumber: '123456',
      verificationRequestedAt: LATER,
    });
  });

  test.each(['licenceNumber', 'image'])('needs a hygienist to give %s', async (field) => {
    const response = await submitDocument(await server.createWorker(), { [field]: undefined });
    expect(response.body.error.fields).toEqual({ [field]: { code: 'required' } });
  });

  test('needs no licence number from an assistant', async () => {
    const assistant = await server.createWorker({ qualification: 'assistant' });
    expect((await submitDocument(assistant, { licenceNumber: undefined })).status).toBe(200);
  });

  test.each([
    ['image', {}],
    ['name', { image: undefined, legalName: '青井 花' }],
    ['number', { image: undefined, licenceNumber: '7' }],
  ])('with a new %s returns an approved worker to pending', async (_name, overrides) => {
    const worker = await createWorkerWithDocument();
    expect((await submitDocument(worker, overrides)).body.verified).toBe('pending');
  });

  test('unchanged keeps the approval', async () => {
    const worker = await createWorkerWithDocument();
    expect((await submitDocument(worker, { image: undefined })).body.verified).toBe('approved');
  });

  test('after a rejection clears the reason', async () => {
    const worker = await createWorkerWithDocument(REJECTED);
    expect((await submitDocument(worker, { image: undefined })).body).toMatchObject(PENDING);
  });
});

describe('saving a profile', () => {
  function saveProfile(worker, overrides) {
    const profile = {
      displayName: 'Hana',
      qualification: 'hygienist',
      desiredWage: 2000,
      homePrefecture: 14,
      radiusKm: 5,
    };
    return server.request(worker, 'PUT', '/me/profile', { ...profile, ...overrides });
  }

  test('with the same qualification keeps the approval', async () => {
    expect((await saveProfile(await server.createWorker(), {})).body.verified).toBe('approved');
  });

  test('cannot set verified', async () => {
    const account = await server.createAccount({ role: 'worker' });
    expect((await saveProfile(account, { verified: 'approved' })).body.verified).toBe('pending');
  });

  test('with a new qualification needs a new document', async () => {
    const worker = await createWorkerWithDocument();
    const { body } = await saveProfile(worker, { qualification: 'dentist' });
    expect(body).toMatchObject({ verified: 'pending', licenceImagePath: null });
    expect((await getVerification(worker)).verificationRequestedAt).toBeNull();
    expect(await server.runSql('select id from images')).toEqual([]);
  });

  test('with a new qualification withdraws waiting applications', async () => {
    const worker = await server.createWorker();
    await server.createApplication(worker, await server.createPosting(await server.createClinic()));
    await saveProfile(worker, { qualification: 'dentist' });
    expect(await server.runSql('select status from applications')).toEqual([
      { status: 'withdrawn' },
    ]);
  });

  test('with a new qualification is refused while a shift is booked', async () => {
    const worker = await server.createWorker();
    await server.createShift(worker, await server.createPosting(await server.createClinic()));
    expect(await saveProfile(worker, { qualification: 'dentist' })).toMatchObject(
      buildRefusal(409, 'qualification_locked'),
    );
  });
});

describe('a clinic', () => {
  const DETAILS = { name: 'Aoba', prefecture: 13, addressText: '1-1', ...TOKYO_STATION };

  function saveClinic(clinic, overrides = {}) {
    return server.request(clinic, 'PUT', '/me/clinic', { ...DETAILS, ...overrides });
  }

  test.each([{ name: 'Wakaba' }, { prefecture: 14 }, { addressText: '2-2' }, { lat: 35.7 }])(
    'returns to pending after the change %j',
    async (change) => {
      const clinic = await server.createClinic(DETAILS);
      expect((await saveClinic(clinic, change)).body.verified).toBe('pending');
    },
  );

  test('stays approved when it saves the same details', async () => {
    expect((await saveClinic(await server.createClinic(DETAILS))).body.verified).toBe('approved');
  });

  test('that returned to pending keeps its bookings', async () => {
    const clinic = await server.createClinic();
    await server.createShift(await server.createWorker(), await server.createPosting(clinic));
    await saveClinic(clinic);
    expect(await server.runSql('select status from shifts')).toEqual([{ status: 'booked' }]);
  });

  test('that returned to pending cannot accept', async () => {
    const clinic = await server.createClinic();
    const posting = await server.createPosting(clinic);
    const { id } = await server.createApplication(await server.createWorker(), posting);
    await saveClinic(clinic);
    expect(await server.request(clinic, 'POST', `/applications/${id}/accept`)).toMatchObject(
      buildRefusal(422, 'clinic_not_verified'),
    );
  });

  test('that was rejected can ask again', async () => {
    const clinic = await server.createClinic(REJECTED);
    server.setTime(LATER);
    const { body } = await server.request(clinic, 'POST', '/me/clinic/verification');
    expect(body).toMatchObject(PENDING);
    expect(await server.runSql('select verification_requested_at from clinics')).toEqual([
      { verification_requested_at: LATER },
    ]);
  });

  test('that is approved loses nothing by asking again', async () => {
    const clinic = await server.createClinic();
    const { body } = await server.request(clinic, 'POST', '/me/clinic/verification');
    expect(body.verified).toBe('approved');
  });
});
