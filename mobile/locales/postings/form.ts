import { defineMessages } from '@/locales/defineMessages';

export const form = defineMessages({
  en: {
    dates: 'Dates',
    datesHint: 'Choose up to {{max}} dates. Tap a weekday to select all of them in that month.',
    datesRequired: 'Choose at least one date.',
    dateCount: '{{count}} dates selected',
    dateCount_one: '1 date selected',
    tooManyDates: 'You can post up to {{max}} dates at a time.',
    showGrid: 'Other',
    changeTerms: 'Change',
    tooSoon: "It's too late to post for {{start}} today. Workers need at least 30 minutes' notice.",
    changeTimes: 'Change to {{range}}',
    moveToTomorrow: 'Change to tomorrow',
    removeToday: 'Leave out today',
    legalBreak: 'The legal break for these hours is {{minutes}} minutes.',
    minimumWage: 'Minimum wage in {{prefecture}}: {{minimum}} (from {{month}})',
    belowMinimumTitle: 'This is below the minimum wage',
    belowMinimumMessage:
      'The legal minimum in {{prefecture}} is {{minimum}} an hour. You entered {{wage}}.',
    belowMinimumConfirm: 'Continue',
  },
  ja: {
    dates: '勤務日',
    datesHint: '{{max}}日分まで選べます。曜日をタップすると、その月の同じ曜日をまとめて選べます。',
    datesRequired: '勤務日を選んでください。',
    dateCount: '{{count}}日分を選択中',
    tooManyDates: '一度に掲載できるのは{{max}}日分までです。',
    showGrid: '他の日',
    changeTerms: '変更',
    tooSoon: '本日{{start}}開始の募集は間に合いません。開始の30分前までに掲載する必要があります。',
    changeTimes: '{{range}}に変更する',
    moveToTomorrow: '明日に変更する',
    removeToday: '今日を外す',
    legalBreak: 'この勤務時間の法定休憩は{{minutes}}分です。',
    minimumWage: '{{prefecture}}の最低賃金：{{minimum}}（{{month}}改定）',
    belowMinimumTitle: '最低賃金を下回っています',
    belowMinimumMessage:
      '{{prefecture}}の最低賃金は時給{{minimum}}です。入力された時給は{{wage}}です。',
    belowMinimumConfirm: 'このまま進む',
  },
});

export const market = defineMessages({
  en: {
    title: 'Who is free',
    explanation: 'Verified workers in range who are free for these hours',
    needsDates:
      'Choose dates and times to see how many workers are free and what they hope to earn.',
    unavailable: "Couldn't load these figures. They aren't needed to post.",
    workerCount: '{{amount}} people',
    fewWorkers: 'Fewer than {{min}}',
    median: 'Median desired wage',
    scopes: {
      matching: 'The median among these workers, as a guide.',
      prefecture: "Few are free, so this is your prefecture's median.",
      nation: 'Few are nearby, so this is the national median.',
      none: 'There are too few workers in this role for a median.',
    },
    totalCost: 'Total cost',
    costBreakdown: '{{pay}} × {{shiftCount}} shifts',
  },
  ja: {
    title: '働ける方の目安',
    explanation: 'この日時に勤務できる、通勤圏内の資格確認済みの方',
    needsDates: '勤務日と時間を選ぶと、働ける方の人数と希望時給の目安が表示されます。',
    unavailable: '目安を読み込めませんでした。掲載には影響しません。',
    workerCount: '{{amount}}名',
    fewWorkers: '{{min}}名未満',
    median: '希望時給の中央値',
    scopes: {
      matching: '該当する方の中央値です。目安としてご覧ください。',
      prefecture: '該当者が少ないため、都道府県の中央値です。',
      nation: '近隣の登録者が少ないため、全国の中央値です。',
      none: 'この職種は登録者が少なく、中央値を表示できません。',
    },
    totalCost: '報酬の合計',
    costBreakdown: '{{pay}} × のべ{{shiftCount}}名',
  },
});
