import { offerContentSchema } from '@inlay/core/api/offers';
import { OFFER_TYPES, type OfferType } from '@inlay/core/rules/enums';
import { MAX_OFFER_NOTE_LENGTH } from '@inlay/core/rules/offers';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSendOffer } from '@/hooks/useOffers';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatName } from '@/utils/format';

export function SendOfferScreen({ route }: ScreenProps<'SendOffer'>) {
  const { workerId, workerName } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const sendOffer = useSendOffer();
  const form = useSchemaForm({
    defaultValues: { type: null as OfferType | null, note: '' },
    schema: offerContentSchema,
    async onSubmit(content) {
      await sendOffer.mutateAsync({ ...content, workerId });
      closeScreen(t('offers.sent'));
    },
  });
  useFormDiscardGuard(form);

  return (
    <StackScreen title={t('offers.offer')}>
      <ScrollContent>
        <Notice icon="briefcase" message={t('offers.intro', { name: formatName(workerName) })} />
        <form.AppField name="type">
          {(field) => (
            <field.Choice
              label={t('offers.type')}
              options={OFFER_TYPES.map((value) => ({ value, label: t(`offers.types.${value}`) }))}
            />
          )}
        </form.AppField>
        <form.AppField name="note">
          {(field) => (
            <field.Text
              multiline
              label={t('offers.note')}
              hint={t('offers.noteHint')}
              characterLimit={MAX_OFFER_NOTE_LENGTH}
            />
          )}
        </form.AppField>
        <form.AppForm>
          <form.SubmitButton label={t('offers.send')} />
        </form.AppForm>
      </ScrollContent>
    </StackScreen>
  );
}
