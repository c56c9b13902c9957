import type { ShiftStatus, UserRole } from '@inlay/core/rules/enums';

// Every conversation here is made up.

export interface SampleConversation {
  /** Which of the two test logins take part. */
  testLogins: UserRole[];
  /** The conversation belongs to their latest shift with this status. */
  shiftStatus: ShiftStatus;
  /** How many of the last lines are unread. */
  unreadCount: number;
  lines: [sender: UserRole, body: string][];
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    testLogins: ['worker', 'clinic'],
    shiftStatus: 'booked',
    unreadCount: 2,
    lines: [
      ['clinic', 'ご応募ありがとうございます。今回もさくらさんに来ていただけて心強いです。'],
      ['worker', 'こちらこそ、ありがとうございます。当日は何時ごろ伺えばよろしいでしょうか？'],
      ['clinic', '8時50分までにお越しください。スクラブはこちらで用意します。'],
      ['worker', '承知しました。担当する患者さんは何名くらいですか？'],
      ['clinic', 'メンテナンスが4名と、SRPが1名の予定です。'],
      ['clinic', '当日はエレベーターが点検中のため、ビル右手の階段から2階へお願いします。'],
    ],
  },
  {
    testLogins: ['worker'],
    shiftStatus: 'booked',
    unreadCount: 0,
    lines: [
      ['worker', 'お世話になっております。自転車で伺いたいのですが、停める場所はありますか？'],
      ['clinic', '建物の裏にスタッフ用の駐輪場があります。そちらをお使いください。'],
      ['worker', 'ありがとうございます。よろしくお願いいたします。'],
    ],
  },
  {
    testLogins: ['clinic'],
    shiftStatus: 'booked',
    unreadCount: 1,
    lines: [
      ['clinic', '勤務のご応募ありがとうございます。室内履きだけご持参ください。'],
      ['worker', 'かしこまりました。使い慣れたルーペを持参してもよろしいでしょうか？'],
    ],
  },
  {
    testLogins: ['worker', 'clinic'],
    shiftStatus: 'completed',
    unreadCount: 0,
    lines: [
      ['clinic', '本日はお疲れさまでした。説明がわかりやすいと、患者さんが喜んでいました。'],
      ['worker', 'うれしいです！またぜひお手伝いさせてください。'],
    ],
  },
  {
    testLogins: ['worker'],
    shiftStatus: 'completed',
    unreadCount: 0,
    lines: [
      ['worker', '本日はありがとうございました。更衣室に紺色の折りたたみ傘を忘れたようです。'],
      ['clinic', '受付でお預かりしています。次回の勤務の際にお渡ししますね。'],
    ],
  },
];
