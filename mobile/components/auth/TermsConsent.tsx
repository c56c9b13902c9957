import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServiceLinksFailureNotice } from '@/components/account/ServiceLinksFailureNotice';
import { AppText } from '@/components/AppText';
import { ServiceLink } from '@/components/auth/ServiceLink';
import { Column } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { useServiceLinks } from '@/hooks/useAccount';

export function TermsConsent() {
  const { t } = useTranslation();
  const linksQuery = useServiceLinks();
  if (!linksQuery.data?.terms && !linksQuery.data?.privacy)
    return <ServiceLinksFailureNotice query={linksQuery} />;
  return (
    <Column gap="none">
      <AppText variant="caption" color="secondary">
        {t('auth.consent')}
      </AppText>
      <View style={styles.links}>
        <ServiceLink name="terms" />
        <ServiceLink name="privacy" />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
