import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { colors, sizes, spacing } from '@/constants/theme';

interface StackScreenProps {
  title: string;
  headerAction?: ReactNode;
  /** Stays at the bottom, for the main action of a screen without text inputs. */
  footer?: ReactNode;
  /** When the screen's data was fetched, for the offline banner. */
  dataUpdatedAt?: number;
}

/** The frame of every screen that is pushed over the tabs. */
export function StackScreen({
  title,
  headerAction,
  footer,
  dataUpdatedAt,
  children,
}: PropsWithChildren<StackScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.slot}>
          {navigation.canGoBack() && (
            <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
        </View>
        <AppText
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.slot}>{headerAction}</View>
      </View>
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      <View style={[styles.screen, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
