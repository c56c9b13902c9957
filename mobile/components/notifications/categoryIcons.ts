import type { NotificationCategory } from '@inlay/core/rules/notification-types';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';

export interface TileAppearance {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_ICONS: Record<NotificationCategory, TileAppearance> = {
  newPostings: { icon: 'map-pin', tone: 'brand' },
  messages: { icon: 'message-circle', tone: 'info' },
  bookings: { icon: 'calendar', tone: 'success' },
  reminders: { icon: 'clock', tone: 'warning' },
  reviewsAndOffers: { icon: 'star', tone: 'brand' },
  account: { icon: 'shield', tone: 'neutral' },
};
