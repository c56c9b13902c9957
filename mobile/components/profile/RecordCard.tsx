import type { WorkerRecord } from '@inlay/core/api/workers';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';

export function RecordCard({ record }: { record: WorkerRecord }) {
  const { t } = useTranslation();
  const formatCount = (count: number) => t('profile.record.times', { count });
  return (
    <Card title={t('profile.record.title')}>
      <DetailRow
        isEmphasized
        label={t('profile.record.completed')}
        value={formatCount(record.completedCount)}
      />
      <DetailRow
        label={t('profile.record.lateCancellations')}
        value={formatCount(record.lateCancellationCount)}
      />
      <DetailRow label={t('profile.record.noShows')} value={formatCount(record.noShowCount)} />
      <AppText variant="caption" color="secondary">
        {t('profile.record.hint')}
      </AppText>
    </Card>
  );
}
