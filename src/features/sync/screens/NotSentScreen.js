import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useOperations } from '@/api/offlineQueue/useOperations';
import { Button, EmptyState, ListScreen, NavBar } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';

import { RefusedOperationCard } from '../components/RefusedOperationCard';

export function NotSentScreen({ navigation }) {
  const { t } = useTranslation();
  const { refusedOperations } = useOperations();
  const now = useNow();

  return (
    <ListScreen
      navBar={<NavBar title={t('sync.notSent.title')} />}
      data={refusedOperations}
      keyExtractor={(operation) => operation.operationId}
      renderItem={({ item }) => <RefusedOperationCard operation={item} now={now} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="green"
          title={t('sync.notSent.emptyTitle')}
          message={t('sync.notSent.emptyMessage')}
        >
          <Button isCompact label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      }
    />
  );
}
