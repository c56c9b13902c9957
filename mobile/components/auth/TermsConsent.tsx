import { useTranslation } from 'react-i18next';
import { ServiceLinksFailureNotice } from '@/components/account/ServiceLinksFailureNotice';
import { AppText } from '@/components/AppText';
import { ServiceLink } from '@/components/auth/ServiceLink';
import { Column, Row } from '@/components/Layout';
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
      <Row wrap gap="lg" rowGap="none">
        <ServiceLink name="terms" />
        <ServiceLink name="privacy" />
      </Row>
    </Column>
  );
}
