import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import type { ColorName } from '@/constants/theme';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconText({ icon, text, color = 'secondary' }: IconTextProps) {
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
