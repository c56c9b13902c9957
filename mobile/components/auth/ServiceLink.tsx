import type { ServiceLinks } from '@inlay/core/api/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useServiceLinks } from '@/hooks/useAccount';
import { openLink } from '@/utils/openLink';

/** Opens one of the operator's pages. Renders nothing if the operator has not set it. */
export function ServiceLink({ name }: { name: keyof ServiceLinks }) {
  const { t } = useTranslation();
  const url = useServiceLinks().data?.[name];
  if (!url) return null;
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
      <AppText variant="label" color="brand" style={styles.label}>
        {t(`account.links.${name}`)}
      </AppText>
      <Icon name="external-link" size={14} color="brand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { textDecorationLine: 'underline' },
});
