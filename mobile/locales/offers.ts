import { defineMessages } from '@/locales/defineMessages';

export const offers = defineMessages({ en: {}, ja: {} });
