import type { DatedTimeRange } from '@inlay/core/rules/time';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { formatDate, formatTimeRange } from '@/utils/format';

type ScheduleTextProps = Pick<ComponentProps<typeof AppText>, 'variant' | 'color' | 'bold'> & {
  schedule: DatedTimeRange;
};

/** A date and a time range. On a narrow screen the line breaks between them, never inside either. */
export function ScheduleText({ schedule, ...textProps }: ScheduleTextProps) {
  useTranslation();
  return (
    <Row wrap rowGap="none" style={styles.row}>
      <AppText bold {...textProps}>
        {formatDate(schedule.date)}
      </AppText>
      <AppText bold {...textProps}>
        {formatTimeRange(schedule)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
