import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { Badge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { capitalizeText } from '@/shared/utils/text';

import { getDeadlineGroup } from '../utils/deadlines';

/** The state of a task, or its deadline while that is ahead. `isVerbose` spells out "Due". */
export function TaskStateBadge({ assignment, now, isVerbose }) {
  const { t, formatDayAndTime } = useTranslation();
  if (assignment.state === 'excused') {
    return <Badge icon={CircleMinus} label={t('tasks.states.excused')} />;
  }
  if (assignment.isLate) {
    return <Badge tone="amber" icon={Check} label={t('tasks.states.late')} />;
  }
  if (assignment.state === 'done') {
    return <Badge tone="green" icon={Check} label={t('tasks.states.done')} />;
  }

  const group = getDeadlineGroup(assignment, now);
  if (group === 'noDeadline') {
    return null;
  }
  if (group === 'overdue') {
    return <Badge tone="red" icon={ClockAlert} label={t('tasks.states.overdue')} />;
  }
  const time = formatDayAndTime(assignment.deadline, now);
  return isVerbose ? (
    <Badge tone="accent" icon={Clock} label={t('tasks.detail.due', { time })} />
  ) : (
    <Badge tone={group === 'today' ? 'accent' : 'neutral'} label={capitalizeText(time)} />
  );
}
