import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { sizes, tones, type Tone } from '@/constants/theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = sizes.iconTile, isRound }: IconTileProps) {
  const { text, fill } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * (isRound ? 0.5 : 0.3),
          backgroundColor: fill,
        },
      ]}
    >
      <Icon name={icon} size={size * 0.45} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
