import type { Language } from '@inlay/core/rules/enums';
import { accountErrors } from '@/locales/errors/accounts';
import { bookingErrors } from '@/locales/errors/bookings';
import { commonErrors } from '@/locales/errors/common';
import { messageErrors } from '@/locales/errors/messages';
import { payoutErrors } from '@/locales/errors/payouts';
import { profileErrors } from '@/locales/errors/profiles';
import { shiftErrors } from '@/locales/errors/shifts';
import type { RequestErrorCode } from '@/utils/requestError';

function collectErrorMessages(language: Language): Record<RequestErrorCode, string> {
  return {
    ...commonErrors[language],
    ...accountErrors[language],
    ...profileErrors[language],
    ...bookingErrors[language],
    ...shiftErrors[language],
    ...messageErrors[language],
    ...payoutErrors[language],
  };
}

export const errors = { en: collectErrorMessages('en'), ja: collectErrorMessages('ja') };
