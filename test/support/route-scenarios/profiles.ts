import { OFFER_TYPES } from '@inlay/core/rules/enums';
import { MIN_SHIFTS_FOR_OFFER } from '@inlay/core/rules/offers';
import { getMonthOfDate } from '@inlay/core/rules/time';
import { TOKYO_PREFECTURE, TOKYO_STATION } from '@inlay/dev/builders/accounts';
import { insertBankAccount, SAMPLE_BANK_ACCOUNT } from '@inlay/dev/builders/bank-accounts';
import {
  buildEmptyRequest,
  createPastShift,
  createWaitingApplication,
  encodeSampleImage,
  getRelativeDate,
  sendSetupRequest,
} from './records.ts';

const AREA = { radiusKm: 10, ...TOKYO_STATION };

async function prepareApplicantRequest(server, parties) {
  await createWaitingApplication(server, parties);
  return { params: { id: parties.worker.userId } };
}

async function prepareOffer(server, parties) {
  await server.runSql(
    `update offers set state = 'withdrawn' where clinic_id = $1 and worker_id = $2 and state = 'sent'`,
    [parties.clinic.clinicId, parties.worker.userId],
  );
  for (let index = 0; index < MIN_SHIFTS_FOR_OFFER; index++) {
    await createPastShift(server, parties, 'completed');
  }
  return { body: { workerId: parties.worker.userId, type: OFFER_TYPES[0], note: 'Join us' } };
}

async function prepareOfferAnswer(server, parties) {
  const { body } = await prepareOffer(server, parties);
  const { id } = await sendSetupRequest(server, parties.clinic, 'POST', '/offers', body);
  return { params: { id } };
}

export const PROFILE_SCENARIOS = {
  'GET /me': buildEmptyRequest,
  'PUT /me/profile': () => ({
    body: {
      displayName: 'Sample Worker',
      qualification: 'hygienist',
      desiredWage: 1900,
      homePrefecture: TOKYO_PREFECTURE,
      ...AREA,
    },
  }),
  'PUT /me/area': () => ({ body: AREA }),
  'PUT /me/desired-wage': () => ({ body: { desiredWage: 2000 } }),
  'GET /me/stats': buildEmptyRequest,
  'GET /me/wage-suggestion': buildEmptyRequest,
  'GET /me/verification': buildEmptyRequest,
  'PUT /me/verification': async (server) => ({
    account: await server.createWorker(),
    body: { legalName: 'Sakura Mihon', licenceNumber: '123456', image: await encodeSampleImage() },
  }),
  'PUT /me/clinic': async (server) => ({
    account: await server.createClinic(),
    body: {
      name: 'Renamed Dental',
      prefecture: TOKYO_PREFECTURE,
      addressText: '2-2 Sample, Chiyoda',
      ...TOKYO_STATION,
    },
  }),
  'POST /me/clinic/verification': async (server) => ({
    account: await server.createClinic({ verified: 'rejected', rejectionReason: 'Not listed' }),
  }),
  'GET /clinics/:id': (_server, { clinic }) => ({ params: { id: clinic.clinicId } }),
  'GET /clinics/:id/reviews': (_server, { clinic }) => ({ params: { id: clinic.clinicId } }),
  'GET /workers/:id': prepareApplicantRequest,
  'GET /workers/:id/reviews': prepareApplicantRequest,
  'GET /favourites': buildEmptyRequest,
  'PUT /favourites/:id': prepareApplicantRequest,
  'DELETE /favourites/:id': prepareApplicantRequest,

  'GET /images/:id': async (server, parties) => {
    await createWaitingApplication(server, parties);
    const body = { image: await encodeSampleImage() };
    return { params: await sendSetupRequest(server, parties.worker, 'PUT', '/me/photo', body) };
  },
  'PUT /me/photo': async () => ({ body: { image: await encodeSampleImage() } }),
  'DELETE /me/photo': buildEmptyRequest,
  'POST /me/clinic/photos': async () => ({ body: { image: await encodeSampleImage() } }),
  'DELETE /me/clinic/photos/:id': async (server, { clinic }) => {
    const body = { image: await encodeSampleImage() };
    return { params: await sendSetupRequest(server, clinic, 'POST', '/me/clinic/photos', body) };
  },

  'POST /offers': prepareOffer,
  'GET /offers': buildEmptyRequest,
  'POST /offers/:id/accept': prepareOfferAnswer,
  'POST /offers/:id/decline': prepareOfferAnswer,
  'POST /offers/:id/withdraw': prepareOfferAnswer,

  'GET /banks': () => ({ query: { search: 'しんきん' } }),
  'GET /banks/:bankCode/branches': () => ({
    params: { bankCode: SAMPLE_BANK_ACCOUNT.bankCode },
    query: { search: 'し' },
  }),
  'GET /me/bank-account': async (server, { worker }) => {
    const { status } = await server.request(worker, 'GET', '/me/bank-account');
    if (status === 404) await insertBankAccount(server.context, worker);
    return {};
  },
  'PUT /me/bank-account': async (server) => {
    const account = await server.createWorker();
    return { account, body: { ...SAMPLE_BANK_ACCOUNT, currentPassword: account.password } };
  },
  'GET /me/earnings': buildEmptyRequest,
  'GET /me/statement': (server) => ({
    query: { month: getMonthOfDate(getRelativeDate(server, -2)) },
  }),
};
