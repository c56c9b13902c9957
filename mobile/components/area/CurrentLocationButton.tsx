import type { Coordinates } from '@inlay/core/rules/geo';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';

export function CurrentLocationButton({
  onLocated,
}: {
  onLocated(coordinates: Coordinates): void;
}) {
  const { t } = useTranslation();
  const { requestLocation, isLocating, failure } = useCurrentLocation(onLocated);
  return (
    <>
      <Button
        variant="secondary"
        icon="crosshair"
        label={t('common.location.useCurrent')}
        isLoading={isLocating}
        onPress={requestLocation}
      />
      {failure && <Notice tone="warning" message={t(`common.location.${failure}`)} />}
    </>
  );
}
