import type { Coordinates } from '@inlay/core/rules/geo';
import { useTranslation } from 'react-i18next';
import { CurrentLocationButton } from '@/components/area/CurrentLocationButton';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Notice } from '@/components/Notice';
import { formatPrefecture } from '@/utils/format';

interface WorkerLocationFieldProps {
  hasLocation: boolean;
  homePrefecture: number | null;
  onChange(coordinates: Coordinates | null): void;
}

export function WorkerLocationField({
  hasLocation,
  homePrefecture,
  onChange,
}: WorkerLocationFieldProps) {
  const { t } = useTranslation();
  const prefecture =
    homePrefecture === null ? t('calendar.area.homePrefecture') : formatPrefecture(homePrefecture);
  return (
    <FieldFrame label={t('calendar.area.location')}>
      {hasLocation ? (
        <Notice
          tone="success"
          message={t('calendar.area.locationSet')}
          action={{ label: t('calendar.area.removeLocation'), onPress: () => onChange(null) }}
        />
      ) : (
        <Notice message={t('calendar.area.noLocation', { prefecture })} />
      )}
      <CurrentLocationButton onLocated={onChange} />
    </FieldFrame>
  );
}
