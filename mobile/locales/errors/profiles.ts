import { defineMessages } from '@/locales/defineMessages';

export const profileErrors = defineMessages({
  en: {
    profile_required: 'Set up your profile first.',
    qualification_locked: "Your qualification can't change while you have booked shifts.",
  },
  ja: {
    profile_required: '先にプロフィールを登録してください。',
    qualification_locked: '確定した勤務がある間は、職種を変更できません。',
  },
});
