import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TAB_NAMES } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ThreadRow } from '@/components/messages/ThreadRow';
import { PagedList } from '@/components/PagedList';
import { TabScreen } from '@/components/TabScreen';
import { useMe } from '@/hooks/useMe';
import { useThreads } from '@/hooks/useThreads';

export function ThreadsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe().user;
  const query = useThreads();
  return (
    <TabScreen dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        emptyState={
          <EmptyState
            icon="message-circle"
            title={t('messages.noThreads')}
            hint={t(`messages.noThreadsHint.${role}`)}
          >
            <Button
              variant="secondary"
              label={t(`messages.noThreadsAction.${role}`)}
              onPress={() => navigation.navigate('Tabs', { screen: TAB_NAMES[role][0] })}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
