import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';

interface DetailRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function DetailRow({ label, value, isEmphasized }: DetailRowProps) {
  return (
    <Row accessible justify="space-between" gap="md">
      <AppText variant="label" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? 'title' : 'label'}
        bold
        color={isEmphasized ? 'brand' : 'text'}
        align="right"
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '62%' },
});
