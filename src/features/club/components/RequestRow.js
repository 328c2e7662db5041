import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Avatar,
  Button,
  ChoiceRow,
  ListGroupItem,
  ListRow,
  Row,
  useToast,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { capitalizeText, joinDetails } from '@/shared/utils/text';

import { useMemberChange } from '../hooks/useMemberChange';
import { getActivationTeamIds } from '../utils/selection';

/** Activates in one tap unless there are teams to choose from; `clubTeams` may not be loaded yet. */
function DecisionButtons({ member, clubTeams, onOpen }) {
  const { t, describeError } = useTranslation();
  const toast = useToast();
  const { applyChange, isPending } = useMemberChange(member, 'activate');
  const name = member.displayName;

  function activateMember() {
    if (!clubTeams || clubTeams.length > 1) {
      onOpen({ member, action: 'activate' });
    } else {
      const teamIds = getActivationTeamIds(clubTeams);
      applyChange(teamIds).catch((error) => toast.showError(describeError(error)));
    }
  }

  return (
    <Row style={styles.decisions}>
      <Button
        isCompact
        variant="secondary"
        label={t('club.actions.reject.label')}
        aria-label={t('club.requests.rejectLabel', { name })}
        onPress={() => onOpen({ member, action: 'reject' })}
        style={styles.decision}
      />
      <Button
        isCompact
        label={t('club.actions.activate.label')}
        aria-label={t('club.actions.activate.title', { name })}
        isLoading={isPending}
        onPress={activateMember}
        style={styles.decision}
      />
    </Row>
  );
}

/** A pending request. With `onToggle` it is a checkbox for bulk activation. */
export const RequestRow = memo(function RequestRow({
  member,
  clubTeams,
  isFirst,
  isLast,
  isSelected,
  onToggle,
  onOpen,
}) {
  const { t, formatDayAndTime } = useTranslation();
  const now = useNow();
  const rowProps = {
    title: member.displayName,
    subtitle: joinDetails(
      t(`common.roles.${member.role}`),
      capitalizeText(formatDayAndTime(member.requestedAt, now)),
    ),
    children: (
      <AppText variant="secondary" numberOfLines={1}>
        {member.email}
      </AppText>
    ),
  };

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      {onToggle ? (
        <ChoiceRow {...rowProps} isChecked={isSelected} onPress={() => onToggle(member.id)} />
      ) : (
        <>
          <ListRow
            {...rowProps}
            leading={<Avatar name={member.displayName} />}
            onPress={() => onOpen({ member })}
          />
          <DecisionButtons member={member} clubTeams={clubTeams} onOpen={onOpen} />
        </>
      )}
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  decisions: { paddingBottom: spacing.md },
  decision: { flex: 1 },
});
