import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { registerOpenSheet } from '@/store/sheets';

export const InsideSheetContext = createContext(false);

// The library's own backdrop, background and handle announce themselves in English.

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint=""
    />
  );
}

function InertBackdrop({ style }: BottomSheetBackdropProps) {
  return <View style={[StyleSheet.absoluteFill, style, styles.backdrop]} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

interface SheetProps {
  title: string;
  /** Makes the sheet ask before it closes, and ignore swipes and backdrop taps. */
  hasUnsavedInput?: boolean;
  onClose(): void;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its content renders at the app's root,
 * outside any context that the screen provides.
 */
export function Sheet({
  title,
  hasUnsavedInput = false,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Undefined for a sheet that is opened from another sheet.
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);

  async function requestClose() {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }
  const handleBackPress = useEffectEvent(requestClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);
  // A screen opened from a notification would otherwise appear under the sheet.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  // Subscribed once: Android calls the latest listener first, which must be the top sheet's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void handleBackPress();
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
      enablePanDownToClose={!hasUnsavedInput}
      backdropComponent={hasUnsavedInput ? InertBackdrop : SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The library also reports the dismissal that follows an unmount, when the ref is null.
      onDismiss={() => modalRef.current && onClose()}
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
            <IconButton icon="x" label={t('common.close')} onPress={requestClose} />
          </Row>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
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
