import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { NewPostingForm } from '@/components/postings/NewPostingForm';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import type { PostingDraft } from '@/hooks/usePostingForm';
import { useCreatePostings, useOwnPosting } from '@/hooks/usePostings';
import { setPostingPeriod } from '@/store/postingPeriod';
import { showToast } from '@/store/toast';

interface RepostFormProps {
  templateId: string;
  onSubmit(draft: PostingDraft): Promise<void>;
}

function RepostForm({ templateId, onSubmit }: RepostFormProps) {
  const query = useOwnPosting(templateId);
  if (!query.data) return <QueryFallback query={query} />;
  return <NewPostingForm template={query.data} onSubmit={onSubmit} />;
}

export function NewPostingScreen({ navigation, route }: ScreenProps<'NewPosting'>) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const createPostings = useCreatePostings();
  // One id for the life of the form, so that a retry after a lost response creates nothing twice.
  const [requestId] = useState(randomUUID);

  async function submitDraft(draft: PostingDraft) {
    const { items } = await createPostings.mutateAsync({ ...draft, requestId });
    const key = draft.inviteeIds?.length ? 'postings.postedAndInvited' : 'postings.posted';
    showToast({ message: t(key, { count: items.length }) });
    setPostingPeriod('upcoming');
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Postings' });
  }

  return (
    <StackScreen title={t(templateId ? 'postings.postAgain' : 'postings.newPosting')}>
      {templateId ? (
        <RepostForm templateId={templateId} onSubmit={submitDraft} />
      ) : (
        <NewPostingForm onSubmit={submitDraft} />
      )}
    </StackScreen>
  );
}
