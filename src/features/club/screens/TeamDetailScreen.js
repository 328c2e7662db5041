import { memo, useEffect } from 'react';

import { useProfile } from '@/api/profile';
import { useDeleteTeam, useTeamQuery } from '@/api/teams';
import { SyncNotice } from '@/features/sync';
import {
  AppText,
  Avatar,
  Badge,
  ListGroupItem,
  ListRow,
  ListScreen,
  NavBar,
  QueryFallback,
  SkeletonRows,
  useToast,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { TeamActions } from '../components/TeamActions';
import { TeamSection } from '../components/TeamSection';
import { useTeamsRouteBelow } from '../hooks/useManagerNavigation';

function groupMembersByKind(members) {
  return ['coach', 'athlete'].map((kind) => ({
    key: kind,
    data: members.filter((member) => member.kind === kind),
  }));
}

const TeamMemberRow = memo(function TeamMemberRow({ name, isSelf, isFirst, isLast }) {
  const { t } = useTranslation();
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        trailing={isSelf && <Badge tone="accent" label={t('club.team.you')} />}
      />
    </ListGroupItem>
  );
});

export function TeamDetailScreen({ navigation, route }) {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const { id: ownUserId, teams: coachedTeams } = useProfile();
  const deleteTeam = useDeleteTeam(teamId);
  const query = useTeamQuery(teamId, { enabled: !deleteTeam.isPending && !deleteTeam.isSuccess });
  const team = query.data;
  const areRoutesCurrent = useTeamsRouteBelow();
  const isDeleted = deleteTeam.isSuccess && !coachedTeams.some(({ id }) => id === teamId);

  // Deleting the manager's last team changes the routes below, which must happen before going back.
  useEffect(() => {
    if (isDeleted && areRoutesCurrent) {
      navigation.goBack();
    }
  }, [isDeleted, areRoutesCurrent, navigation]);

  async function confirmDeletion() {
    await deleteTeam.mutateAsync();
    toast.showSuccess(t('club.team.deleted'));
  }

  return (
    <ListScreen
      navBar={
        <NavBar>
          <TeamActions teamId={teamId} teamName={team?.name} onDelete={confirmDeletion} />
        </NavBar>
      }
      onRefresh={query.refetch}
      header={
        <>
          {team && (
            <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2}>
              {team.name}
            </AppText>
          )}
          <SyncNotice query={query} />
        </>
      }
      isGrouped
      sections={team ? groupMembersByKind(team.members) : []}
      keyExtractor={(member) => member.userId}
      renderSectionHeader={({ section }) => (
        <TeamSection teamId={teamId} kind={section.key} memberCount={section.data.length} />
      )}
      renderItem={({ item: member, index, section }) => (
        <TeamMemberRow
          name={member.displayName}
          isSelf={member.userId === ownUserId}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      empty={<QueryFallback query={query} skeleton={<SkeletonRows count={5} />} />}
    />
  );
}
