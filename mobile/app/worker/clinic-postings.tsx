import type { PostingFilters } from '@inlay/core/api/search';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconText } from '@/components/IconText';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { PostingCard } from '@/components/postings/PostingCard';
import { Rating } from '@/components/Rating';
import { StackScreen } from '@/components/StackScreen';
import { StatusTag } from '@/components/StatusTag';
import { useClinicSearchResults } from '@/hooks/useSearch';
import { formatDate, formatName, formatNumber, formatWage } from '@/utils/format';

function ResultsHeading({ total, filters }: { total: number; filters: PostingFilters }) {
  const { t } = useTranslation();
  const { role, date, minWage } = filters;
  return (
    <Row wrap>
      <AppText role="heading" bold>
        {t('search.shiftCount', { count: total, total: formatNumber(total) })}
      </AppText>
      {role !== undefined && <StatusTag tone="brand" label={t(`common.qualifications.${role}`)} />}
      {date !== undefined && <StatusTag tone="brand" label={formatDate(date)} />}
      {minWage !== undefined && (
        <StatusTag tone="brand" label={t('search.minWage.tag', { wage: formatWage(minWage) })} />
      )}
    </Row>
  );
}

/** The postings behind one map pin. */
export function ClinicPostingsScreen({ route, navigation }: ScreenProps<'ClinicPostings'>) {
  const { t } = useTranslation();
  const { clinicId, filters } = route.params;
  const query = useClinicSearchResults(clinicId, filters);
  const firstPage = query.data?.pages[0];
  const clinic = firstPage?.items[0]?.clinic;

  return (
    <StackScreen title={t('search.clinic.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        getKey={(posting) => posting.id}
        renderItem={(posting) => <PostingCard showsDate posting={posting} />}
        header={
          clinic && (
            <>
              <Card title={formatName(clinic.name)}>
                <Rating {...clinic} />
                {clinic.addressText !== null && (
                  <IconText icon="map-pin" text={clinic.addressText} />
                )}
              </Card>
              <ResultsHeading total={firstPage.total} filters={filters} />
            </>
          )
        }
        emptyState={
          <EmptyState icon="search" title={t('search.clinic.empty')}>
            <Button
              variant="secondary"
              icon="map"
              label={t('search.clinic.backToMap')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
