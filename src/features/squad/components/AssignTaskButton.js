import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { useSelectedTeam } from '@/features/teamSelection';
import { Button } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** `teamIds` are the athlete's teams. The coach's selected team is preferred among them. */
export function AssignTaskButton({ athleteId, teamIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { team } = useSelectedTeam();
  const teamId = teamIds.includes(team.id) ? team.id : teamIds[0];

  return (
    <Button
      isCompact
      variant="secondary"
      icon={Plus}
      label={t('squad.assignTask')}
      onPress={() => navigation.navigate('AssignTask', { teamId, athleteIds: [athleteId] })}
    />
  );
}
