import { defineMessages } from '@/locales/defineMessages';

export const shifts = defineMessages({ en: {}, ja: {} });
