import { defineMessages } from '@/locales/defineMessages';

export const shiftErrors = defineMessages({ en: {}, ja: {} });
