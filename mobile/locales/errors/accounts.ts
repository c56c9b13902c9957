import { defineMessages } from '@/locales/defineMessages';

export const accountErrors = defineMessages({
  en: {
    invalid_phone: 'Enter a Japanese mobile number, such as 090-1234-5678.',
    invalid_code: 'Enter the 6-digit code.',
    wrong_code: "That code isn't right.",
    code_expired: 'This code no longer works. Request a new one.',
    ticket_expired: 'That took too long. Please start again with your phone number.',
    weak_password: 'Use at least 8 characters, with both letters and digits.',
    wrong_password: "That password isn't right.",
    account_suspended: 'This account is suspended. Please contact support.',
    resend_too_soon: 'Wait 60 seconds before requesting another code.',
    sms_unavailable: "We couldn't send the text message. Please try again.",
  },
  ja: {
    invalid_phone: '090-1234-5678 のように、日本の携帯電話番号を入力してください。',
    invalid_code: '6桁の認証コードを入力してください。',
    wrong_code: '認証コードが違います。',
    code_expired: 'この認証コードは使えなくなりました。再送信してください。',
    ticket_expired: '有効時間を過ぎました。電話番号の入力からやり直してください。',
    weak_password: '英字と数字を含む8文字以上にしてください。',
    wrong_password: 'パスワードが違います。',
    account_suspended: 'このアカウントは利用停止中です。サポートにお問い合わせください。',
    resend_too_soon: '認証コードの再送信は60秒後から可能です。',
    sms_unavailable: 'SMSを送信できませんでした。もう一度お試しください。',
  },
});
