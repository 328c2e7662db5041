import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  AppText,
  Avatar,
  Badge,
  ListGroupItem,
  ListRow,
  Row,
  StatusBadge,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';

import { isOutstandingGroup } from '../utils/taskProgress';
import { describeAssignment } from '../utils/taskTexts';

/** Below this width, in points at the default font size, a badge leaves no room for the name. */
const MIN_INLINE_BADGE_WIDTH = 360;

function getBadge({ assignment, group, isStatusOutdated }, t) {
  if (isOutstandingGroup(group)) {
    return isStatusOutdated ? null : <StatusBadge status={assignment.wellnessStatus} />;
  }
  return assignment.isLate ? <Badge tone="amber" label={t('compliance.assignment.late')} /> : null;
}

/** An athlete in the list `group` of a task. `onSelect` takes the assignment's id. */
export const AssignmentRow = memo(function AssignmentRow({
  assignment,
  group,
  now,
  isStatusOutdated,
  isFirst,
  isLast,
  onSelect,
}) {
  const translator = useTranslation();
  const { t } = translator;
  const { width, fontScale } = useWindowDimensions();
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;
  const badge = getBadge({ assignment, group, isStatusOutdated }, t);
  const checkMark = group === 'done' ? <Check size={20} color={colors.statusGreen} /> : null;

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<Avatar name={assignment.displayName} />}
        title={assignment.displayName}
        subtitle={describeAssignment({ assignment, group, now }, translator)}
        trailing={badge && isBadgeInline ? badge : checkMark}
        onPress={() => onSelect(assignment.id)}
      >
        {Boolean(assignment.comment) && (
          <AppText variant="secondary" color={colors.foreground}>
            {t('compliance.assignment.comment', { comment: assignment.comment })}
          </AppText>
        )}
        {badge && !isBadgeInline && <Row style={styles.badgeLine}>{badge}</Row>}
      </ListRow>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  badgeLine: { marginTop: spacing.xs },
});
