import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/api/profile';
import { useUpdateTeamMembers } from '@/api/teams';
import { ActionRow, ListGroup, SectionHeader, TextButton, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

function CoachMyselfRow({ teamId }) {
  const { t, describeError } = useTranslation();
  const toast = useToast();
  const { id: userId } = useProfile();
  const updateTeamMembers = useUpdateTeamMembers(teamId);

  async function addSelf() {
    try {
      await updateTeamMembers.mutateAsync({ addUserIds: [userId] });
      toast.showSuccess(t('club.team.coachMyselfSuccess'));
    } catch (error) {
      toast.showError(describeError(error));
    }
  }

  return (
    <ActionRow
      icon={ClipboardList}
      title={t('club.team.coachMyself')}
      subtitle={t('club.team.coachMyselfHint')}
      isLoading={updateTeamMembers.isPending}
      onPress={addSelf}
    />
  );
}

/** The heading of a team's members of one `kind`, with the ways to add the first of them. */
export function TeamSection({ teamId, kind, memberCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseLabel = t(`club.team.${kind}.choose`);
  const openChoice = () => navigation.navigate('TeamMembers', { teamId, kind });

  return (
    <View style={styles.section}>
      <SectionHeader title={t(`club.team.${kind}.title`, { count: memberCount })}>
        {memberCount > 0 && (
          <TextButton label={t('common.edit')} aria-label={chooseLabel} onPress={openChoice} />
        )}
      </SectionHeader>
      {memberCount === 0 && (
        <ListGroup>
          <ActionRow
            icon={UserPlus}
            title={chooseLabel}
            subtitle={t(`club.team.${kind}.hint`)}
            onPress={openChoice}
          />
          {kind === 'coach' && <CoachMyselfRow teamId={teamId} />}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.md },
});
