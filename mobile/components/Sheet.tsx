import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';

export const InsideSheetContext = createContext(false);

// The library's own backdrop, background and handle announce themselves in English.

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

interface SheetProps {
  title: string;
  onClose(): void;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its content renders at the app's root,
 * outside any context that the screen provides.
 */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => modalRef.current?.present(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xxxl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
        >
          <Row justify="space-between">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.brandMuted,
  },
  content: { paddingHorizontal: spacing.xl },
});
