import { POSTING_PERIODS } from '@inlay/core/api/postings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { OwnPostingCard } from '@/components/postings/OwnPostingCard';
import { Segments } from '@/components/Segments';
import { TabScreen } from '@/components/TabScreen';
import { useMeQuery, useOwnClinic } from '@/hooks/useMe';
import { useOwnPostings } from '@/hooks/usePostings';
import { setPostingPeriod, usePostingPeriod } from '@/store/postingPeriod';

/** Leads to the past postings, each of which can be posted again. */
function CoverShortcut() {
  const { t } = useTranslation();
  const hasPastPostings = Boolean(useOwnPostings('past').data?.pages[0]?.items.length);
  if (!hasPastPostings) return null;
  return (
    <ListRow
      icon="zap"
      tone="warning"
      title={t('postings.cover.title')}
      subtitle={t('postings.cover.hint')}
      onPress={() => setPostingPeriod('past')}
    />
  );
}

export function PostingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meQuery = useMeQuery();
  const period = usePostingPeriod();
  const query = useOwnPostings(period);
  const { verified } = useOwnClinic();
  const disabledReasons = {
    approved: undefined,
    pending: t('postings.clinicPending'),
    rejected: t('postings.clinicRejected'),
  };

  return (
    <TabScreen dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        onRefresh={() => Promise.all([query.refetch(), meQuery.refetch()])}
        getKey={(posting) => posting.id}
        renderItem={(posting) => <OwnPostingCard posting={posting} isPast={period === 'past'} />}
        emptyState={
          <EmptyState
            icon="clipboard"
            title={t(`postings.empty.${period}.title`)}
            hint={t(`postings.empty.${period}.hint`)}
          />
        }
        header={
          <>
            <Button
              icon="plus"
              label={t('postings.newPosting')}
              disabledReason={disabledReasons[verified]}
              onPress={() => navigation.navigate('NewPosting')}
            />
            <Segments
              options={POSTING_PERIODS.map((value) => ({
                value,
                label: t(`postings.periods.${value}`),
              }))}
              value={period}
              onChange={setPostingPeriod}
            />
            {period === 'upcoming' && verified === 'approved' && <CoverShortcut />}
          </>
        }
      />
    </TabScreen>
  );
}
