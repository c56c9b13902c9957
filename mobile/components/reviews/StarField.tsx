import { STAR_VALUES } from '@inlay/core/rules/reviews';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFieldBinding } from '@/components/form/formState';
import { Row } from '@/components/Layout';
import { Star } from '@/components/Rating';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';

/** Chooses 1 to 5 stars for the enclosing `form.AppField`. */
export function StarField({ label }: { label: string }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFieldBinding<(typeof STAR_VALUES)[number] | null>();
  const hint = value === null ? t('reviews.starsHint') : t(`reviews.starMeanings.stars${value}`);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row role="radiogroup" aria-label={label} gap="none" justify="space-between">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('reviews.stars', { count: stars })}
            aria-checked={stars === value}
            onPress={() => {
              void selectionAsync();
              onChange(stars);
            }}
            style={styles.star}
          >
            <Star size={40} isFilled={value !== null && stars <= value} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.xs },
});
