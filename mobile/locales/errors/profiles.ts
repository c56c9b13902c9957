import { defineMessages } from '@/locales/defineMessages';

export const profileErrors = defineMessages({
  en: {
    profile_required: 'Set up your profile first.',
    qualification_locked: "Your qualification can't change while you have booked shifts.",
    invalid_licence_number: 'Enter the registration number on your licence, such as 123456.',
    image_unreadable: "This image can't be read. Choose a JPEG, PNG or WebP photo.",
    image_too_large: 'This image is too large. Choose a smaller one.',
    photo_limit_reached: 'You can have up to 6 photos. Remove one first.',
    review_shift_not_completed: 'Only a completed shift can be reviewed.',
    review_window_closed: 'Reviews close 14 days after the shift.',
    already_reviewed: 'You have already reviewed this shift.',
    offer_needs_more_shifts: 'You can make an offer after 3 completed shifts together.',
    offer_already_open: 'Your offer to this person is still waiting for an answer.',
    offer_not_open: 'This offer has already been answered or withdrawn.',
  },
  ja: {
    profile_required: '先にプロフィールを登録してください。',
    qualification_locked: '確定した勤務がある間は、職種を変更できません。',
    invalid_licence_number: '123456 のように、免許証の登録番号を入力してください。',
    image_unreadable: 'この画像は読み込めません。JPEG・PNG・WebPの写真を選んでください。',
    image_too_large: '画像が大きすぎます。小さい画像を選んでください。',
    photo_limit_reached: '写真は6枚まで登録できます。先に1枚削除してください。',
    review_shift_not_completed: 'レビューを書けるのは、完了した勤務のみです。',
    review_window_closed: 'レビューの投稿期間（勤務後14日間）は終了しました。',
    already_reviewed: 'この勤務のレビューは投稿済みです。',
    offer_needs_more_shifts: 'オファーは、3回以上勤務した方に送れます。',
    offer_already_open: 'この方へのオファーは回答待ちです。',
    offer_not_open: 'このオファーは、すでに回答済みか取り下げられています。',
  },
});
