import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { spacing, tones } from '@/constants/theme';
import { useNow } from '@/store/clock';
import { useIsOnline } from '@/store/connection';
import { formatAge } from '@/utils/format';

function CopyAge({ dataUpdatedAt }: { dataUpdatedAt: number }) {
  const { t } = useTranslation();
  // Subscribes to the clock so that the age keeps counting.
  useNow();
  const age = formatAge(dataUpdatedAt);
  return (
    <AppText variant="caption" color="warning">
      {age === null ? t('common.offline.recentCopy') : t('common.offline.copyAge', { age })}
    </AppText>
  );
}

/** `dataUpdatedAt` is the value from the screen's main query. */
export function OfflineBanner({ dataUpdatedAt = 0 }: { dataUpdatedAt?: number }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row wrap justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={15} color="warning" />
      <AppText role="alert" variant="caption" bold color="warning">
        {t('common.offline.title')}
      </AppText>
      {dataUpdatedAt > 0 && <CopyAge dataUpdatedAt={dataUpdatedAt} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.fill,
  },
});
