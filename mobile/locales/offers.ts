import { defineMessages } from '@/locales/defineMessages';

export const offers = defineMessages({
  en: {
    title: 'Employment offers',
    cardTitle: 'Offer of direct employment',
    historyHint: {
      worker: 'Every offer you have received',
      clinic: 'Sent offers and their answers',
    },
    empty: 'No offers yet',
    emptyHint: {
      worker:
        'After {{shiftCount}} completed shifts at one clinic, it can offer you a regular job.',
      clinic:
        'After {{shiftCount}} completed shifts with the same person, you can make an offer from Worked shifts.',
    },
    types: { full_time: 'Full-time', part_time: 'Part-time' },
    states: {
      sent: 'Awaiting answer',
      accepted: 'Accepted',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
    },
    offer: 'Offer direct employment',
    intro: 'Invite {{name}} to join your staff. Inlay charges no fee.',
    type: 'Type of employment',
    note: 'Message (optional)',
    noteHint: 'Days, hours, pay and a start date make it easier to decide.',
    send: 'Send offer',
    sent: 'Offer sent.',
    openThread: 'Message {{name}}',
    actions: {
      accept: {
        label: 'Accept',
        title: 'Accept this offer?',
        message: "We'll tell the clinic. You then agree the contract with them directly.",
        done: 'Offer accepted. You can arrange the details in Messages.',
      },
      decline: {
        label: 'Decline',
        title: 'Decline this offer?',
        message: "We'll tell the clinic. You can still apply for its shifts.",
        done: 'Offer declined.',
      },
      withdraw: {
        label: 'Withdraw',
        title: 'Withdraw this offer?',
        message: "We'll let them know. You can send a new offer later.",
        done: 'Offer withdrawn.',
      },
    },
  },
  ja: {
    title: '直接雇用のオファー',
    cardTitle: '直接雇用のオファー',
    historyHint: { worker: 'これまでに届いたオファー', clinic: '送ったオファーと回答' },
    empty: 'オファーはまだありません',
    emptyHint: {
      worker: '同じ医院で{{shiftCount}}回勤務すると、常勤・パートのオファーが届くことがあります。',
      clinic: '同じ方が{{shiftCount}}回勤務すると、「勤務管理」からオファーを送れます。',
    },
    types: { full_time: '常勤', part_time: 'パート' },
    states: { sent: '回答待ち', accepted: '承諾済み', declined: '辞退', withdrawn: '取り下げ済み' },
    offer: '直接雇用をオファー',
    intro: '{{name}}さんを、医院のスタッフにお誘いします。紹介料はかかりません。',
    type: '雇用形態',
    note: 'メッセージ（任意）',
    noteHint: '勤務日・時間・給与・開始時期を添えると、検討しやすくなります。',
    send: 'オファーを送る',
    sent: 'オファーを送りました。',
    openThread: '{{name}}とのメッセージを開く',
    actions: {
      accept: {
        label: '承諾する',
        title: 'オファーを承諾しますか？',
        message: '医院に承諾をお知らせします。雇用契約は、医院と直接結んでください。',
        done: 'オファーを承諾しました。詳細はメッセージでご相談ください。',
      },
      decline: {
        label: '辞退する',
        title: 'オファーを辞退しますか？',
        message: '医院に辞退をお知らせします。この医院の募集には、今後も応募できます。',
        done: 'オファーを辞退しました。',
      },
      withdraw: {
        label: '取り下げる',
        title: 'オファーを取り下げますか？',
        message: 'お相手に取り下げをお知らせします。あとで送り直すこともできます。',
        done: 'オファーを取り下げました。',
      },
    },
  },
});
