import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useCachedOpenAssignments } from '@/api/taskAssignments';
import { Notice, SectionHeader, TextButton } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';

import { useOpenTask } from '../hooks/useOpenTask';
import { selectTodayTasks } from '../utils/deadlines';
import { TaskRow } from './TaskRow';

/** The "To do" section of Today. */
export function TodayTasks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const now = useNow();
  const openAssignments = useCachedOpenAssignments();
  if (!openAssignments) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('tasks.toDo')}>
        <TextButton label={t('tasks.allTasks')} onPress={() => navigation.navigate('Tasks')} />
      </SectionHeader>
      {selectTodayTasks(openAssignments, now).map((assignment) => (
        <TaskRow key={assignment.id} assignment={assignment} now={now} onPress={openTask} />
      ))}
      {openAssignments.length === 0 && (
        <Notice
          icon={CircleCheck}
          title={t('tasks.list.emptyOpen.title')}
          message={t('tasks.list.emptyOpen.message')}
        />
      )}
    </>
  );
}
