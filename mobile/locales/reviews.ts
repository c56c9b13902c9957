import { defineMessages } from '@/locales/defineMessages';

export const reviews = defineMessages({
  en: {
    title: 'Reviews',
    recent: 'Recent reviews',
    showAll: 'See all reviews',
    emptyHint: 'Reviews appear here after completed shifts.',
    count: '{{count}} reviews',
    count_one: '1 review',
    stars: '{{count}} stars',
    stars_one: '1 star',
    starsHint: 'Tap a star to rate.',
    starMeanings: {
      stars1: 'Poor',
      stars2: 'Could be better',
      stars3: 'Fine',
      stars4: 'Good',
      stars5: 'Excellent',
    },
    shiftTitle: 'Thank-you reviews',
    daysLeft: '{{count}} days left',
    daysLeft_one: '1 day left',
    prompt: {
      worker: 'Thank the clinic, and help others know what working there is like.',
      clinic: "Say thank you. A good review helps this person's wage to rise.",
    },
    hidden: 'Inlay has hidden this review. Only you can see it.',
    write: 'Write a review',
    question: {
      worker: 'How was your shift at {{name}}?',
      clinic: 'How was working with {{name}}?',
    },
    text: 'Message (optional)',
    placeholder: {
      worker: 'The team, the equipment, how the day went…',
      clinic: 'Their work, their manner with patients…',
    },
    audience: {
      worker:
        "Anyone on Inlay can read it, with your name. It can't be edited later. Leave out patients' details.",
      clinic:
        "This person and the clinics they apply to can read it. It can't be edited later. Leave out patients' details.",
    },
    post: 'Post review',
    posted: 'Thank you. Your review is posted.',
  },
  ja: {
    title: 'レビュー',
    recent: '最近のレビュー',
    showAll: 'すべてのレビューを見る',
    emptyHint: '勤務後にレビューが届くと、ここに表示されます。',
    count: '{{count}}件',
    stars: '星{{count}}つ',
    starsHint: '星をタップして評価してください。',
    starMeanings: {
      stars1: '不満',
      stars2: 'やや不満',
      stars3: 'ふつう',
      stars4: '良かった',
      stars5: 'とても良かった',
    },
    shiftTitle: 'ありがとうレビュー',
    daysLeft: 'あと{{count}}日',
    prompt: {
      worker: '医院に感謝を伝えましょう。これから応募する方の参考にもなります。',
      clinic: '勤務のお礼を伝えましょう。良い評価は、この方の時給アップにつながります。',
    },
    hidden: 'このレビューは運営により非公開になりました。あなたにのみ表示されています。',
    write: 'レビューを書く',
    question: {
      worker: '{{name}}での勤務はいかがでしたか？',
      clinic: '{{name}}さんの勤務はいかがでしたか？',
    },
    text: 'メッセージ（任意）',
    placeholder: {
      worker: '院内の雰囲気、設備、1日の流れなど',
      clinic: '仕事ぶり、患者さんへの対応など',
    },
    audience: {
      worker:
        'お名前とともに、Inlayの利用者に公開されます。投稿後は編集できません。患者さんの情報は書かないでください。',
      clinic:
        'ご本人と、その応募先の医院に公開されます。投稿後は編集できません。患者さんの情報は書かないでください。',
    },
    post: 'レビューを投稿する',
    posted: 'レビューを投稿しました。ありがとうございます。',
  },
});
