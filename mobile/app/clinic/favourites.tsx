import type { WorkerSummary } from '@inlay/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Rating } from '@/components/Rating';
import { StackScreen } from '@/components/StackScreen';
import { useFavourites } from '@/hooks/useWorkers';
import { formatName, formatWage } from '@/utils/format';

function FavouriteCard({ worker }: { worker: WorkerSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('WorkerProfile', { workerId: worker.userId })}>
      <Row gap="md">
        <Avatar name={worker.displayName} photoId={worker.photoId} size={48} />
        <Column fill gap="none">
          <AppText bold>{formatName(worker.displayName)}</AppText>
          <AppText variant="caption" color="secondary">
            {t(`common.qualifications.${worker.qualification}`)}
          </AppText>
          <Row wrap gap="none" justify="space-between">
            <Rating {...worker} />
            <AppText variant="caption" bold color="brand">
              {formatWage(worker.desiredWage)}
            </AppText>
          </Row>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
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
