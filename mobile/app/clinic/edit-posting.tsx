import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { EditPostingForm, type PostingTerms } from '@/components/postings/EditPostingForm';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useOwnPosting, useUpdatePosting } from '@/hooks/usePostings';

export function EditPostingScreen({ route }: ScreenProps<'EditPosting'>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const query = useOwnPosting(route.params.postingId);
  const updatePosting = useUpdatePosting(route.params.postingId);

  async function saveTerms(terms: PostingTerms) {
    await updatePosting.mutateAsync(terms);
    closeScreen(t('common.saved'));
  }

  return (
    <StackScreen title={t('postings.editPosting')}>
      {query.data ? (
        <EditPostingForm posting={query.data} onSubmit={saveTerms} />
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
