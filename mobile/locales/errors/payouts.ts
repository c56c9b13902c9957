import { defineMessages } from '@/locales/defineMessages';

export const payoutErrors = defineMessages({ en: {}, ja: {} });
