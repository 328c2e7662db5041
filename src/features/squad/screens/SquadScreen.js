import Plus from 'lucide-react-native/icons/plus';

import { useSquadQuery } from '@/api/squad';
import { useClubDate } from '@/api/useClubDate';
import { useSelectedTeam } from '@/features/teamSelection';
import { Button, ListScreen, QueryFallback, SkeletonCard, SkeletonRows } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { EmptySquad } from '../components/EmptySquad';
import { SquadHeader } from '../components/SquadHeader';
import { SquadRow } from '../components/SquadRow';

function SquadSkeleton() {
  return (
    <>
      <SkeletonCard height={102} />
      <SkeletonRows count={6} />
    </>
  );
}

export function SquadScreen({ navigation }) {
  const { t } = useTranslation();
  const { team } = useSelectedTeam();
  const query = useSquadQuery(team.id);
  const { clubDate, isOutdated } = useClubDate(query);
  const entries = query.data?.items;
  const isTeamEmpty = entries?.length === 0;

  return (
    <ListScreen
      header={<SquadHeader query={query} clubDate={clubDate} isOutdated={isOutdated} />}
      onRefresh={query.refetch}
      data={entries}
      keyExtractor={({ athleteId }) => athleteId}
      renderItem={({ item }) => <SquadRow entry={item} clubDate={clubDate} />}
      empty={
        isTeamEmpty ? (
          <EmptySquad teamId={team.id} />
        ) : (
          <QueryFallback query={query} skeleton={<SquadSkeleton />} />
        )
      }
      footer={
        !isTeamEmpty && (
          <Button
            icon={Plus}
            label={t('squad.assignTask')}
            onPress={() => navigation.navigate('AssignTask', { teamId: team.id })}
          />
        )
      }
    />
  );
}
