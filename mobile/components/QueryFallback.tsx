import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { colors, spacing, type Tone } from '@/constants/theme';
import { useIsOnline } from '@/store/connection';
import { getErrorMessage } from '@/utils/requestError';

export interface QueryStatus extends Pick<UseQueryResult, 'data' | 'error' | 'isFetching'> {
  refetch(): Promise<unknown>;
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.brand}
      style={styles.spinner}
    />
  );
}

/** What to show while a query has no data: offline, an error with a retry, or a spinner. */
export function QueryFallback({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <EmptyState icon="wifi-off" title={t('common.offline.noCopy')} />;
  if (!query.error || query.isFetching) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t('common.loadFailed')}
      hint={getErrorMessage(query.error)}
    >
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={t('common.retry')}
        onPress={() => void query.refetch()}
      />
    </EmptyState>
  );
}

interface RetryNoticeProps {
  query: QueryStatus;
  message: string;
  tone?: Tone;
}

export function RetryNotice({ query, message, tone = 'warning' }: RetryNoticeProps) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <Notice tone={tone} message={message} action={action} />;
}

/** Says that the data on screen is from before a refresh that failed. */
export function RefreshFailureNotice({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || query.isFetching || query.data === undefined) return null;
  return <RetryNotice query={query} message={t('common.refreshFailed')} />;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxxl },
});
