import { memo } from 'react';

import { SyncNotice } from '@/features/sync';
import {
  Avatar,
  Button,
  ChoiceRow,
  DiscardGuard,
  ErrorNotice,
  ListGroupItem,
  ListScreen,
  NavBar,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { joinDetails } from '@/shared/utils/text';

import { MemberListFallback } from '../components/MemberListFallback';
import { MemberSearchField } from '../components/MemberSearchField';
import { useOpenMembers } from '../hooks/useManagerNavigation';
import { useMemberSearch } from '../hooks/useMemberSearch';
import { useTeamMembersForm } from '../hooks/useTeamMembersForm';
import { describeTeams } from '../utils/members';

const GROUPS_BY_KIND = { coach: 'coaches', athlete: 'athletes' };

const CandidateRow = memo(function CandidateRow({ member, isChecked, isFirst, isLast, onToggle }) {
  const { t } = useTranslation();
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ChoiceRow
        title={member.displayName}
        subtitle={joinDetails(
          member.role === 'manager' && t('club.team.you'),
          describeTeams(member) || t('club.members.noTeam'),
        )}
        trailing={<Avatar name={member.displayName} />}
        isChecked={isChecked}
        onPress={() => onToggle(member)}
      />
    </ListGroupItem>
  );
});

export function TeamMembersScreen({ route }) {
  const { teamId, kind } = route.params;
  const { t } = useTranslation();
  const openMembers = useOpenMembers();
  const group = GROUPS_BY_KIND[kind];
  const search = useMemberSearch(group);
  const candidates = search.query.data?.items.filter(({ state }) => state === 'active') ?? [];
  const { form, changeCount, isChosen, toggleMember, submit, isSubmitting, error } =
    useTeamMembersForm(teamId);

  return (
    <>
      <ListScreen
        navBar={<NavBar isModal title={t(`club.team.${kind}.choose`)} />}
        pagedQuery={search.query}
        header={
          <>
            <SyncNotice query={search.query} />
            <MemberSearchField search={search} />
          </>
        }
        isGrouped
        data={candidates}
        renderItem={({ item: member, index }) => (
          <CandidateRow
            member={member}
            isChecked={isChosen(member)}
            isFirst={index === 0}
            isLast={index === candidates.length - 1}
            onToggle={toggleMember}
          />
        )}
        empty={
          <MemberListFallback group={group} search={search}>
            <Button
              isCompact
              label={t('club.members.open')}
              onPress={() => openMembers('pending')}
            />
          </MemberListFallback>
        }
        footer={
          <>
            <ErrorNotice error={error} />
            <Button
              label={t('club.team.saveChanges', { count: changeCount })}
              disabled={changeCount === 0}
              isLoading={isSubmitting}
              onPress={submit}
            />
          </>
        }
      />
      <DiscardGuard form={form} />
    </>
  );
}
