import { MAX_MESSAGE_LENGTH, messageBodyField } from '@inlay/core/api/messages';
import { toFieldErrors, validateInput } from '@inlay/core/errors/field-errors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '@/components/AppText';
import { CharacterCounter } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';
import { useMessageSender } from '@/hooks/useMessages';
import { useIsOnline } from '@/store/connection';
import { setDraft, useUnsentStore } from '@/store/unsentMessages';
import { getFieldErrorMessage } from '@/utils/requestError';

const MAX_INPUT_HEIGHT = 132;

/** Only the button sends. Enter confirms a Japanese conversion or starts a new line. */
export function MessageComposer({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const draft = useUnsentStore((state) => state.draftsByShiftId[shiftId] ?? '');
  const { sendText } = useMessageSender(shiftId);
  const result = validateInput(messageBodyField, draft);
  const fieldError = result.error && toFieldErrors(result.error).body;
  const errorMessage =
    fieldError && fieldError.code !== 'required' ? getFieldErrorMessage(fieldError) : null;
  const canSend = isOnline && result.success;

  function sendDraft() {
    if (!result.success) return;
    setDraft(shiftId, '');
    sendText(result.data);
  }

  return (
    <Column gap="xs" style={styles.composer}>
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('messages.inputLabel')}
          placeholder={t('messages.placeholder')}
          placeholderTextColor={colors.hint}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={(text) => setDraft(shiftId, text)}
          style={[styles.input, errorMessage !== null && styles.invalidInput]}
        />
        <Touchable
          aria-label={t('messages.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.sendButton, !canSend && styles.disabledSendButton]}
        >
          <Icon name="send" color={canSend ? 'onBrand' : 'secondary'} />
        </Touchable>
      </Row>
      <Row align="flex-start">
        <Column fill gap="none">
          {errorMessage !== null && (
            <AppText role="alert" variant="small" color="error">
              {errorMessage}
            </AppText>
          )}
          {!isOnline && (
            <AppText variant="small" color="secondary">
              {t('messages.offlineHint')}
            </AppText>
          )}
        </Column>
        <CharacterCounter text={draft.trim()} limit={MAX_MESSAGE_LENGTH} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
    fontFamily: typography.body.fontFamily,
  },
  invalidInput: { borderColor: colors.danger },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  disabledSendButton: { backgroundColor: colors.line },
});
