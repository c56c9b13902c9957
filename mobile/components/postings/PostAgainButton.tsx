import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useMe } from '@/hooks/useMe';

export function PostAgainButton({ postingId }: { postingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useMe().clinic?.verified !== 'approved') return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="repeat"
      label={t('postings.postAgain')}
      onPress={() => navigation.navigate('NewPosting', { templateId: postingId })}
    />
  );
}
