import type { StatementLine } from '@inlay/core/api/earnings';
import type { UserRole } from '@inlay/core/rules/enums';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { PayoutTag } from '@/components/payouts/PayoutTag';
import { StatusTag } from '@/components/StatusTag';
import { radii, spacing } from '@/constants/theme';
import { formatDate, formatDuration, formatName, formatWage, formatYen } from '@/utils/format';

export function StatementRow({ line, viewerRole }: { line: StatementLine; viewerRole: UserRole }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: line.id })}
    >
      <Row justify="space-between">
        <AppText variant="label" color="secondary">
          {formatDate(line.date)}
        </AppText>
        {viewerRole === 'worker' ? (
          <PayoutTag payoutStatus={line.payoutStatus} />
        ) : (
          <StatusTag label={t(`common.qualifications.${line.role}`)} />
        )}
      </Row>
      <Column gap="xs">
        <AppText bold numberOfLines={2}>
          {formatName(viewerRole === 'worker' ? line.clinicName : line.workerName)}
        </AppText>
        <Row wrap gap="xs">
          <AppText variant="caption" color="secondary">
            {formatWage(line.wage)} × {formatDuration(line.workedMinutes)}
          </AppText>
          <AppText variant="title" color="brand" style={styles.amount}>
            {formatYen(line.amount)}
          </AppText>
        </Row>
      </Column>
      {line.amount > (line.pay ?? 0) && (
        <AppText variant="caption" color="secondary">
          {t('payouts.earnings.keptAfterChange')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.control },
  amount: { marginLeft: 'auto' },
});
