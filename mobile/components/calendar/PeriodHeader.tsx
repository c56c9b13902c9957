import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';

interface PeriodHeaderProps {
  unit: 'month' | 'week';
  title: string;
  /** Disables an arrow by returning false. */
  canStep?(step: -1 | 1): boolean;
  onStep(step: -1 | 1): void;
  /** Shows the Today button when given. */
  onPressToday?: () => void;
}

export function PeriodHeader({
  unit,
  title,
  canStep = () => true,
  onStep,
  onPressToday,
}: PeriodHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${unit}`)}
        isDisabled={!canStep(-1)}
        onPress={() => onStep(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="title"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {onPressToday && (
        <Button isCompact variant="secondary" label={t('common.today')} onPress={onPressToday} />
      )}
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${unit}`)}
        isDisabled={!canStep(1)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
