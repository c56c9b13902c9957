import { useTranslation } from 'react-i18next';
import Svg, { Polygon } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { colors } from '@/constants/theme';

const STAR_POINTS =
  '12,2.5 15,8.9 22,9.8 16.8,14.6 18.2,21.5 12,18.1 5.8,21.5 7.2,14.6 2,9.8 9,8.9';

export function Star({ size = 15, isFilled = true }: { size?: number; isFilled?: boolean }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? colors.money : colors.card}
        stroke={isFilled ? colors.warning : colors.inputBorder}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Rating({ ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number }) {
  const { t } = useTranslation();
  if (ratingCount === 0)
    return (
      <AppText variant="caption" color="secondary">
        {t('common.noRatings')}
      </AppText>
    );
  const average = ratingAvg.toFixed(1);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.rating', { average, count: ratingCount })}
      gap="xs"
    >
      <Star />
      <AppText variant="caption" bold>
        {average}
      </AppText>
      <AppText variant="caption" color="secondary">
        ({ratingCount})
      </AppText>
    </Row>
  );
}
