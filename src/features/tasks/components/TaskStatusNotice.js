import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { StyleSheet } from 'react-native';

import { AppText, Notice } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { getDeadlineGroup } from '../utils/deadlines';

function CompletionNotice({ assignment: { completedAt, deadline, isLate, effort, comment }, now }) {
  const { t, formatDayAndTime } = useTranslation();
  return (
    <Notice
      tone={isLate ? 'amber' : 'green'}
      icon={CircleCheck}
      title={t('tasks.detail.doneAt', { time: formatDayAndTime(completedAt, now) })}
      message={joinDetails(
        isLate && t('tasks.detail.wasDue', { time: formatDayAndTime(deadline, now) }),
        effort && t('tasks.effort.option', { effort, level: t(`tasks.effort.levels.${effort}`) }),
      )}
    >
      {comment && (
        <AppText style={styles.comment}>{t('tasks.detail.comment', { comment })}</AppText>
      )}
    </Notice>
  );
}

/** Explains a task that is done, excused or overdue; nothing for any other. */
export function TaskStatusNotice({ assignment, now }) {
  const { t, formatDayAndTime } = useTranslation();
  if (assignment.state === 'done') {
    return <CompletionNotice assignment={assignment} now={now} />;
  }
  if (assignment.state === 'excused') {
    return (
      <Notice
        icon={CircleMinus}
        title={t('tasks.detail.excusedTitle')}
        message={t('tasks.detail.excusedMessage')}
      />
    );
  }
  return (
    getDeadlineGroup(assignment, now) === 'overdue' && (
      <Notice
        tone="red"
        icon={ClockAlert}
        title={t('tasks.detail.wasDue', { time: formatDayAndTime(assignment.deadline, now) })}
        message={t('tasks.detail.overdueMessage')}
      />
    )
  );
}

const styles = StyleSheet.create({
  comment: { marginTop: spacing.xs },
});
