import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';

interface StepCardProps {
  icon: IconName;
  /** Left out for a change that has a single step. */
  stepNumber?: 1 | 2;
  title: string;
  intro: string;
}

/** The frame of one step of a protected change. */
export function StepCard({
  icon,
  stepNumber,
  title,
  intro,
  children,
}: PropsWithChildren<StepCardProps>) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} />
          <Column fill gap="none">
            {stepNumber !== undefined && (
              <AppText variant="caption" color="secondary">
                {t('account.step', { stepNumber })}
              </AppText>
            )}
            <AppText role="heading" bold>
              {title}
            </AppText>
          </Column>
        </Row>
        <AppText variant="label" color="secondary">
          {intro}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
});
