import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';

import { useTeamsQuery } from '@/api/teams';
import { Button, SegmentedControl } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { BulkActivationFooter } from '../components/BulkActivationFooter';
import { ManagerListScreen } from '../components/ManagerListScreen';
import { MemberActionSheet } from '../components/MemberActionSheet';
import { MemberListFallback } from '../components/MemberListFallback';
import { MemberMenuSheet } from '../components/MemberMenuSheet';
import { MemberRow } from '../components/MemberRow';
import { MemberSearchField } from '../components/MemberSearchField';
import { MemberSectionHeader } from '../components/MemberSectionHeader';
import { RequestRow } from '../components/RequestRow';
import { useMemberSearch } from '../hooks/useMemberSearch';
import { useRequestSelection } from '../hooks/useRequestSelection';
import { groupMembersByState } from '../utils/members';

const GROUPS = ['pending', 'coaches', 'athletes'];

/** The sheet of one `action` on `member`, or without `action` the menu of all of them. */
function MemberSheet({ member, action, onClose }) {
  return action ? (
    <MemberActionSheet member={member} action={action} onDone={onClose} onClose={onClose} />
  ) : (
    <MemberMenuSheet member={member} onClose={onClose} />
  );
}

export function MembersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const group = route.params?.group ?? 'pending';
  const search = useMemberSearch(group);
  const members = search.query.data?.items ?? [];
  const clubTeams = useTeamsQuery().data?.items;
  const selection = useRequestSelection(members);
  const [sheet, setSheet] = useState(null);

  function selectGroup(nextGroup) {
    selection.endSelection();
    navigation.setParams({ group: nextGroup });
  }

  function renderMember({ item: member, index, section }) {
    const isLast = index === section.data.length - 1;
    const rowProps = { member, isFirst: index === 0, isLast, onOpen: setSheet };
    return member.state === 'pending' ? (
      <RequestRow
        {...rowProps}
        clubTeams={clubTeams}
        isSelected={selection.selectedIds.includes(member.id)}
        onToggle={selection.isSelecting ? selection.toggleRequest : undefined}
      />
    ) : (
      <MemberRow {...rowProps} />
    );
  }

  return (
    <>
      <ManagerListScreen
        query={search.query}
        pagedQuery={search.query}
        header={
          <>
            <SegmentedControl
              options={GROUPS.map((value) => ({ value, label: t(`club.members.groups.${value}`) }))}
              value={group}
              onChange={selectGroup}
            />
            <MemberSearchField search={search} />
          </>
        }
        isGrouped
        sections={groupMembersByState(members)}
        renderSectionHeader={({ section }) => (
          <MemberSectionHeader state={section.key} clubTeams={clubTeams} selection={selection} />
        )}
        renderItem={renderMember}
        empty={
          <MemberListFallback group={group} search={search}>
            <Button
              isCompact
              icon={QrCode}
              label={t('club.members.showCode')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Club' }, { pop: true })}
            />
          </MemberListFallback>
        }
        footer={
          group === 'pending' &&
          selection.isSelecting && <BulkActivationFooter selection={selection} />
        }
      />
      {sheet && <MemberSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
