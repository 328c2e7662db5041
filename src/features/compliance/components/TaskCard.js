import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row, TextButton, Touchable } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { useNudge } from '../hooks/useNudge';
import { countOutstanding, getCurrentCounts } from '../utils/taskProgress';
import { describeRecipients } from '../utils/taskTexts';
import { NudgeResultSheet } from './NudgeResultSheet';
import { TaskProgressBar } from './TaskProgressBar';
import { TaskStateBadge } from './TaskStateBadge';

function TaskOverview({ batch, now }) {
  const translator = useTranslation();
  const { t, formatDayAndTime } = translator;
  const counts = getCurrentCounts(batch, now);
  const isWithdrawn = batch.withdrawnAt !== null;
  const textColor = isWithdrawn ? colors.foregroundSecondary : undefined;
  const deadlineText = batch.deadline
    ? formatDayAndTime(batch.deadline, now)
    : t('compliance.noDeadline');

  return (
    <Column gap="md">
      <Row gap="md" style={styles.titleRow}>
        <Column fill style={styles.titles}>
          <AppText variant="rowTitle" color={textColor} numberOfLines={2}>
            {batch.title}
          </AppText>
          <AppText variant="secondary">
            {joinDetails(describeRecipients(batch, translator), deadlineText)}
          </AppText>
        </Column>
        <AppText variant="numberMedium" color={textColor}>
          {counts.done}
          <AppText variant="secondary" style={styles.total}>
            /{counts.total}
          </AppText>
        </AppText>
      </Row>
      <TaskProgressBar counts={counts} isWithdrawn={isWithdrawn} />
    </Column>
  );
}

/** One task of the team's list. `batch` is a TaskBatchSummary. */
export const TaskCard = memo(function TaskCard({ batch, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendNudge, isSending, partialResult, dismissResult } = useNudge(batch.id);
  const outstandingCount = countOutstanding(batch);
  const openTask = () => navigation.navigate('TaskBatch', { batchId: batch.id });

  if (outstandingCount === 0) {
    return (
      <Card onPress={openTask}>
        <TaskOverview batch={batch} now={now} />
        <Row>
          <TaskStateBadge batch={batch} now={now} />
        </Row>
      </Card>
    );
  }

  return (
    <Card style={styles.splitCard}>
      <Touchable onPress={openTask} style={styles.overview}>
        <TaskOverview batch={batch} now={now} />
      </Touchable>
      <Row style={styles.footer}>
        <Row style={styles.badge}>
          <TaskStateBadge batch={batch} now={now} />
        </Row>
        <TextButton
          icon={BellRing}
          label={t('compliance.nudge.short', { count: outstandingCount })}
          accessibilityHint={batch.title}
          isLoading={isSending}
          onPress={sendNudge}
        />
      </Row>
      {partialResult && <NudgeResultSheet result={partialResult} onClose={dismissResult} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-start' },
  titles: { gap: 2 },
  total: { letterSpacing: 0 },
  // The 44 pt button brings its own padding, so that both kinds of card are equally tall.
  splitCard: { padding: 0, paddingBottom: 5, gap: 1 },
  overview: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg },
  badge: { flex: 1 },
});
