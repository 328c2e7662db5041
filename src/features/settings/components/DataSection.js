import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ActionRow, ListGroup, SectionHeader } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useShareExport } from '../hooks/useShareExport';
import { getActiveRole } from '../utils/activeRole';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { HandOverClubSheet } from './HandOverClubSheet';
import { SettingRow } from './SettingRow';

export function DataSection({ profile }) {
  const { t } = useTranslation();
  const { shareExport, isExporting } = useShareExport();
  const role = getActiveRole(profile);

  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <ListGroup>
        <ActionRow
          icon={Download}
          title={t('settings.export.action')}
          subtitle={t('settings.export.summary')}
          isLoading={isExporting}
          onPress={shareExport}
        />
        <SettingRow
          icon={Trash2}
          isDestructive
          title={t('settings.deletion.action')}
          renderSheet={(onClose) =>
            role === 'manager' ? (
              <HandOverClubSheet clubName={profile.membership.club.name} onClose={onClose} />
            ) : (
              <DeleteAccountSheet isCoach={role === 'coach'} onClose={onClose} />
            )
          }
        />
      </ListGroup>
    </>
  );
}
