import type { ClinicSummary } from '@inlay/core/api/profiles';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Rating } from '@/components/Rating';
import { formatDistance, formatName, formatPrefecture } from '@/utils/format';

/** A clinic as a worker sees it on a posting or a shift. */
export function ClinicOverview({
  clinic,
  distanceKm = null,
}: {
  clinic: ClinicSummary;
  distanceKm?: number | null;
}) {
  useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="title">
        {formatName(clinic.name)}
      </AppText>
      <Rating {...clinic} />
      <AppText selectable variant="label">
        {formatPrefecture(clinic.prefecture)} {clinic.addressText}
      </AppText>
      {distanceKm !== null && <IconText icon="map-pin" text={formatDistance(distanceKm)} />}
    </Card>
  );
}
