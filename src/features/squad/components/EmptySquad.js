import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';

import { useProfile } from '@/api/profile';
import { Button, EmptyState } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** Only the manager places athletes in teams, so only a manager who coaches gets an action. */
export function EmptySquad({ teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useProfile().membership.role === 'manager';

  return (
    <EmptyState
      icon={Users}
      title={t('squad.empty.title')}
      message={t(isManager ? 'squad.empty.managerMessage' : 'squad.empty.coachMessage')}
    >
      {isManager && (
        <Button
          isCompact
          label={t('squad.empty.addAthletes')}
          onPress={() => navigation.navigate('TeamMembers', { teamId, kind: 'athlete' })}
        />
      )}
    </EmptyState>
  );
}
