import { defineMessages } from '@/locales/defineMessages';

export const payoutErrors = defineMessages({
  en: {
    unknown_bank: 'Choose your bank from the list.',
    unknown_branch: 'Choose your branch from the list.',
    invalid_account_number: 'Enter an account number of up to 7 digits.',
    invalid_passbook_symbol: 'Check the code (記号). It has 5 digits and starts with 1 or 0.',
    invalid_passbook_number:
      'Check the number (番号). On a passbook it has up to 8 digits and ends in 1.',
    invalid_holder_name:
      "Use kana or the letters A–Z, as your bank has the name. Banks can't take kanji or accents.",
    holder_name_too_long:
      'Banks take {{max}} characters, and ゛ and ゜ count as one each. Enter the name up to that length.',
  },
  ja: {
    unknown_bank: '金融機関を一覧から選んでください。',
    unknown_branch: '支店を一覧から選んでください。',
    invalid_account_number: '口座番号は7桁以内の数字で入力してください。',
    invalid_passbook_symbol: '記号をご確認ください。1または0で始まる5桁の数字です。',
    invalid_passbook_number: '番号をご確認ください。通帳の番号は、末尾が1の8桁以内の数字です。',
    invalid_holder_name: '口座名義はカナまたは英字で入力してください。漢字は使えません。',
    holder_name_too_long:
      '口座名義は先頭から{{max}}文字まで入力してください（濁点・半濁点も1文字と数えます）。',
  },
});
