import { defineMessages } from '@/locales/defineMessages';

export const deletion = defineMessages({
  en: {
    title: 'Delete account',
    booked: {
      worker:
        'You have {{count}} booked shifts. You can delete your account once they are completed or cancelled.',
      worker_one:
        'You have 1 booked shift. You can delete your account once it is completed or cancelled.',
      clinic:
        'Your clinic has {{count}} booked shifts. Confirm their completion or cancel them first.',
      clinic_one: 'Your clinic has 1 booked shift. Confirm its completion or cancel it first.',
    },
    viewShifts: 'View shifts',
    pendingChanges:
      'You have a change request to answer. If you delete your account now, that shift and its pay stay as they are recorded.',
    owedPay: 'Pay still owed to you',
    willBePaid:
      "We'll transfer it to your bank account as usual. Check the details now, because you can't change them afterwards.",
    needsBankAccount: 'Add a bank account so that we can transfer it after you leave.',
    checkBankAccount: 'Check bank account',
    addBankAccount: 'Add bank account',
    bankAccountFirst: "Add a bank account first, so that you don't lose your pay.",
    effectsTitle: 'What happens when you delete',
    effects: {
      immediate: {
        title: 'Right away',
        worker:
          'You are signed out everywhere, and your open applications and offers end. Your name shows as “Former user”.',
        clinic:
          'You are signed out everywhere, and your open postings and offers end. Your clinic shows as “Former user”.',
      },
      erased: {
        title: 'Within 30 days',
        worker:
          'We erase your profile, photo, documents and messages. Your bank details go too, once you have been paid.',
        clinic: "We erase your clinic's details, photos and messages.",
      },
      retained: {
        title: 'What stays',
        worker: 'Reviews and pay records stay, without your name.',
        clinic: "Reviews and shift records stay, without your clinic's name.",
      },
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      "This can't be undone. You can sign up again with the same number, but your history and ratings won't come back.",
    confirm: 'Delete',
    done: 'Your account was deleted. Thank you for using Inlay.',
  },
  ja: {
    title: 'アカウントの削除',
    booked: {
      worker: '確定済みの勤務が{{count}}件あります。完了またはキャンセルのあとに退会できます。',
      clinic: '確定済みの勤務が{{count}}件あります。先に勤務完了の確認かキャンセルをしてください。',
    },
    viewShifts: '勤務を確認する',
    pendingChanges:
      '未回答の変更依頼があります。このまま削除すると変更は反映されず、勤務記録と報酬は現在の内容のままになります。',
    owedPay: '未払いの報酬',
    willBePaid:
      '退会後も、登録済みの口座に通常どおりお振り込みします。退会後は口座を変更できないため、今のうちにご確認ください。',
    needsBankAccount: '退会後にお振り込みできるよう、振込先口座を登録してください。',
    checkBankAccount: '振込先口座を確認する',
    addBankAccount: '振込先口座を登録する',
    bankAccountFirst: '報酬を受け取れるよう、先に振込先口座を登録してください。',
    effectsTitle: '退会するとどうなりますか',
    effects: {
      immediate: {
        title: '退会と同時に',
        worker:
          'すべての端末からログアウトし、応募とオファーは終了します。お名前は「退会したユーザー」と表示されます。',
        clinic:
          'すべての端末からログアウトし、募集とオファーは終了します。医院名は「退会したユーザー」と表示されます。',
      },
      erased: {
        title: '30日以内に',
        worker:
          'プロフィール、写真、提出書類、メッセージを消去します。口座情報も、お振り込みの完了後に消去します。',
        clinic: '医院情報、写真、メッセージを消去します。',
      },
      retained: {
        title: '残るもの',
        worker: 'レビューと報酬の記録は、お名前を除いて残ります。',
        clinic: 'レビューと勤務の記録は、医院名を除いて残ります。',
      },
    },
    submit: 'アカウントを削除して退会',
    confirmTitle: '本当に退会しますか？',
    confirmMessage:
      'この操作は取り消せません。同じ電話番号で再登録はできますが、履歴や評価は引き継がれません。',
    confirm: '退会する',
    done: '退会しました。ご利用ありがとうございました。',
  },
});
