import { defineMessages } from '@/locales/defineMessages';

export const messageErrors = defineMessages({
  en: {
    thread_closed: "This account has been deleted, so it can't receive messages.",
    message_id_reused: "This message couldn't be sent. Delete it and write it again.",
  },
  ja: {
    thread_closed: '相手が退会したため、メッセージは送信できません。',
    message_id_reused: 'このメッセージは送信できません。削除して、もう一度入力してください。',
  },
});
