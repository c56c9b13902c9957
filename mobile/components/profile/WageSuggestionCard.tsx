import type { WorkerProfile } from '@inlay/core/api/profiles';
import type { WageSuggestion } from '@inlay/core/api/workers';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Row } from '@/components/Layout';
import { QueryFallback } from '@/components/QueryFallback';
import { StatusTag } from '@/components/StatusTag';
import { useSaveDesiredWage, useWorkerProfile } from '@/hooks/useMe';
import { useWageSuggestion } from '@/hooks/useWorkers';
import { showToast } from '@/store/toast';
import { formatPrefecture, formatYen } from '@/utils/format';

/** A rating counts from three reviews, so it never applies without experience. */
function getExplanationKey({ experiencePercent, ratingPercent }: WageSuggestion) {
  if (experiencePercent > 0) return ratingPercent > 0 ? 'experienceAndRating' : 'experience';
  return 'medianOnly';
}

function explainSuggestion(t: TFunction, suggestion: WageSuggestion, profile: WorkerProfile) {
  return t(`profile.wage.explanations.${getExplanationKey(suggestion)}`, {
    area: t(`profile.wage.areas.${suggestion.area}`, {
      radiusKm: profile.radiusKm,
      prefecture: formatPrefecture(profile.homePrefecture),
    }),
    median: formatYen(suggestion.medianWage),
    shiftCount: suggestion.completedShiftCount,
    experiencePercent: suggestion.experiencePercent,
    rating: profile.ratingAvg.toFixed(1),
    ratingPercent: suggestion.ratingPercent,
  });
}

function SuggestedWage({ suggestion }: { suggestion: WageSuggestion }) {
  const { t } = useTranslation();
  const profile = useWorkerProfile();
  const saveDesiredWage = useSaveDesiredWage();
  const amount = formatYen(suggestion.wage);
  const increase = suggestion.wage - profile.desiredWage;

  function acceptSuggestion() {
    const action = {
      label: t('common.undo'),
      onPress: () => saveDesiredWage.mutate(profile.desiredWage),
    };
    saveDesiredWage.mutate(suggestion.wage, {
      onSuccess: () => showToast({ message: t('profile.wage.accepted', { amount }), action }),
    });
  }

  return (
    <>
      <Row wrap>
        <AppText variant="display" color="brand">
          {amount}
        </AppText>
        {increase > 0 && (
          <StatusTag tone="success" icon="trending-up" label={`+${formatYen(increase)}`} />
        )}
      </Row>
      <AppText variant="label" color="secondary">
        {explainSuggestion(t, suggestion, profile)}
      </AppText>
      {increase > 0 ? (
        <Button
          isCompact
          needsConnection
          label={t('profile.wage.accept', { amount })}
          isLoading={saveDesiredWage.isPending}
          onPress={acceptSuggestion}
        />
      ) : (
        <IconText icon="check" color="success" text={t('profile.wage.reached')} />
      )}
    </>
  );
}

export function WageSuggestionCard() {
  const { t } = useTranslation();
  const query = useWageSuggestion();
  const suggestion = query.data?.suggestion;
  return (
    <Card title={t('profile.wage.title')}>
      {suggestion === undefined && <QueryFallback query={query} />}
      {suggestion === null && (
        <AppText variant="label" color="secondary">
          {t('profile.wage.noSuggestion')}
        </AppText>
      )}
      {suggestion && <SuggestedWage suggestion={suggestion} />}
    </Card>
  );
}
