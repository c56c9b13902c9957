import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { Star } from '@/components/Rating';
import { colors, radii, spacing, typography } from '@/constants/theme';
import { formatYen } from '@/utils/format';

export const HERO_AVATAR_SIZE = 68;
/** A longer name is set in smaller type. */
const MAX_HEADING_LENGTH = 10;

interface RatingProps {
  ratingAvg: number;
  ratingCount: number;
}

function HeroFigure({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Column accessible gap="xs" style={styles.figure}>
      <AppText variant="caption" color="onBrandMuted">
        {label}
      </AppText>
      {children}
    </Column>
  );
}

function HeroRating({ ratingAvg, ratingCount }: RatingProps) {
  const { t } = useTranslation();
  return (
    <HeroFigure label={t('profile.rating')}>
      {ratingCount === 0 ? (
        <AppText variant="caption" color="onBrand" style={styles.noRating}>
          {t('common.noRatings')}
        </AppText>
      ) : (
        <Row gap="xs">
          <Star size={20} />
          <AppText variant="figure" color="onBrand">
            {ratingAvg.toFixed(1)}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            ({ratingCount})
          </AppText>
        </Row>
      )}
    </HeroFigure>
  );
}

interface ProfileHeroProps {
  name: string;
  /** Of size `HERO_AVATAR_SIZE`. */
  avatar: ReactNode;
  tags: ReactNode;
  rating: RatingProps;
  desiredWage?: number;
}

/** The navy card at the top of a profile. */
export function ProfileHero({ name, avatar, tags, rating, desiredWage }: ProfileHeroProps) {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={styles.hero}>
      <Row gap="lg">
        <Column style={styles.avatarRing}>{avatar}</Column>
        <Column fill>
          <AppText
            role="heading"
            bold
            variant={name.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}
            color="onBrand"
          >
            {name}
          </AppText>
          <Row wrap>{tags}</Row>
        </Column>
      </Row>
      <Row wrap align="flex-end" style={styles.figures}>
        {desiredWage !== undefined && (
          <HeroFigure label={t('profile.desiredWageShort')}>
            <AppText variant="figure" color="money">
              {formatYen(desiredWage)}
            </AppText>
          </HeroFigure>
        )}
        <HeroRating ratingAvg={rating.ratingAvg} ratingCount={rating.ratingCount} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.xxl, borderRadius: radii.card, backgroundColor: colors.brand },
  avatarRing: { borderWidth: 3, borderRadius: radii.pill, borderColor: colors.onBrand },
  figures: {
    paddingTop: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.brandMuted,
  },
  figure: { flexGrow: 1 },
  noRating: { lineHeight: typography.figure.lineHeight },
});
