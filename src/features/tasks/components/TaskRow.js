import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { PendingSyncBadge } from '@/features/sync';
import { AppText, Card, Column, IconAvatar, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { radii, spacing } from '@/shared/theme';
import { getExerciseIcon } from '@/shared/utils/exercise';
import { joinDetails } from '@/shared/utils/text';
import { toLocalDate } from '@/shared/utils/time';

import { getDeadlineGroup } from '../utils/deadlines';
import { TaskStateBadge } from './TaskStateBadge';

/** What the badge leaves out: the time of completion, a missed deadline, or else the dose. */
function getDetail(assignment, now, { formatDay, formatDayAndTime, formatDose }) {
  const { state, completedAt, deadline } = assignment;
  if (completedAt) {
    return formatDayAndTime(completedAt, now);
  }
  if (state === 'excused' || getDeadlineGroup(assignment, now) !== 'overdue') {
    return formatDose(assignment);
  }
  const wasDueToday = toLocalDate(deadline) === toLocalDate(now);
  return wasDueToday ? formatDayAndTime(deadline, now) : formatDay(deadline, now);
}

/** `subtitle` replaces the default one. `onPress` receives the assignment. */
export const TaskRow = memo(function TaskRow({ assignment, now, subtitle, onPress }) {
  const translator = useTranslation();
  const coachName = assignment.coachName ?? translator.t('common.formerCoach');
  return (
    <Card onPress={onPress && (() => onPress(assignment))} style={styles.card}>
      <IconAvatar icon={getExerciseIcon(assignment)} />
      <Row wrap style={styles.content}>
        <Column style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {assignment.title}
          </AppText>
          <AppText variant="secondary">
            {subtitle ?? joinDetails(coachName, getDetail(assignment, now, translator))}
          </AppText>
        </Column>
        <TaskStateBadge assignment={assignment} now={now} />
        {assignment.isPending && <PendingSyncBadge />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.row,
  },
  content: { flex: 1, rowGap: 6 },
  // The badges wrap below the text when they would leave it less than its basis.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
});
