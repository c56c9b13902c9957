import { defineMessages } from '@/locales/defineMessages';

export const reviews = defineMessages({ en: {}, ja: {} });
