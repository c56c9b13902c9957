import type { ClinicPins } from '@inlay/core/api/search';
import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RetryNotice } from '@/components/QueryFallback';
import { cardShadow, colors, radii, sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/store/connection';
import { formatNumber } from '@/utils/format';

function describePins({ pins, clinicCount, postingCount }: ClinicPins): string {
  if (clinicCount === 0) return t('search.map.emptyRegion');
  if (pins.length < clinicCount) {
    return t('search.map.partial', { pinCount: pins.length, total: formatNumber(clinicCount) });
  }
  const shifts = t('search.shiftCount', { count: postingCount, total: formatNumber(postingCount) });
  return t('search.map.summary', { count: clinicCount, shifts });
}

/** Says what the visible part of the map holds, or why it could not be loaded. */
export function MapStatus({ query }: { query: UseQueryResult<ClinicPins> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && query.isError && !query.isFetching) {
    return (
      <Column fill>
        <RetryNotice
          query={query}
          message={t(query.data ? 'common.refreshFailed' : 'common.loadFailed')}
        />
      </Column>
    );
  }

  const pendingText = t(isOnline ? 'common.loading' : 'common.offline.noCopy');
  return (
    <Row style={styles.status}>
      <AppText aria-live="polite" variant="caption" bold maxFontSizeMultiplier={1.4}>
        {query.data ? describePins(query.data) : pendingText}
      </AppText>
      {query.isFetching && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
});
