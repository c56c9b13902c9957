import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useSetFavourite } from '@/hooks/useWorkers';

interface FavouriteButtonProps {
  workerId: string;
  isFavourite: boolean;
}

export function FavouriteButton({ workerId, isFavourite }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const setFavourite = useSetFavourite(workerId);
  return (
    <Button
      isCompact
      needsConnection
      variant={isFavourite ? 'text' : 'secondary'}
      icon={isFavourite ? undefined : 'heart'}
      label={t(isFavourite ? 'profile.favourites.remove' : 'profile.favourites.add')}
      isLoading={setFavourite.isPending}
      onPress={() => setFavourite.mutate(!isFavourite)}
    />
  );
}
