import type { ClinicSummary } from '@inlay/core/api/profiles';
import { getDistanceKm, toCoordinates } from '@inlay/core/rules/geo';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/IconText';
import { Rating } from '@/components/Rating';
import { useWorkerProfile } from '@/hooks/useMe';
import { formatDistance, formatPrefecture } from '@/utils/format';

/** A clinic's distance from the worker, or else its prefecture, and its rating. Place it in a `Row`. */
export function ClinicFacts({ clinic }: { clinic: ClinicSummary }) {
  useTranslation();
  const workerLocation = toCoordinates(useWorkerProfile());
  const clinicLocation = toCoordinates(clinic);
  const locationText =
    workerLocation && clinicLocation
      ? formatDistance(getDistanceKm(workerLocation, clinicLocation))
      : formatPrefecture(clinic.prefecture);

  return (
    <>
      <IconText icon="map-pin" text={locationText} />
      <Rating {...clinic} />
    </>
  );
}
