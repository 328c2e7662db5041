import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useRenameTeam } from '@/api/teams';
import { ConfirmSheet, IconButton, Row, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { TeamNameSheet } from './TeamNameSheet';

/** Rename and Delete, both disabled while `teamName` is not loaded. */
export function TeamActions({ teamId, teamName, onDelete }) {
  const { t } = useTranslation();
  const toast = useToast();
  const renameTeam = useRenameTeam(teamId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function saveName(name) {
    await renameTeam.mutateAsync(name);
    toast.showSuccess(t('club.team.renamed'));
  }

  return (
    <Row>
      <IconButton
        icon={Pencil}
        label={t('club.team.rename')}
        disabled={!teamName}
        onPress={() => setOpenSheet('rename')}
      />
      <IconButton
        icon={Trash}
        label={t('club.team.delete')}
        disabled={!teamName}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'rename' && (
        <TeamNameSheet
          title={t('club.team.rename')}
          confirmLabel={t('common.save')}
          initialName={teamName}
          onSave={saveName}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('club.team.deleteTitle')}
          message={t('club.team.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
