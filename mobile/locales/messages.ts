import { defineMessages } from '@/locales/defineMessages';

export const messages = defineMessages({ en: {}, ja: {} });
