import { Image } from 'expo-image';
import appIcon from '@/assets/icon.png';

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      accessibilityLabel=""
      source={appIcon}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
