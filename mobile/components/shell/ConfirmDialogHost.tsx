import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { answerConfirmation, useConfirmationStore } from '@/store/confirmation';

export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { icon, title, message, confirmLabel, isDestructive } = confirmation;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => answerConfirmation(false)}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.body} alwaysBounceVertical={false}>
            <IconTile icon={icon} tone={isDestructive ? 'error' : 'brand'} size={64} />
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText variant="label" color="secondary" align="center">
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.footer}>
            <Touchable onPress={() => answerConfirmation(false)} style={styles.button}>
              <AppText color="brand" align="center">
                {t('common.goBack')}
              </AppText>
            </Touchable>
            <Touchable
              onPress={() => answerConfirmation(true)}
              style={[
                styles.button,
                { backgroundColor: isDestructive ? colors.danger : colors.brand },
              ]}
            >
              <AppText bold color="onBrand" align="center">
                {confirmLabel}
              </AppText>
            </Touchable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  body: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl },
  footer: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  button: { flex: 1, minHeight: sizes.input, justifyContent: 'center', padding: spacing.sm },
});
