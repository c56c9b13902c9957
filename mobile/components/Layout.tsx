import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

function Flex({
  direction,
  gap = 'sm',
  align,
  justify,
  wrap,
  fill,
  style,
  ...props
}: FlexProps & { direction: 'row' | 'column' }) {
  const flexStyle: FlexStyle = {
    flexDirection: direction,
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[flexStyle, style]} />;
}

export function Row(props: FlexProps) {
  return <Flex direction="row" align="center" {...props} />;
}

export function Column(props: FlexProps) {
  return <Flex direction="column" {...props} />;
}
