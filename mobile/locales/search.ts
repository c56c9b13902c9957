import { defineMessages } from '@/locales/defineMessages';

export const search = defineMessages({
  en: { map: { clinicLocation: 'Map showing {{name}}' } },
  ja: { map: { clinicLocation: '{{name}}の地図' } },
});
