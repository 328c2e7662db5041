import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { View } from 'react-native';

import { useCreateTeam, useTeamsQuery } from '@/api/teams';
import {
  AppText,
  Button,
  ChoiceRow,
  ErrorNotice,
  Notice,
  QueryFallback,
  Sheet,
  SkeletonRows,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { toggleId } from '../utils/selection';
import { TeamNameSheet } from './TeamNameSheet';

/** Lets a new club create its first team without leaving the activation. */
function FirstTeamOffer({ onCreated }) {
  const { t } = useTranslation();
  const createTeam = useCreateTeam();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Notice
        icon={Shirt}
        title={t('club.teams.emptyTitle')}
        message={t('club.teamChoice.noTeams')}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('club.teams.new')}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <TeamNameSheet
          title={t('club.teams.new')}
          confirmLabel={t('club.teams.create')}
          onSave={async (name) => onCreated(await createTeam.mutateAsync(name))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

function TeamChoices({ teams, teamIds, onChange }) {
  const { t } = useTranslation();
  if (teams.length === 0) {
    return <FirstTeamOffer onCreated={(team) => onChange([team.id])} />;
  }
  return (
    <>
      <AppText color={colors.foregroundSecondary}>{t('club.teamChoice.message')}</AppText>
      <View>
        {teams.map(({ id, name, athleteCount }) => (
          <ChoiceRow
            key={id}
            title={name}
            subtitle={t('club.teams.athleteCount', { count: athleteCount })}
            isChecked={teamIds.includes(id)}
            onPress={() => onChange(toggleId(teamIds, id))}
          />
        ))}
      </View>
    </>
  );
}

/**
 * Picks any number of teams, starting from `getInitialTeamIds(clubTeams)`. The sheet stays open and
 * shows the error when `onConfirm(teamIds)` rejects.
 */
export function TeamChoiceSheet({ title, confirmLabel, getInitialTeamIds, onConfirm, onClose }) {
  const query = useTeamsQuery();
  const [editedTeamIds, setEditedTeamIds] = useState(null);
  const confirmation = useMutation({ mutationFn: onConfirm, onSuccess: () => onClose() });
  const teams = query.data?.items;
  const teamIds = teams && (editedTeamIds ?? getInitialTeamIds(teams));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={confirmation.error} />
          <Button
            label={confirmLabel}
            disabled={!teams}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate(teamIds)}
          />
        </>
      }
    >
      {teams ? (
        <TeamChoices teams={teams} teamIds={teamIds} onChange={setEditedTeamIds} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows count={2} />} />
      )}
    </Sheet>
  );
}
