import { defineMessages } from '@/locales/defineMessages';

export const notifications = defineMessages({ en: {}, ja: {} });
