import Feather from '@expo/vector-icons/Feather';
import { colors, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'brand' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
