import { defineMessages } from '@/locales/defineMessages';

// The server words each notification, for the push and the list alike.
export const notifications = defineMessages({
  en: {
    title: 'Notifications',
    titleWithUnread: 'Notifications, {{count}} unread',
    open: 'Open',
    openSettings: 'Notification settings',
    markAllRead: 'Mark all as read',
    filters: { all: 'All', unread: 'Unread' },
    empty: { all: 'No notifications yet', unread: "You're all caught up" },
    emptyHint: 'News about applications, shifts and messages will appear here.',
    categories: {
      newPostings: 'New shifts',
      messages: 'Messages',
      bookings: 'Applications and bookings',
      reminders: 'Reminders',
      reviewsAndOffers: 'Reviews and offers',
      account: 'Account and pay',
    },
    settings: {
      title: 'Push notifications',
      permissionDenied:
        'Notifications are off for Inlay on this phone, so you may miss messages and cancellations.',
      newPostingsHint:
        'New shifts are announced at most once an hour unless they start within 3 hours, and never from 22:00 to 07:00 Japan time.',
      accountHint: 'Important notices about your account are always sent.',
    },
  },
  ja: {
    title: 'お知らせ',
    titleWithUnread: 'お知らせ、未読{{count}}件',
    open: '開く',
    openSettings: '通知の設定',
    markAllRead: 'すべて既読にする',
    filters: { all: 'すべて', unread: '未読' },
    empty: { all: 'お知らせはまだありません', unread: '未読のお知らせはありません' },
    emptyHint: '応募や勤務、メッセージに関するお知らせがここに届きます。',
    categories: {
      newPostings: '新着の募集',
      messages: 'メッセージ',
      bookings: '応募・勤務',
      reminders: 'リマインダー',
      reviewsAndOffers: 'レビュー・オファー',
      account: 'アカウント・報酬',
    },
    settings: {
      title: 'プッシュ通知',
      permissionDenied:
        'この端末では通知がオフになっています。メッセージやキャンセルの連絡を見逃すおそれがあります。',
      newPostingsHint:
        '新着の募集は1時間に1回までにまとめ、開始まで3時間以内のものはすぐに通知します。22時〜翌7時は通知しません。',
      accountHint: 'アカウントに関する大切なお知らせは、常に通知します。',
    },
  },
});
