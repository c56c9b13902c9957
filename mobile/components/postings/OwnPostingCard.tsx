import type { OwnPosting } from '@inlay/core/api/postings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { OwnPostingTags } from '@/components/postings/OwnPostingTags';
import { PostAgainButton } from '@/components/postings/PostAgainButton';
import { ScheduleText } from '@/components/ScheduleText';
import { Touchable } from '@/components/Touchable';
import { formatWage } from '@/utils/format';

export function OwnPostingCard({ posting, isPast }: { posting: OwnPosting; isPast?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPosting = () => navigation.navigate('OwnPosting', { postingId: posting.id });
  const summary = (
    <Column gap="md">
      <Row>
        <Column fill gap="none">
          <ScheduleText schedule={posting} />
          <AppText variant="label" color="secondary">
            {t(`common.qualifications.${posting.role}`)} · {formatWage(posting.wage)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
      <OwnPostingTags posting={posting} />
    </Column>
  );
  if (!isPast) return <Card onPress={openPosting}>{summary}</Card>;
  return (
    <Card>
      <Touchable onPress={openPosting}>{summary}</Touchable>
      <PostAgainButton postingId={posting.id} />
    </Card>
  );
}
