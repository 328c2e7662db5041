import { ConfirmSheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useMemberChange } from '../hooks/useMemberChange';
import { getActivationTeamIds } from '../utils/selection';
import { TeamChoiceSheet } from './TeamChoiceSheet';
import { TransferConfirmSheet } from './TransferConfirmSheet';

/** Completes one `action` of `listMemberActions`. `onDone` runs after it succeeded. */
export function MemberActionSheet({ member, action, onDone, onClose }) {
  const { t } = useTranslation();
  const { applyChange } = useMemberChange(member, action);

  async function confirmChange(teamIds) {
    await applyChange(teamIds);
    onDone();
  }

  const sheetProps = {
    title: t(`club.actions.${action}.title`, { name: member.displayName }),
    confirmLabel: t(`club.actions.${action}.label`),
    onConfirm: confirmChange,
    onClose,
  };

  switch (action) {
    case 'activate':
    case 'reactivate':
      return (
        <TeamChoiceSheet
          {...sheetProps}
          getInitialTeamIds={(clubTeams) => getActivationTeamIds(clubTeams, member.teams)}
        />
      );
    case 'chooseTeams':
      return (
        <TeamChoiceSheet
          {...sheetProps}
          confirmLabel={t('common.save')}
          getInitialTeamIds={() => member.teams.map(({ id }) => id)}
        />
      );
    case 'transfer':
      return <TransferConfirmSheet member={member} onClose={onClose} />;
    default:
      return <ConfirmSheet {...sheetProps} message={t(`club.actions.${action}.message`)} />;
  }
}
