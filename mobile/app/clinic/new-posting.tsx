import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { PostingForm, type PostingTerms } from '@/components/postings/PostingForm';
import { StackScreen } from '@/components/StackScreen';
import { useCreatePostings } from '@/hooks/usePostings';
import { showToast } from '@/store/toast';

export function NewPostingScreen({ navigation }: ScreenProps<'NewPosting'>) {
  const { t } = useTranslation();
  const createPostings = useCreatePostings();
  // One id for the life of the form, so that a retry after a lost response creates nothing twice.
  const [requestId] = useState(randomUUID);

  async function submitPosting({ date, ...terms }: PostingTerms) {
    const { items } = await createPostings.mutateAsync({ ...terms, dates: [date], requestId });
    showToast({ message: t('postings.posted', { count: items.length }) });
    navigation.goBack();
  }

  return (
    <StackScreen title={t('postings.newPosting')}>
      <PostingForm submitLabel={t('postings.post')} onSubmit={submitPosting} />
    </StackScreen>
  );
}
