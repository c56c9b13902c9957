import {
  acceptChangeRequestEndpoint,
  closeChangeRequestEndpoint,
  createChangeRequestEndpoint,
  requestCorrectionEndpoint,
} from '@inlay/core/api/change-requests';
import {
  cancelShiftEndpoint,
  completeShiftEndpoint,
  getShiftEndpoint,
  listActionableShiftsEndpoint,
  listShiftsEndpoint,
  raiseObjectionEndpoint,
  recordNoShowEndpoint,
  reportHoursEndpoint,
} from '@inlay/core/api/shifts';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import {
  cancelShift,
  completeShift,
  raiseObjection,
  recordNoShow,
  reportHours,
} from './actions.ts';
import {
  acceptChangeRequest,
  closeChangeRequest,
  createChangeRequest,
  requestCorrection,
} from './change-requests.ts';
import { getShift, listActionableShifts, listShifts } from './queries.ts';
import { remindClinicsToConfirm, remindWorkersOfTomorrow } from './reminders.ts';

export const shiftsFeature: Feature = {
  routes: [
    defineRoute(listShiftsEndpoint, ({ context, session, query }) =>
      listShifts(context, session, query),
    ),
    defineRoute(listActionableShiftsEndpoint, ({ context, session, query }) =>
      listActionableShifts(context, session, query),
    ),
    defineRoute(getShiftEndpoint, ({ context, session, params }) =>
      getShift(context, session, params.id),
    ),
    defineRoute(cancelShiftEndpoint, ({ context, session, params, body }) =>
      cancelShift(context, session, params.id, body.reason),
    ),
    defineRoute(completeShiftEndpoint, ({ context, session, params, body }) =>
      completeShift(context, session, params.id, body),
    ),
    defineRoute(recordNoShowEndpoint, ({ context, session, params }) =>
      recordNoShow(context, session, params.id),
    ),
    defineRoute(reportHoursEndpoint, ({ context, session, params, body }) =>
      reportHours(context, session, params.id, body),
    ),
    defineRoute(raiseObjectionEndpoint, ({ context, session, params, body }) =>
      raiseObjection(context, session, params.id, body.note),
    ),
    defineRoute(createChangeRequestEndpoint, ({ context, session, body }) =>
      createChangeRequest(context, session, body),
    ),
    defineRoute(acceptChangeRequestEndpoint, ({ context, session, params }) =>
      acceptChangeRequest(context, session, params.id),
    ),
    defineRoute(requestCorrectionEndpoint, ({ context, session, params, body }) =>
      requestCorrection(context, session, params.id, body.note),
    ),
    defineRoute(closeChangeRequestEndpoint, ({ context, session, params }) =>
      closeChangeRequest(context, session, params.id),
    ),
  ],
  sweeps: [remindWorkersOfTomorrow, remindClinicsToConfirm],
};
