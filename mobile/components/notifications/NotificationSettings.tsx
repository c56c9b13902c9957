import { OPTIONAL_CATEGORIES, type OptionalCategory } from '@inlay/core/rules/notification-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { CATEGORY_ICONS } from '@/components/notifications/categoryIcons';
import { QueryFallback } from '@/components/QueryFallback';
import { colors, sizes, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useMe } from '@/hooks/useMe';
import { useNotificationSettings, useSaveNotificationSettings } from '@/hooks/useNotifications';
import { usePushToken } from '@/hooks/usePushRegistration';
import { useIsOnline } from '@/store/connection';

interface CategorySwitchProps {
  category: OptionalCategory;
  isEnabled: boolean;
}

function CategorySwitch({ category, isEnabled }: CategorySwitchProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const save = useSaveNotificationSettings();
  const label = t(`notifications.categories.${category}`);
  return (
    <Row gap="md" style={styles.row}>
      <IconTile {...CATEGORY_ICONS[category]} size={36} />
      <Column fill>
        <AppText variant="label" bold>
          {label}
        </AppText>
      </Column>
      <Switch
        aria-label={label}
        value={save.isPending ? save.variables[category] : isEnabled}
        onValueChange={(value) => save.mutate({ [category]: value })}
        disabled={!isOnline}
        hitSlop={spacing.md}
        trackColor={{ false: colors.brandMuted, true: colors.success }}
        thumbColor={colors.card}
        ios_backgroundColor={colors.brandMuted}
      />
    </Row>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const { openSystemSettings } = useDeviceServices();
  const isOnline = useIsOnline();
  const isWorker = useMe().user.role === 'worker';
  const isPermissionDenied = usePushToken() === null;
  const query = useNotificationSettings();
  const settings = query.data;
  const categories = OPTIONAL_CATEGORIES.filter(
    (category) => isWorker || category !== 'newPostings',
  );

  return (
    <Card title={t('notifications.settings.title')}>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          icon="bell-off"
          message={t('notifications.settings.permissionDenied')}
          action={{
            label: t('common.openSystemSettings'),
            onPress: () => void openSystemSettings(),
          }}
        />
      )}
      {settings ? (
        categories.map((category) => (
          <CategorySwitch key={category} category={category} isEnabled={settings[category]} />
        ))
      ) : (
        <QueryFallback query={query} />
      )}
      {settings && !isOnline && (
        <Notice tone="neutral" icon="wifi-off" message={t('common.offline.actionDisabled')} />
      )}
      <Divider />
      {isWorker && (
        <AppText variant="caption" color="secondary">
          {t('notifications.settings.newPostingsHint')}
        </AppText>
      )}
      <AppText variant="caption" color="secondary">
        {t('notifications.settings.accountHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
