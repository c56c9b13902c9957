import { defineMessages } from '@/locales/defineMessages';

export const messageErrors = defineMessages({ en: {}, ja: {} });
