import { defineMessages } from '@/locales/defineMessages';

export const invitations = defineMessages({
  en: {
    title: 'Invite favourites',
    explanation:
      "They're told at once. Whoever says yes first is booked on the spot, with no need for you to accept.",
    empty:
      'You have no verified favourites in this role yet. After a shift, add them from Worked shifts.',
    selectAll: 'Invite all {{count}}',
    states: {
      invited: 'Invited',
      applied: 'Has applied. Inviting books them now.',
      accepted: 'Booked',
      declined: 'Declined',
    },
    send: 'Send invitations',
    needsSelection: 'Choose who to invite.',
    sent: 'Sent {{count}} invitations.',
    sent_one: 'Sent 1 invitation.',
    booked: 'Booked {{count}} who had already applied.',
    noneSent: 'Those people can no longer be invited to this posting.',
  },
  ja: {
    title: 'お気に入りを招待',
    explanation: 'すぐに通知が届きます。招待に応じた方から先着順で確定し、採用の操作は不要です。',
    empty: 'この職種で招待できるお気に入りはまだいません。勤務後に「勤務管理」から追加できます。',
    selectAll: '{{count}}名全員を招待',
    states: {
      invited: '招待済み',
      applied: '応募中（招待するとすぐに確定）',
      accepted: '確定済み',
      declined: '見送り済み',
    },
    send: '招待を送る',
    needsSelection: '招待する方を選んでください。',
    sent: '{{count}}名に招待を送りました。',
    booked: '応募中の{{count}}名の勤務が確定しました。',
    noneSent: '選択した方は、この募集には招待できなくなりました。',
  },
});

export const otherDates = defineMessages({
  en: {
    title: 'Other dates at this clinic',
    hint: 'Select dates to apply for them together.',
    loadFailed: "Couldn't load this clinic's other dates.",
    selectAll: 'Select all {{count}}',
    marked: "You're free",
    open: 'Details of {{schedule}}',
    includesThis: 'Includes this shift on {{date}}',
    invitedNote: 'Shifts marked Invited are booked on the spot.',
    apply: 'Apply for {{count}} shifts',
    apply_one: 'Apply for 1 shift',
    book: 'Book {{count}} shifts now',
    book_one: 'Book 1 shift now',
    resultsTitle: 'Your applications',
    outcomes: { applied: 'Applied. Waiting for the clinic.', booked: 'Booked' },
  },
  ja: {
    title: 'この医院の他の日程',
    hint: '日程を選ぶと、まとめて応募できます。',
    loadFailed: '他の日程を読み込めませんでした。',
    selectAll: '{{count}}件すべて選択',
    marked: '働ける日',
    open: '{{schedule}}の詳細',
    includesThis: '表示中の{{date}}の募集を含みます',
    invitedNote: '「招待あり」の募集は、その場で勤務が確定します。',
    apply: '{{count}}件に応募する',
    book: '{{count}}件の勤務を今すぐ確定する',
    resultsTitle: '応募の結果',
    outcomes: { applied: '応募しました（回答待ち）', booked: '勤務が確定しました' },
  },
});
