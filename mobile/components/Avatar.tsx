import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ServerImage } from '@/components/ServerImage';
import { colors, radii } from '@/constants/theme';

interface AvatarProps {
  name: string | null;
  photoId?: string | null;
  size?: number;
}

/** Shows the photo, or the name's first character until the photo loads. */
export function Avatar({ name, photoId, size = 42 }: AvatarProps) {
  const [initial] = Array.from(name ?? '');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initial === undefined ? (
        <Icon name="user" size={size * 0.45} />
      ) : (
        <AppText
          bold
          color="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </AppText>
      )}
      {photoId ? <ServerImage imageId={photoId} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandMuted,
  },
});
