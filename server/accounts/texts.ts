import type { CodePurpose } from '@inlay/core/api/auth';
import { CODE_LIFETIME_MINUTES, MAIL_CODE_LIFETIME_MINUTES } from '@inlay/core/rules/credentials';
import type { Language } from '@inlay/core/rules/enums';
import type { MailMessage } from '../services.ts';
import type { AccountCodeKind, SecurityNoticeType } from './tables.ts';

// A Japanese SMS stays within 70 characters and an English one within 160, so each is one segment.

type Translations<Key extends string, Value = string> = Record<Key, Record<Language, Value>>;
type MailContent = Omit<MailMessage, 'to'>;
export type MailCodeKind = Exclude<AccountCodeKind, 'operator_recovery'>;

const PURPOSE_NAMES: Translations<CodePurpose> = {
  sign_in: { ja: 'ログイン', en: 'sign-in' },
  reset_password: { ja: 'パスワード再設定', en: 'password reset' },
  change_password: { ja: 'パスワード変更', en: 'password change' },
  change_phone: { ja: '電話番号変更', en: 'number change' },
};

export function formatCodeSms(purpose: CodePurpose, code: string, language: Language): string {
  const purposeName = PURPOSE_NAMES[purpose][language];
  return language === 'ja'
    ? `【Inlay】${purposeName}の認証コード: ${code}\n${CODE_LIFETIME_MINUTES}分間有効です。他の人には教えないでください。`
    : `Your Inlay ${purposeName} code is ${code}. It lasts ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`;
}

const CODE_MAILS: Translations<MailCodeKind, { subject: string; intro: string; warning: string }> =
  {
    email_verification: {
      ja: {
        subject: '【Inlay】メールアドレスの確認コード',
        intro: 'メールアドレスの登録を完了するには、次の確認コードをアプリに入力してください。',
        warning: 'お心当たりがない場合は、このメールを破棄してください。',
      },
      en: {
        subject: 'Confirm your e-mail address for Inlay',
        intro: 'Enter this code in the app to confirm your e-mail address.',
        warning: "If you didn't ask for it, you can ignore this e-mail.",
      },
    },
    email_recovery: {
      ja: {
        subject: '【Inlay】パスワードの再設定コード',
        intro: 'パスワードを再設定するには、次の再設定コードをアプリに入力してください。',
        warning:
          'お心当たりがない場合は、第三者があなた宛てのSMSを受信しているおそれがあります。すぐにサポートへご連絡ください。',
      },
      en: {
        subject: 'Your Inlay recovery code',
        intro: 'Enter this recovery code in the app to set a new password.',
        warning:
          "If you didn't ask for it, someone else may be receiving your text messages. Contact support at once.",
      },
    },
  };

function buildMailText(paragraphs: string[], supportUrl: string | undefined): string {
  const signature = supportUrl ? `Inlay\n${supportUrl}` : 'Inlay';
  return `${[...paragraphs, signature].join('\n\n')}\n`;
}

export function formatCodeMail(
  kind: MailCodeKind,
  code: string,
  language: Language,
  supportUrl?: string,
): MailContent {
  const { subject, intro, warning } = CODE_MAILS[kind][language];
  const lifetime =
    language === 'ja'
      ? `このコードは${MAIL_CODE_LIFETIME_MINUTES}分間有効です。他の人には教えないでください。`
      : `It lasts ${MAIL_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`;
  return { subject, text: buildMailText([intro, code, lifetime, warning], supportUrl) };
}

const CHANGED_ITEM_NAMES: Translations<SecurityNoticeType> = {
  password_changed: { ja: 'パスワード', en: 'password' },
  phone_changed: { ja: '電話番号', en: 'phone number' },
  email_changed: { ja: 'メールアドレス', en: 'e-mail address' },
  bank_account_changed: { ja: '振込先口座', en: 'bank account' },
};

const NOTICE_ADVICE: Record<Language, string> = {
  ja: 'お心当たりがない場合は、すぐにサポートへご連絡ください。',
  en: "If this wasn't you, contact support at once.",
};

function formatNoticeTitle(type: SecurityNoticeType, language: Language): string {
  const itemName = CHANGED_ITEM_NAMES[type][language];
  return language === 'ja'
    ? `【Inlay】${itemName}が変更されました`
    : `Your ${itemName} on Inlay was changed`;
}

export function formatNoticeSms(type: SecurityNoticeType, language: Language): string {
  return [formatNoticeTitle(type, language), NOTICE_ADVICE[language]].join(
    language === 'ja' ? '。' : '. ',
  );
}

export function formatNoticeMail(
  type: SecurityNoticeType,
  language: Language,
  supportUrl?: string,
): MailContent {
  return {
    subject: formatNoticeTitle(type, language),
    text: buildMailText([formatNoticeSms(type, language)], supportUrl),
  };
}
