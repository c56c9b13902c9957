import type { Language } from '@inlay/core/rules/enums';
import type { NotificationType } from '@inlay/core/rules/notification-types';

type Text = [title: string, hint?: string];

/** The wording of both the push and the list entry. */
export const NOTIFICATION_TEXTS: Record<NotificationType, Record<Language, Text>> = {
  new_posting: {
    en: ['New shift on a day you marked'],
    ja: ['働きたい日に新しい募集があります'],
  },
  invitation: {
    en: ['A clinic has invited you to work'],
    ja: ['医院から勤務のお誘いが届きました'],
  },
  seat_reopened: {
    en: ['A shift you wanted is open again', 'You can apply again.'],
    ja: ['応募した募集に空きが出ました', 'もう一度応募できます。'],
  },
  application_received: {
    en: ['New applicant', 'Check their profile, then accept or decline.'],
    ja: ['新しい応募が届きました', 'プロフィールを確認して回答してください。'],
  },
  application_declined: {
    en: ["Your application wasn't accepted"],
    ja: ['今回の応募は見送りとなりました'],
  },
  application_expired: {
    en: ['Your application has expired'],
    ja: ['応募の受付が終了しました'],
  },
  applicants_expiring: {
    en: ['Applicants are waiting for you', 'Their applications will expire soon.'],
    ja: ['未回答の応募があります', 'まもなく回答期限です。'],
  },
  application_accepted: {
    en: ['Your shift is booked'],
    ja: ['勤務が確定しました'],
  },
  invitation_accepted: {
    en: ['Your invitation was accepted', 'The shift is booked.'],
    ja: ['お誘いが承諾されました', '勤務が確定しました。'],
  },
  message: {
    en: ['New message'],
    ja: ['新しいメッセージが届きました'],
  },
  shift_reminder: {
    en: ['You have a shift coming up'],
    ja: ['勤務の予定が近づいています'],
  },
  clinic_details_changed: {
    en: ["A clinic's name or address has changed", 'Check where your shift is before you go.'],
    ja: ['勤務先の医院情報が変更されました', '勤務の前に医院名と住所をご確認ください。'],
  },
  shift_cancelled: {
    en: ['A shift was cancelled'],
    ja: ['勤務がキャンセルされました'],
  },
  shift_completed: {
    en: ['Shift completed', 'Check the hours and pay, and leave a review.'],
    ja: ['勤務が完了しました', '勤務時間と報酬を確認して、レビューを書きましょう。'],
  },
  shift_corrected: {
    en: ['Inlay support updated a shift record'],
    ja: ['運営が勤務記録を更新しました'],
  },
  no_show_recorded: {
    en: ['You were recorded as a no-show', 'If this is wrong, open the shift to say so.'],
    ja: ['無断欠勤として記録されました', '誤りがある場合は、勤務の詳細からお知らせください。'],
  },
  confirmation_reminder: {
    en: ['Please confirm a finished shift', "The worker can't be paid until you do."],
    ja: ['勤務の完了を確認してください', '確認が済むまで、報酬をお支払いできません。'],
  },
  hours_reported: {
    en: ['A worker reported their hours', 'Check them and confirm the shift.'],
    ja: ['勤務時間の報告が届きました', '内容を確認して、勤務を完了してください。'],
  },
  objection_raised: {
    en: ['A worker disputes a shift record', 'Read their note and check the record.'],
    ja: ['勤務記録について申し出がありました', '内容を読んで、記録を確認してください。'],
  },
  change_requested: {
    en: ['A clinic asks to change a shift record', 'Accept it or request a correction.'],
    ja: ['勤務記録の変更依頼が届きました', '承認するか、修正を依頼してください。'],
  },
  change_accepted: {
    en: ['Your change request was accepted'],
    ja: ['変更依頼が承認されました'],
  },
  correction_requested: {
    en: ['Your change request needs a correction', "Read the worker's note."],
    ja: ['変更依頼に修正の依頼が届きました', 'コメントを確認してください。'],
  },
  review_received: {
    en: ['You have a new review'],
    ja: ['レビューが届きました'],
  },
  review_hidden: {
    en: ['Inlay support has hidden your review', 'It no longer counts towards the rating.'],
    ja: ['投稿したレビューを運営が非表示にしました', 'このレビューは評価に含まれません。'],
  },
  offer_received: {
    en: ['You have an offer of direct employment'],
    ja: ['直接雇用のオファーが届きました'],
  },
  offer_accepted: {
    en: ['Your employment offer was accepted'],
    ja: ['直接雇用のオファーが承諾されました'],
  },
  offer_declined: {
    en: ['Your employment offer was declined'],
    ja: ['直接雇用のオファーは辞退されました'],
  },
  offer_withdrawn: {
    en: ['An employment offer was withdrawn'],
    ja: ['直接雇用のオファーが取り下げられました'],
  },
  verification_approved: {
    en: ["You're verified", 'You can now use everything in Inlay.'],
    ja: ['審査が完了しました', 'すべての機能をご利用いただけます。'],
  },
  verification_rejected: {
    en: ["We couldn't verify your details", 'Check the reason and send them again.'],
    ja: ['登録内容を確認できませんでした', '理由をご確認のうえ、もう一度提出してください。'],
  },
  account_suspended: {
    en: ['Your account is suspended', 'Contact support for details.'],
    ja: ['アカウントの利用を停止しました', '詳しくはサポートまでお問い合わせください。'],
  },
  account_restored: {
    en: ['Your account is active again', 'You can use Inlay as before.'],
    ja: ['アカウントの利用を再開しました', 'これまでどおりご利用いただけます。'],
  },
  email_changed: {
    en: ['Your e-mail address was changed', "If this wasn't you, change your password now."],
    ja: [
      'メールアドレスが変更されました',
      'お心当たりがない場合は、すぐにパスワードを変更してください。',
    ],
  },
  bank_account_changed: {
    en: ['Your bank account was changed', "If this wasn't you, contact support now."],
    ja: ['振込先口座が変更されました', 'お心当たりがない場合は、すぐにサポートへご連絡ください。'],
  },
  payout_paid: {
    en: ['Your pay has been sent', 'See your statement for details.'],
    ja: ['報酬をお振り込みしました', '内訳は明細で確認できます。'],
  },
  payout_bounced: {
    en: ["We couldn't transfer your pay", 'Check your bank account details.'],
    ja: ['報酬をお振り込みできませんでした', '振込先口座の登録内容を確認してください。'],
  },
};

export const PHRASES = {
  en: {
    formerUser: 'Former user',
    formatWage: (amount: string) => `${amount}/h`,
    formatSummaryTitle: (count: number) => `${count} new shifts on days you marked`,
    formatSummaryHint: (otherCount: number) => `See ${otherCount} more in your calendar.`,
  },
  ja: {
    formerUser: '退会したユーザー',
    formatWage: (amount: string) => `時給${amount}`,
    formatSummaryTitle: (count: number) => `働きたい日に新しい募集が${count}件あります`,
    formatSummaryHint: (otherCount: number) => `ほか${otherCount}件はカレンダーで確認できます。`,
  },
};
