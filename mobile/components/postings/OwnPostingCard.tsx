import type { OwnPosting } from '@inlay/core/api/postings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { OwnPostingTags } from '@/components/postings/OwnPostingTags';
import { formatSchedule, formatWage } from '@/utils/format';

export function OwnPostingCard({ posting }: { posting: OwnPosting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('OwnPosting', { postingId: posting.id })}>
      <Row>
        <Column fill gap="none">
          <AppText bold>{formatSchedule(posting)}</AppText>
          <AppText variant="label" color="secondary">
            {t(`common.qualifications.${posting.role}`)} · {formatWage(posting.wage)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
      <OwnPostingTags posting={posting} />
    </Card>
  );
}
