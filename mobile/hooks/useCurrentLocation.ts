import type { Coordinates } from '@inlay/core/rules/geo';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getLocationPermission, requestCurrentLocation } from '@/device/location';

const PERMISSION_QUERY_KEY = ['locationPermission'];

/** Read again when the app returns to the foreground, because system settings can change it. */
export function useLocationPermission() {
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: getLocationPermission,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** Reads the phone's position on request. `failure` says why the last request gave none. */
export function useCurrentLocation(onLocated: (coordinates: Coordinates) => void) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: requestCurrentLocation,
    onSuccess: ({ coordinates }) => coordinates && onLocated(coordinates),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
  return {
    requestLocation: mutation.mutate,
    isLocating: mutation.isPending,
    failure: mutation.data?.failure ?? null,
  };
}
