import { defineMessages } from '@/locales/defineMessages';

/** Included in the catalog as `profile.verification`. */
export const verification = defineMessages({
  en: {
    screenTitles: { licence: 'Licence verification', identity: 'Identity verification' },
    stages: {
      not_sent: 'Not verified',
      pending: 'Under review',
      rejected: 'Not approved',
      approved: 'Verified',
    },
    titles: {
      not_sent: 'Get verified to apply',
      pending: "We're checking your details",
      rejected: 'Please send it again',
      approved: "You're verified",
    },
    blocked: {
      worker:
        'You can apply once we approve your document. Meanwhile, you can use the calendar and search.',
      clinic: 'You can post shifts and accept applicants once we approve your clinic.',
    },
    allowed: {
      worker: 'If your name or document has changed, send the new one below.',
      clinic: 'You can post shifts and accept applicants.',
    },
    reason: 'Reason: {{rejectionReason}}',
    steps: {
      profile: 'Set up your profile',
      licence: 'Send your licence',
      identity: 'Send an identity document',
      approval: 'Approval by Inlay',
    },
    notYet: 'Not yet',
    start: 'Send your document',
    showSent: 'See what you sent',
    legalName: 'Legal name',
    legalNameHint: 'Exactly as it is written on the document.',
    licenceNumber: 'Licence number',
    imageLabels: { licence: 'Image of your licence', identity: 'Image of your identity document' },
    imageHints: {
      licence: 'Show all four corners, with your name and number in focus.',
      identity:
        'A driving licence, passport, residence card or the front of a My Number card. Never send the side with your My Number.',
    },
    chooseImage: 'Choose an image',
    replaceImage: 'Choose another image',
    accessDenied: "Photo access is off. Allow it in your phone's settings to choose the image.",
    privacy: "Only you and Inlay's staff can see these. Clinics never do.",
    submit: 'Send for verification',
    sent: "Sent. We'll let you know the result.",
    correctClinic: 'Correct the details',
    resubmitClinic: 'Send again unchanged',
  },
  ja: {
    screenTitles: { licence: '資格の確認', identity: '本人確認' },
    stages: {
      not_sent: '書類未提出',
      pending: '確認中',
      rejected: '要再提出',
      approved: '確認済み',
    },
    titles: {
      not_sent: '書類を提出しましょう',
      pending: '運営が確認しています',
      rejected: '再提出をお願いします',
      approved: '確認が完了しています',
    },
    blocked: {
      worker: '書類の確認が完了すると応募できます。カレンダーと検索は今すぐ使えます。',
      clinic: '確認が完了すると、募集の掲載と応募者の採用ができます。',
    },
    allowed: {
      worker: '氏名や書類が変わったときは、下から再提出してください。',
      clinic: '募集の掲載と応募者の採用ができます。',
    },
    reason: '理由：{{rejectionReason}}',
    steps: {
      profile: 'プロフィールの登録',
      licence: '免許証の提出',
      identity: '本人確認書類の提出',
      approval: '運営による確認',
    },
    notYet: '未完了',
    start: '書類を提出する',
    showSent: '提出内容を見る',
    legalName: '氏名（本名）',
    legalNameHint: '書類に記載されているとおりに入力してください。',
    licenceNumber: '免許の登録番号',
    imageLabels: { licence: '免許証の画像', identity: '本人確認書類の画像' },
    imageHints: {
      licence: '四隅まで写り、氏名と登録番号がはっきり読める画像を選んでください。',
      identity:
        '運転免許証、パスポート、在留カード、マイナンバーカード（表面）のいずれかです。個人番号のある面は送らないでください。',
    },
    chooseImage: '画像を選ぶ',
    replaceImage: '画像を選び直す',
    accessDenied: '写真へのアクセスが許可されていません。端末の設定で許可してください。',
    privacy: '提出内容を見られるのは、ご本人と運営だけです。医院には公開されません。',
    submit: '提出する',
    sent: '提出しました。結果は通知でお知らせします。',
    correctClinic: '内容を修正する',
    resubmitClinic: '同じ内容で再提出する',
  },
});
