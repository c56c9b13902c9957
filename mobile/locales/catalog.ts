import { account } from '@/locales/account';
import { auth } from '@/locales/auth';
import { calendar } from '@/locales/calendar';
import { common } from '@/locales/common';
import { errors } from '@/locales/errors';
import { messages } from '@/locales/messages';
import { notifications } from '@/locales/notifications';
import { offers } from '@/locales/offers';
import { payouts } from '@/locales/payouts';
import { postings } from '@/locales/postings';
import { profile } from '@/locales/profile';
import { reviews } from '@/locales/reviews';
import { search } from '@/locales/search';
import { shifts } from '@/locales/shifts';

/** Every translated text, by section. A key is `section.name`. */
export const CATALOG = {
  account,
  auth,
  calendar,
  common,
  errors,
  messages,
  notifications,
  offers,
  payouts,
  postings,
  profile,
  reviews,
  search,
  shifts,
};
