import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '@/components/Card';
import { sizes, spacing } from '@/constants/theme';
import { DAYS_PER_WEEK } from '@/utils/calendarGrid';

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_COMMIT_DISTANCE = 60;
const MIN_WIDTH_WITH_MARGINS = DAYS_PER_WEEK * sizes.touchTarget + 2 * (spacing.lg + spacing.xs);

/** A card for seven columns of days. A horizontal swipe calls `onStep`. */
export function CalendarCard({
  onStep,
  children,
}: PropsWithChildren<{ onStep(step: -1 | 1): void }>) {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_MARGINS;
  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_COMMIT_DISTANCE) onStep(translationX < 0 ? 1 : -1);
    });

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  // Extends into the page margins so that each day stays 44 dp wide at 320 dp.
  narrowCard: { marginHorizontal: -spacing.md, paddingHorizontal: 2 },
});
