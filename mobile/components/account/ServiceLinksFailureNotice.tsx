import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { QueryStatus } from '@/components/QueryFallback';

export function ServiceLinksFailureNotice({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  if (!query.error || query.data !== undefined) return null;
  return (
    <Notice
      tone="warning"
      message={t('account.linksFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
