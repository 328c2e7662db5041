import BellRing from 'lucide-react-native/icons/bell-ring';

import { useCachedOpenAssignments } from '@/api/taskAssignments';
import { Notice } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { joinDetails } from '@/shared/utils/text';

import { useOpenTask } from '../hooks/useOpenTask';

/** One banner for each open task that a coach sent a reminder about, newest first. */
export function NudgeBanners() {
  const { t, formatDayAndTime } = useTranslation();
  const openTask = useOpenTask();
  const now = useNow();
  const openAssignments = useCachedOpenAssignments() ?? [];

  return openAssignments
    .filter(({ nudge }) => nudge)
    .sort((first, second) => Date.parse(second.nudge.sentAt) - Date.parse(first.nudge.sentAt))
    .map(({ id, title, nudge }) => (
      <Notice
        key={id}
        tone="accent"
        icon={BellRing}
        title={t('tasks.nudge', { name: nudge.coachName ?? t('common.formerCoach') })}
        message={joinDetails(title, formatDayAndTime(nudge.sentAt, now))}
        onPress={() => openTask({ id })}
      />
    ));
}
