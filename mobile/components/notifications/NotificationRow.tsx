import type { Notification } from '@inlay/core/api/notifications';
import { CATEGORY_BY_TYPE, type NotificationType } from '@inlay/core/rules/notification-types';
import { getJapanTime } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { CATEGORY_ICONS, type TileAppearance } from '@/components/notifications/categoryIcons';
import { StatusTag } from '@/components/StatusTag';
import { colors, radii, spacing } from '@/constants/theme';

/** The types that their category's icon would misrepresent. */
const TYPE_ICONS: Partial<Record<NotificationType, TileAppearance>> = {
  invitation: { icon: 'mail', tone: 'brand' },
  application_received: { icon: 'user-plus', tone: 'brand' },
  application_declined: { icon: 'calendar', tone: 'neutral' },
  application_expired: { icon: 'calendar', tone: 'neutral' },
  shift_completed: { icon: 'check-circle', tone: 'success' },
  shift_cancelled: { icon: 'x-circle', tone: 'error' },
  no_show_recorded: { icon: 'alert-circle', tone: 'error' },
  objection_raised: { icon: 'edit-3', tone: 'warning' },
  change_requested: { icon: 'edit-3', tone: 'warning' },
  correction_requested: { icon: 'edit-3', tone: 'warning' },
  offer_received: { icon: 'briefcase', tone: 'brand' },
  offer_accepted: { icon: 'briefcase', tone: 'success' },
  offer_declined: { icon: 'briefcase', tone: 'neutral' },
  offer_withdrawn: { icon: 'briefcase', tone: 'neutral' },
  verification_approved: { icon: 'shield', tone: 'success' },
  verification_rejected: { icon: 'shield', tone: 'error' },
  payout_paid: { icon: 'credit-card', tone: 'success' },
  payout_bounced: { icon: 'credit-card', tone: 'error' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const { type, title, body, createdAt, readAt } = notification;
  // A newer server can send a type that this version does not know.
  const category = CATEGORY_BY_TYPE[type] ?? 'account';
  return (
    <Card onPress={onPress} style={[styles.row, readAt === null && styles.unread]}>
      <IconTile {...(TYPE_ICONS[type] ?? CATEGORY_ICONS[category])} size={40} isRound />
      <Column fill gap="xs">
        <AppText variant="label" bold>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {body}
        </AppText>
        <Row justify="space-between">
          <AppText variant="small" color="hint">
            {getJapanTime(new Date(createdAt))}
          </AppText>
          {readAt === null && <StatusTag label={t('notifications.filters.unread')} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  unread: { borderColor: colors.brand },
});
