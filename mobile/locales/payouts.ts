import { defineMessages } from '@/locales/defineMessages';

export const payouts = defineMessages({ en: {}, ja: {} });
