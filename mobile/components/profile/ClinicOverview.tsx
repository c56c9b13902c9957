import type { ClinicSummary } from '@inlay/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ClinicLocationMap } from '@/components/map/ClinicLocationMap';
import { ClinicFacts } from '@/components/profile/ClinicFacts';
import { QueryFallback } from '@/components/QueryFallback';
import { RecentReviewsCard } from '@/components/reviews/RecentReviewsCard';
import { ServerImage } from '@/components/ServerImage';
import { colors, radii, spacing } from '@/constants/theme';
import { useClinicDetail } from '@/hooks/useClinicDetail';
import { formatAddress, formatName } from '@/utils/format';

const PHOTO_WIDTH = 228;

function PhotoCarousel({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  if (photoIds.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={PHOTO_WIDTH + spacing.sm}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      {photoIds.map((photoId, index) => (
        <ServerImage
          key={photoId}
          imageId={photoId}
          accessibilityLabel={t('profile.clinicPhotos.photo', { position: index + 1 })}
          style={styles.photo}
        />
      ))}
    </ScrollView>
  );
}

/** A clinic as a worker sees it on a posting or a shift. Only photos and reviews need a connection. */
export function ClinicOverview({ clinic }: { clinic: ClinicSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClinicDetail(clinic.id);
  const { photoIds = [], recentReviews = [] } = query.data ?? {};
  return (
    <>
      <Card>
        <PhotoCarousel photoIds={photoIds} />
        <AppText role="heading" variant="title">
          {formatName(clinic.name)}
        </AppText>
        <Row wrap gap="md">
          <ClinicFacts clinic={clinic} />
        </Row>
        <AppText selectable variant="label">
          {formatAddress(clinic)}
        </AppText>
        <ClinicLocationMap clinic={clinic} />
      </Card>
      {!query.data && clinic.ratingCount > 0 && (
        <Card title={t('reviews.recent')}>
          <QueryFallback query={query} />
        </Card>
      )}
      {recentReviews.length > 0 && (
        <RecentReviewsCard
          reviews={recentReviews}
          onShowAll={() => navigation.navigate('ClinicReviews', { clinicId: clinic.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.xl },
  carouselContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  photo: {
    width: PHOTO_WIDTH,
    aspectRatio: 3 / 2,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
});
