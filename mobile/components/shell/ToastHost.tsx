import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { dismissToast, useToastStore } from '@/store/toast';

const BRIEF_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.isError ? LONG_DURATION_MS : BRIEF_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function runAction() {
    dismissToast();
    action?.onPress();
  }

  return (
    <View
      role="status"
      style={[
        styles.toast,
        isError && styles.error,
        !action && styles.passive,
        { bottom: Math.max(insets.bottom, keyboardHeight) + sizes.bar + spacing.xl },
      ]}
    >
      <AppText variant="label" color="onBrand" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" bold color="money">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
