import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Shield from 'lucide-react-native/icons/shield';

import { IconAvatar, ListGroup, ListRow, SectionHeader } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { LeaveClubSheet } from './LeaveClubSheet';
import { SettingRow } from './SettingRow';
import { VisibilitySheet } from './VisibilitySheet';

export function ClubSection({ profile: { membership, coachNames } }) {
  const { t, formatList } = useTranslation();
  const navigation = useNavigation();
  const { role, club } = membership;

  return (
    <>
      <SectionHeader title={t('common.tabs.Club')} />
      <ListGroup>
        {role === 'athlete' && (
          <SettingRow
            icon={Eye}
            title={t('settings.visibility.title')}
            subtitle={
              coachNames.length > 0 ? formatList(coachNames) : t('settings.visibility.onlyYou')
            }
            renderSheet={(onClose) => <VisibilitySheet coachNames={coachNames} onClose={onClose} />}
          />
        )}
        {role === 'manager' ? (
          <ListRow
            leading={<IconAvatar icon={Shield} />}
            title={t('settings.clubSettings.title')}
            subtitle={t('settings.clubSettings.summary')}
            onPress={() => navigation.navigate('ClubSettings')}
          />
        ) : (
          <SettingRow
            icon={DoorOpen}
            title={t('settings.leave.action')}
            subtitle={club.name}
            renderSheet={(onClose) => <LeaveClubSheet membership={membership} onClose={onClose} />}
          />
        )}
      </ListGroup>
    </>
  );
}
