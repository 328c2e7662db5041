import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';

import { useCreateTeam, useTeamsQuery } from '@/api/teams';
import { Button, EmptyState, QueryFallback, SkeletonRows, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { ManagerListScreen } from '../components/ManagerListScreen';
import { TeamCard } from '../components/TeamCard';
import { TeamNameSheet } from '../components/TeamNameSheet';

export function TeamsScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useTeamsQuery();
  const createTeam = useCreateTeam();
  const [isCreating, setIsCreating] = useState(false);

  async function saveTeam(name) {
    const team = await createTeam.mutateAsync(name);
    toast.showSuccess(t('club.teams.created'));
    navigation.navigate('TeamDetail', { teamId: team.id });
  }

  return (
    <>
      <ManagerListScreen
        query={query}
        data={query.data?.items}
        renderItem={({ item }) => <TeamCard team={item} />}
        empty={
          query.data ? (
            <EmptyState
              icon={Shirt}
              title={t('club.teams.emptyTitle')}
              message={t('club.teams.emptyMessage')}
            />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonRows count={3} />} />
          )
        }
        footer={
          <Button icon={Plus} label={t('club.teams.new')} onPress={() => setIsCreating(true)} />
        }
      />
      {isCreating && (
        <TeamNameSheet
          title={t('club.teams.new')}
          confirmLabel={t('club.teams.create')}
          onSave={saveTeam}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
