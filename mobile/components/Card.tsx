import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { cardShadow, colors, radii, spacing } from '@/constants/theme';

interface CardProps {
  title?: string;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, onPress, style, children }: PropsWithChildren<CardProps>) {
  const content = (
    <>
      {title !== undefined && (
        <AppText bold role="heading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  divider: { height: 1, backgroundColor: colors.line },
});
