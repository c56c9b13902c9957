import { defineMessages } from '@/locales/defineMessages';

export const account = defineMessages({ en: {}, ja: {} });
