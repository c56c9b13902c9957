import type { Coordinates } from '@inlay/core/rules/geo';
import { useMutation } from '@tanstack/react-query';
import { requestCurrentLocation } from '@/device/location';

/** Reads the phone's position on request. `failure` says why the last request gave none. */
export function useCurrentLocation(onLocated: (coordinates: Coordinates) => void) {
  const mutation = useMutation({
    mutationFn: requestCurrentLocation,
    onSuccess: ({ coordinates }) => coordinates && onLocated(coordinates),
  });
  return {
    requestLocation: mutation.mutate,
    isLocating: mutation.isPending,
    failure: mutation.data?.failure ?? null,
  };
}
