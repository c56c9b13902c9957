import type { WorkerSummary } from '@inlay/core/api/profiles';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { WorkerLink } from '@/components/profile/WorkerLink';
import { StackScreen } from '@/components/StackScreen';
import { useFavourites } from '@/hooks/useWorkers';
import { formatWage } from '@/utils/format';

function FavouriteCard({ worker }: { worker: WorkerSummary }) {
  const { t } = useTranslation();
  const qualification = t(`common.qualifications.${worker.qualification}`);
  return (
    <Card>
      <WorkerLink
        worker={worker}
        caption={`${qualification} · ${formatWage(worker.desiredWage)}`}
      />
    </Card>
  );
}

export function FavouritesScreen() {
  const { t } = useTranslation();
  const query = useFavourites();
  return (
    <StackScreen title={t('profile.favourites.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        getKey={(worker) => worker.userId}
        renderItem={(worker) => <FavouriteCard worker={worker} />}
        emptyState={
          <EmptyState
            icon="heart"
            title={t('profile.favourites.empty')}
            hint={t('profile.favourites.emptyHint')}
          />
        }
      />
    </StackScreen>
  );
}
