import { useUpdateMembership } from '@/api/memberships';
import { useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

const CHANGES_BY_ACTION = {
  activate: { state: 'active' },
  reactivate: { state: 'active' },
  chooseTeams: {},
  reject: { state: 'rejected' },
  deactivate: { state: 'deactivated' },
  makeCoach: { role: 'coach' },
  makeAthlete: { role: 'athlete' },
};

/** `applyChange(teamIds?)` performs `action` on `member` and confirms it, or rejects. */
export function useMemberChange(member, action) {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync, isPending } = useUpdateMembership(member.id);

  async function applyChange(teamIds) {
    await mutateAsync({ ...CHANGES_BY_ACTION[action], teamIds });
    toast.showSuccess(t(`club.actions.${action}.success`, { name: member.displayName }));
  }

  return { applyChange, isPending };
}
