import { reviewContentSchema } from '@inlay/core/api/reviews';
import { MAX_REVIEW_LENGTH } from '@inlay/core/rules/reviews';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card, Divider } from '@/components/Card';
import { Column } from '@/components/Layout';
import { StarField } from '@/components/reviews/StarField';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMe } from '@/hooks/useMe';
import { useCreateReview } from '@/hooks/useReviews';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatName } from '@/utils/format';

export function WriteReviewScreen({ route }: ScreenProps<'WriteReview'>) {
  const { shiftId, targetName } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { role } = useMe().user;
  const createReview = useCreateReview();
  const form = useSchemaForm({
    defaultValues: { stars: null as number | null, text: '' },
    schema: reviewContentSchema,
    async onSubmit(content) {
      await createReview.mutateAsync({ ...content, shiftId });
      closeScreen(t('reviews.posted'));
    },
  });
  useFormDiscardGuard(form);

  return (
    <StackScreen title={t('reviews.write')}>
      <ScrollContent>
        <Card>
          <Column align="center" gap="md">
            <Avatar name={targetName} size={64} />
            <AppText role="heading" bold align="center">
              {t(`reviews.question.${role}`, { name: formatName(targetName) })}
            </AppText>
          </Column>
          <Divider />
          <form.AppField name="stars">
            {() => <StarField label={t('profile.rating')} />}
          </form.AppField>
        </Card>
        <form.AppField name="text">
          {(field) => (
            <field.Text
              multiline
              label={t('reviews.text')}
              placeholder={t(`reviews.placeholder.${role}`)}
              hint={t(`reviews.audience.${role}`)}
              characterLimit={MAX_REVIEW_LENGTH}
            />
          )}
        </form.AppField>
        <form.AppForm>
          <form.SubmitButton label={t('reviews.post')} />
        </form.AppForm>
      </ScrollContent>
    </StackScreen>
  );
}
