import { defineMessages } from '@/locales/defineMessages';

export const search = defineMessages({ en: {}, ja: {} });
