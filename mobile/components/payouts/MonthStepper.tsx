import { addMonthsToMonth, getMonthOfDate } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { useToday } from '@/store/clock';
import { formatDate } from '@/utils/format';

interface MonthStepperProps {
  month: string;
  onChange(month: string): void;
}

/** Steps through the months up to the current one. */
export function MonthStepper({ month, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  const currentMonth = getMonthOfDate(useToday());
  return (
    <Row justify="space-between">
      <IconButton
        isFilled
        icon="chevron-left"
        label={t('calendar.previous.month')}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <AppText role="heading" aria-live="polite" variant="title" align="center">
        {formatDate(month, 'month')}
      </AppText>
      <IconButton
        isFilled={month < currentMonth}
        icon="chevron-right"
        label={t('calendar.next.month')}
        isDisabled={month >= currentMonth}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </Row>
  );
}
