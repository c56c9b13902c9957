import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, typography, type ColorName, type TextVariant } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  align,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      {...props}
      style={[
        styles.base,
        typography[variant],
        bold && styles.bold,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of pushing its neighbours off the screen.
  base: { flexShrink: 1 },
  bold: { fontFamily: fonts.bold },
});
