import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { PostingForm, type PostingTerms } from '@/components/postings/PostingForm';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import { useOwnPosting, useUpdatePosting } from '@/hooks/usePostings';
import { showToast } from '@/store/toast';

export function EditPostingScreen({ navigation, route }: ScreenProps<'EditPosting'>) {
  const { t } = useTranslation();
  const query = useOwnPosting(route.params.postingId);
  const updatePosting = useUpdatePosting(route.params.postingId);

  async function saveTerms(terms: PostingTerms) {
    await updatePosting.mutateAsync(terms);
    showToast({ message: t('common.saved') });
    navigation.goBack();
  }

  return (
    <StackScreen title={t('postings.editPosting')}>
      {query.data ? (
        <PostingForm posting={query.data} submitLabel={t('common.save')} onSubmit={saveTerms} />
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
