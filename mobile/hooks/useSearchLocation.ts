import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationFailure, LocationPermission } from '@/device/location';
import { useCurrentLocation, useLocationPermission } from '@/hooks/useCurrentLocation';
import { useSaveArea, useWorkerProfile } from '@/hooks/useMe';
import { useIsOnline } from '@/store/connection';
import { showToast } from '@/store/toast';
import { showErrorToast } from '@/utils/errorToasts';

function getFallbackReason(
  permission: LocationPermission | undefined,
  failure: LocationFailure | null,
): LocationFailure | 'not_set' {
  if (permission === 'denied') return 'denied';
  const isGrantedSinceFailure = failure === 'denied' && permission === 'granted';
  return failure === null || isGrantedSinceFailure ? 'not_set' : failure;
}

/**
 * Shows the system's permission prompt when Search opens for a profile with no location, and saves
 * the position to the profile. Once the prompt has been answered, only `requestLocation` reads the
 * position, so a location that the worker removed stays removed.
 */
export function useSearchLocation() {
  const { t } = useTranslation();
  const { lat, radiusKm, selectedPrefecture } = useWorkerProfile();
  const isOnline = useIsOnline();
  const permission = useLocationPermission();
  const saveArea = useSaveArea();
  const { requestLocation, isLocating, failure } = useCurrentLocation((coordinates) =>
    saveArea.mutate(
      { ...coordinates, radiusKm, selectedPrefecture },
      {
        onSuccess: () => showToast({ message: t('calendar.area.locationSet') }),
        onError: showErrorToast,
      },
    ),
  );

  const [isNeededOnMount] = useState(lat === null && isOnline);
  useEffect(() => {
    if (isNeededOnMount && permission === 'undetermined') requestLocation();
  }, [isNeededOnMount, permission, requestLocation]);

  return {
    /** Why the home prefecture replaces the radius, or null when the profile has a location. */
    fallbackReason: lat === null ? getFallbackReason(permission, failure) : null,
    isLocating: isLocating || saveArea.isPending,
    requestLocation,
  };
}

export type SearchLocation = ReturnType<typeof useSearchLocation>;
