import { Image, type ImageProps } from 'expo-image';
import { useImageSource } from '@/hooks/useImageSource';

export function ServerImage({
  imageId,
  ...props
}: Omit<ImageProps, 'source'> & { imageId: string }) {
  return (
    <Image
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory"
      {...props}
      source={useImageSource(imageId)}
    />
  );
}
