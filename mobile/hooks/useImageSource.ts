import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useSessionStore } from '@/store/session';
import { buildServerUrl } from '@/utils/apiClient';

export function useImageSource(imageId: string): ImageSource {
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(
    () => ({
      uri: buildServerUrl(`/images/${imageId}`),
      headers: { Authorization: `Bearer ${token}` },
    }),
    [imageId, token],
  );
}
