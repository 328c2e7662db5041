import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { useRenameTeam } from '@/api/teams';
import { ActionRow, ConfirmSheet, Sheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { TeamNameSheet } from './TeamNameSheet';

export function TeamMenuSheet({ team, onDelete, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const renameTeam = useRenameTeam(team.id);
  const [openSheet, setOpenSheet] = useState(null);

  async function saveName(name) {
    await renameTeam.mutateAsync(name);
    toast.showSuccess(t('club.team.renamed'));
  }

  return (
    <Sheet title={team.name} onClose={onClose}>
      <View>
        <ActionRow
          icon={Pencil}
          title={t('club.team.rename')}
          onPress={() => setOpenSheet('rename')}
        />
        <ActionRow
          icon={Trash}
          isDestructive
          title={t('club.team.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </View>
      {openSheet === 'rename' && (
        <TeamNameSheet
          title={t('club.team.rename')}
          confirmLabel={t('common.save')}
          initialName={team.name}
          onSave={saveName}
          onClose={onClose}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('club.team.deleteTitle', { team: team.name })}
          message={t('club.team.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
