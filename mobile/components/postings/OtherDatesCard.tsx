import type { OtherDate } from '@inlay/core/api/postings';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { CheckboxRow } from '@/components/postings/CheckboxRow';
import { BookingStateTags } from '@/components/postings/PostingTags';
import { RetryNotice } from '@/components/QueryFallback';
import { ScheduleText } from '@/components/ScheduleText';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import { StatusTag } from '@/components/StatusTag';
import type { OtherDateSelection } from '@/hooks/useOtherDateSelection';
import { formatSchedule, formatWage } from '@/utils/format';

interface OtherDateRowProps {
  posting: OtherDate;
  isChecked: boolean;
  onToggle(): void;
}

function OtherDateRow({ posting, isChecked, onToggle }: OtherDateRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none">
      <Column fill>
        <CheckboxRow
          isChecked={isChecked}
          isDisabled={posting.applyBlock !== null}
          onPress={onToggle}
        >
          <Column fill gap="xs">
            <ScheduleText variant="label" schedule={posting} />
            <Row wrap gap="xs">
              <AppText variant="caption" color="secondary">
                {formatWage(posting.wage)}
              </AppText>
              <BookingStateTags posting={posting} />
              {posting.isOnMarkedDay && (
                <StatusTag icon="calendar" label={t('postings.otherDates.marked')} />
              )}
            </Row>
          </Column>
        </CheckboxRow>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('postings.otherDates.open', { schedule: formatSchedule(posting) })}
        onPress={() =>
          navigation.dispatch(StackActions.push('PostingDetail', { postingId: posting.id }))
        }
      />
    </Row>
  );
}

export function OtherDatesCard({ selection }: { selection: OtherDateSelection }) {
  const { t } = useTranslation();
  const { query, postings, selectablePostings, selectedPostings, togglePostings } = selection;
  if (query.isLoadingError) {
    return (
      <RetryNotice query={query} tone="neutral" message={t('postings.otherDates.loadFailed')} />
    );
  }
  if (postings.length === 0) return null;

  return (
    <Card title={t('postings.otherDates.title')}>
      {selectablePostings.length > 0 && (
        <AppText variant="caption" color="secondary">
          {t('postings.otherDates.hint')}
        </AppText>
      )}
      {selectablePostings.length > 1 && (
        <CheckboxRow
          isChecked={selectedPostings.length === selectablePostings.length}
          onPress={() => togglePostings(selectablePostings)}
        >
          <AppText bold color="brand">
            {t('postings.otherDates.selectAll', { count: selectablePostings.length })}
          </AppText>
        </CheckboxRow>
      )}
      {postings.map((posting) => (
        <Fragment key={posting.id}>
          <Divider />
          <OtherDateRow
            posting={posting}
            isChecked={selectedPostings.includes(posting)}
            onToggle={() => togglePostings([posting])}
          />
        </Fragment>
      ))}
      <ShowMoreButton query={query} />
    </Card>
  );
}
