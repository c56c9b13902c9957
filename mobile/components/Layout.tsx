import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

const GAPS = { ...spacing, none: 0 };
type Gap = keyof typeof GAPS;

interface FlexProps extends ViewProps {
  gap?: Gap;
  /** The gap between the lines of a wrapping row, where it differs from `gap`. */
  rowGap?: Gap;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

function Flex({
  direction,
  gap = 'sm',
  rowGap = gap,
  align,
  justify,
  wrap,
  fill,
  style,
  ...props
}: FlexProps & { direction: 'row' | 'column' }) {
  const flexStyle: FlexStyle = {
    flexDirection: direction,
    columnGap: GAPS[gap],
    rowGap: GAPS[rowGap],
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
