import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { ApplyFooter } from '@/components/postings/ApplyFooter';
import { PostingTags } from '@/components/postings/PostingTags';
import { TermsCard } from '@/components/postings/TermsCard';
import { ClinicOverview } from '@/components/profile/ClinicOverview';
import { QueryContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { usePosting } from '@/hooks/usePostings';
import { formatName } from '@/utils/format';

export function PostingDetailScreen({ route }: ScreenProps<'PostingDetail'>) {
  const { t } = useTranslation();
  const query = usePosting(route.params.postingId);
  return (
    <StackScreen
      title={t('postings.detailTitle')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={query.data && <ApplyFooter posting={query.data} />}
    >
      <QueryContent query={query}>
        {(posting) => (
          <>
            <TermsCard terms={posting}>
              <AppText bold>{formatName(posting.clinic.name)}</AppText>
              <PostingTags posting={posting} />
            </TermsCard>
            <ClinicOverview clinic={posting.clinic} distanceKm={posting.distanceKm} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
