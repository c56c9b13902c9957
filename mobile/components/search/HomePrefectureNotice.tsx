import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useWorkerProfile } from '@/hooks/useMe';
import type { SearchLocation } from '@/hooks/useSearchLocation';
import { formatPrefecture } from '@/utils/format';

/** Says why the search covers the home prefecture, and offers the way to search by distance. */
export function HomePrefectureNotice({ location }: { location: SearchLocation }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useDeviceServices();
  const { homePrefecture } = useWorkerProfile();
  const { fallbackReason, isLocating, requestLocation } = location;
  if (fallbackReason === null) return null;
  if (isLocating) return <Notice icon="crosshair" message={t('search.locating')} />;

  return (
    <Notice
      message={t(`search.fallback.${fallbackReason}`, {
        prefecture: formatPrefecture(homePrefecture),
      })}
      action={
        fallbackReason === 'denied'
          ? { label: t('common.openSystemSettings'), onPress: openSystemSettings }
          : { label: t('common.location.useCurrent'), onPress: requestLocation }
      }
    />
  );
}
