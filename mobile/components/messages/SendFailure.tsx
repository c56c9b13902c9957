import type { Message } from '@inlay/core/api/messages';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { useMessageSender } from '@/hooks/useMessages';
import { requestConfirmation } from '@/store/confirmation';
import { removeUnsentMessage } from '@/store/unsentMessages';
import { getErrorMessage } from '@/utils/requestError';

export function SendFailure({ message, error }: { message: Message; error: Error }) {
  const { t } = useTranslation();
  const { resendMessage } = useMessageSender(message.threadShiftId);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('messages.discardTitle'),
      message: t('messages.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeUnsentMessage(message.id);
  }

  return (
    <Column align="flex-end">
      <AppText role="alert" variant="caption" color="error" align="right">
        {getErrorMessage(error)}
      </AppText>
      <Row wrap align="flex-start" justify="flex-end">
        <Button isCompact variant="text" label={t('messages.delete')} onPress={confirmDiscard} />
        <Button
          isCompact
          needsConnection
          variant="secondary"
          icon="refresh-cw"
          label={t('messages.resend')}
          onPress={() => resendMessage(message)}
        />
      </Row>
    </Column>
  );
}
