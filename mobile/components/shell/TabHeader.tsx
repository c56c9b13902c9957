import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { colors, sizes, spacing } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useUnreadNotificationCount } from '@/hooks/useNotifications';
import { formatPrefecture } from '@/utils/format';

export const TabHeader = memo(function TabHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { profile, clinic } = useMe();
  const unreadCount = useUnreadNotificationCount();
  const name = profile?.displayName ?? clinic?.name ?? null;

  return (
    <Row style={[styles.header, { paddingTop: insets.top, minHeight: sizes.bar + insets.top }]}>
      <Avatar name={name} photoId={profile?.photoId} />
      <Column fill gap="none">
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {profile && t(`common.qualifications.${profile.qualification}`)}
          {clinic && formatPrefecture(clinic.prefecture)}
        </AppText>
      </Column>
      <IconButton
        isFilled
        icon="bell"
        hasDot={unreadCount > 0}
        label={
          unreadCount > 0
            ? t('notifications.titleWithUnread', { count: unreadCount })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        isFilled
        icon="settings"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.header,
  },
});
