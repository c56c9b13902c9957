import { useTranslation } from 'react-i18next';
import { RetryNotice, type QueryStatus } from '@/components/QueryFallback';

export function ServiceLinksFailureNotice({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  if (!query.error || query.data !== undefined) return null;
  return <RetryNotice query={query} message={t('account.linksFailed')} />;
}
