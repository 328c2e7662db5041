import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { PendingSyncBadge } from '@/features/sync';
import { AppText, Card, Column, IconAvatar, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { radii, spacing } from '@/shared/theme';
import { getExerciseIcon } from '@/shared/utils/exercise';
import { joinDetails } from '@/shared/utils/text';

import { getDeadlineGroup } from '../utils/deadlines';
import { TaskStateBadge } from './TaskStateBadge';

/** The coach, then what the badge leaves out: the completion time, a missed deadline or the dose. */
function describeAssignment(assignment, now, { t, formatDayAndTime, formatDose }) {
  const isOverdue = getDeadlineGroup(assignment, now) === 'overdue';
  const instant = assignment.completedAt ?? (isOverdue ? assignment.deadline : null);
  return joinDetails(
    assignment.coachName ?? t('common.formerCoach'),
    instant ? formatDayAndTime(instant, now) : formatDose(assignment),
  );
}

/** `subtitle` replaces the default one. `onPress` receives the assignment. */
export const TaskRow = memo(function TaskRow({ assignment, now, subtitle, onPress }) {
  const translator = useTranslation();
  return (
    <Card onPress={onPress && (() => onPress(assignment))} style={styles.card}>
      <IconAvatar icon={getExerciseIcon(assignment)} />
      <Row wrap style={styles.content}>
        <Column style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {assignment.title}
          </AppText>
          <AppText variant="secondary">
            {subtitle ?? describeAssignment(assignment, now, translator)}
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
