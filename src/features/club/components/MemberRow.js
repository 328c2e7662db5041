import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';

import { Avatar, Badge, ListGroupItem, ListRow, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { describeTeams } from '../utils/members';

/** The manager's own row has no menu: that role changes only by transfer, and its teams in Teams. */
export const MemberRow = memo(function MemberRow({ member, isFirst, isLast, onOpen }) {
  const { t } = useTranslation();
  const isManager = member.role === 'manager';
  const isActive = member.state === 'active';
  const needsTeam = isActive && !isManager && member.teams.length === 0;

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        titleColor={isActive ? undefined : colors.foregroundSecondary}
        subtitle={isActive ? describeTeams(member) : member.email}
        onPress={isManager ? undefined : () => onOpen({ member })}
      >
        {isManager && (
          <Row>
            <Badge tone="accent" label={t('common.roles.manager')} />
          </Row>
        )}
        {needsTeam && (
          <Row>
            <Badge tone="amber" icon={CircleAlert} label={t('club.members.noTeam')} />
          </Row>
        )}
      </ListRow>
    </ListGroupItem>
  );
});
